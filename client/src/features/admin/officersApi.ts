import {awaitsConfirmation, type User} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';
import {useResourceList} from '../resources/resourcesApi';

export const {useConfirmOfficersMutation} = api.injectEndpoints({
  endpoints: build => ({
    // Confirming twice changes nothing, so a run that broke off is simply run again.
    confirmOfficers: build.mutation<null, string[]>({
      queryFn: async (ids, _api, _options, baseQuery) => {
        for (const id of ids) {
          const path = urls.resource('officers', id);
          const {error} = await baseQuery({path, method: 'PATCH', body: {confirmed: true}});
          if (error) return {error};
        }
        return {data: null};
      },
      invalidatesTags: ['Resource'],
    }),
  }),
});

export function useUnconfirmedOfficers(): User[] {
  return useResourceList('officers').data?.filter(awaitsConfirmation) ?? [];
}
