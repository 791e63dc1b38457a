import type {Dashboard} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useDashboardQuery} = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query<Dashboard, void>({
      query: () => ({path: urls.dashboard}),
      providesTags: ['Queue'],
    }),
  }),
});
