import type {Dashboard} from '@covid-health/domain';

import {api} from '../../utils/api';

export const {useDashboardQuery} = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query<Dashboard, void>({
      query: () => ({path: '/dashboard'}),
      providesTags: ['Queue'],
    }),
  }),
});
