import type {OlderRequests, RequestKind} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useOlderRequestsInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    olderRequests: build.infiniteQuery<
      OlderRequests,
      {kind: RequestKind; cursor: string},
      string | null
    >({
      infiniteQueryOptions: {initialPageParam: null, getNextPageParam: ({next}) => next},
      query: ({queryArg: {kind, cursor}, pageParam}) => ({
        path: urls.olderRequests,
        query: {kind, cursor: pageParam ?? cursor},
      }),
      providesTags: ['Request'],
    }),
  }),
});
