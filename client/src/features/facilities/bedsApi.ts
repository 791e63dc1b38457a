import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useSaveBedsMutation} = api.injectEndpoints({
  endpoints: build => ({
    saveBeds: build.mutation<{id: string}, {id: string; key: string; body: object}>({
      query: ({id, ...write}) => ({path: urls.beds(id), method: 'PUT', ...write}),
      invalidatesTags: ['Resource'],
    }),
  }),
});
