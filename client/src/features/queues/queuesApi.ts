import type {BulkResult, DueCount, QueuePage} from '@covid-health/domain';

import type {QueueFilter} from './queueCountsApi';
import {api} from '../../api/api';
import type {RequestOptions} from '../../api/fetchFromServer';
import {urls} from '../../api/urls';
import type {TransitionInput} from '../requests/requestsApi';

export function pageRequest(
  {kind, ...filter}: QueueFilter,
  cursor: string | null,
  limit?: number,
): RequestOptions {
  return {path: urls.requests(kind), query: {...filter, cursor, limit}};
}

export const queuesApi = api.injectEndpoints({
  endpoints: build => ({
    queue: build.infiniteQuery<QueuePage, QueueFilter, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: ({next}) => next},
      query: ({queryArg, pageParam}) => pageRequest(queryArg, pageParam, 100),
      providesTags: ['Queue'],
      keepUnusedDataFor: 0,
    }),
    dueCounts: build.query<{items: DueCount[]}, {facilityId?: string; districtId?: string}>({
      query: query => ({path: urls.dueTests, query}),
      providesTags: ['Queue'],
    }),
    // The run refreshes the queue once at its end, not after each batch.
    transitionMany: build.mutation<
      BulkResult,
      TransitionInput & {ifVersions: Record<string, number>}
    >({
      query: input => ({
        path: urls.requests('test'),
        method: 'PATCH',
        body: {...input, ids: Object.keys(input.ifVersions)},
      }),
    }),
  }),
});

export const {useQueueInfiniteQuery, useDueCountsQuery} = queuesApi;
