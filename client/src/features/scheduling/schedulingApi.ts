import type {BulkResult, CentreWeek, Displaced, Selection} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';
import type {Place} from '../navigation/routes';
import type {TransitionInput} from '../requests/requestsApi';

export const {useWeekQuery, useDisplacedQuery, usePreviewQuery} = api.injectEndpoints({
  endpoints: build => ({
    week: build.query<{items: CentreWeek[]}, string>({
      query: districtId => ({path: urls.districtDays, query: {districtId, all: true}}),
      providesTags: ['Queue', 'Resource'],
    }),
    // These two are never shown from the cache: an old answer could say that all is well.
    displaced: build.query<{items: Displaced[]}, Place>({
      query: place => ({path: urls.displacedTests, query: {...place}}),
      providesTags: ['Queue', 'Resource'],
      keepUnusedDataFor: 0,
    }),
    preview: build.query<BulkResult, TransitionInput & {ifVersions: Selection['versions']}>({
      query: body => ({
        path: urls.requests('test'),
        method: 'PATCH',
        body: {...body, dryRun: true},
        extraMs: 15_000,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
