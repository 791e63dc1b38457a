import type {Day, QueueCounts, RequestKind} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export interface QueueFilter {
  kind: RequestKind;
  status?: string;
  districtId?: string;
  facilityId?: string;
  day?: Day;
  slotDate?: Day;
  overdue?: true;
  changeRequested?: true;
  untold?: true;
  q?: string;
}

export const queueRefreshMs = 10_000;

export const {useQueueCountsQuery} = api.injectEndpoints({
  endpoints: build => ({
    queueCounts: build.query<QueueCounts, QueueFilter>({
      query: ({kind, ...query}) => ({path: urls.queueCounts(kind), query}),
      providesTags: ['Queue'],
    }),
  }),
});
