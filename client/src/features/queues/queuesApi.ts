import {
  maxIdsPerQuery,
  type BulkResult,
  type QueuePage,
  type QueueRow,
  type RequestKind,
  type Selection,
} from '@covid-health/domain';
import pLimit from 'p-limit';

import type {Cursor} from './listing';
import type {QueueFilter} from './queueCountsApi';
import {api} from '../../api/api';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import type {TransitionInput} from '../requests/requestsApi';

const pageSize = maxIdsPerQuery;
const pagesAtOnce = 4;
const uncached = {track: false};

type PageQuery = QueueFilter & {cursor?: Cursor; ids?: string};

export const queuesApi = api.injectEndpoints({
  endpoints: build => ({
    // These two reads are mutations so that each asks afresh, and is never cached or shared.
    queuePage: build.mutation<QueuePage, PageQuery>({
      query: ({kind, ...query}) => ({
        path: urls.requests(kind),
        query: {...query, limit: pageSize},
      }),
    }),
    selection: build.mutation<Selection, QueueFilter>({
      query: ({kind: _kind, ...query}) => ({path: urls.testSelection, query}),
    }),
    markTold: build.mutation<QueueRow<'test'>, {id: string; ifVersion: number}>({
      query: ({id, ...body}) => ({path: urls.told(id), method: 'POST', body}),
      invalidatesTags: ['Request', 'Queue'],
    }),
    transitionMany: build.mutation<
      BulkResult,
      TransitionInput & {key: string; ifVersions: Selection['versions']}
    >({
      query: ({key, ...body}) => ({
        path: urls.requests('test'),
        method: 'PATCH',
        key,
        body,
        extraMs: 60_000,
      }),
      invalidatesTags: ['Request', 'Queue'],
    }),
  }),
});

export function fetchPage(query: PageQuery): AppThunk<Promise<QueuePage>> {
  return dispatch => dispatch(queuesApi.endpoints.queuePage.initiate(query, uncached)).unwrap();
}

export function fetchSelection(filter: QueueFilter): AppThunk<Promise<Selection>> {
  return dispatch => dispatch(queuesApi.endpoints.selection.initiate(filter, uncached)).unwrap();
}

/** Those requests as they stand now, whatever their status. */
export function fetchRows(kind: RequestKind, ids: string[]): AppThunk<Promise<QueueRow[]>> {
  return async dispatch => {
    const batches = Array.from({length: Math.ceil(ids.length / pageSize)}, (_, index) =>
      ids.slice(index * pageSize, (index + 1) * pageSize),
    );
    const pages = await pLimit(pagesAtOnce).map(batches, batch =>
      dispatch(fetchPage({kind, ids: batch.join()})),
    );
    return pages.flatMap(({items}) => items);
  };
}
