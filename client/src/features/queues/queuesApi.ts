import {requestPaths, type BulkResult, type DueCount, type QueuePage} from '@covid-health/domain';

import {api} from '../../utils/api';
import type {Call} from '../../utils/callServer';
import type {QueueFilter} from '../../utils/queueCountsApi';
import type {Change} from '../../utils/requestsApi';

export function pageCall(
  {kind, ...filter}: QueueFilter,
  cursor: string | null,
  limit?: number,
): Call {
  return {path: requestPaths[kind], query: {...filter, cursor, limit}};
}

export const queuesApi = api.injectEndpoints({
  endpoints: build => ({
    queue: build.infiniteQuery<QueuePage, QueueFilter, string | null>({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: ({next}) => next},
      query: ({queryArg, pageParam}) => pageCall(queryArg, pageParam, 100),
      providesTags: ['Queue'],
      keepUnusedDataFor: 0,
    }),
    dueCounts: build.query<{items: DueCount[]}, {facilityId?: string; districtId?: string}>({
      query: query => ({path: `${requestPaths.test}/due`, query}),
      providesTags: ['Queue'],
    }),
    // The run refreshes the queue once at its end, not after each batch.
    changeMany: build.mutation<BulkResult, Change & {ifVersions: Record<string, number>}>({
      query: change => ({
        path: requestPaths.test,
        method: 'PATCH',
        body: {...change, ids: Object.keys(change.ifVersions)},
      }),
    }),
  }),
});

export const {useQueueInfiniteQuery, useDueCountsQuery} = queuesApi;
