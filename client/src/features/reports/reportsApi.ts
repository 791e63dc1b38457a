import type {Day, ReportRow} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useReportQuery} = api.injectEndpoints({
  endpoints: build => ({
    report: build.query<ReportRow[], {date: Day; districtId?: string}>({
      query: query => ({path: urls.report, query}),
      transformResponse: ({items}: {items: ReportRow[]}) => items,
      providesTags: ['Queue'],
    }),
  }),
});
