import type {Dashboard, TestTasks} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useDashboardQuery, useTestTasksQuery} = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query<Dashboard, void>({
      query: () => ({path: urls.dashboard}),
      providesTags: ['Queue'],
    }),
    testTasks: build.query<TestTasks, void>({
      query: () => ({path: urls.testTasks}),
      providesTags: ['Queue', 'Resource'],
    }),
  }),
});
