import type {CentreDay, CentreWeek} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useBookableDaysQuery, useBookableDaysInDistrictQuery} = api.injectEndpoints({
  endpoints: build => ({
    bookableDays: build.query<{items: CentreDay[]}, string>({
      query: facilityId => ({path: urls.centreDays(facilityId)}),
    }),
    bookableDaysInDistrict: build.query<{items: CentreWeek[]}, string>({
      query: districtId => ({path: urls.districtDays, query: {districtId}}),
    }),
  }),
});
