import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useSaveBedsMutation} = api.injectEndpoints({
  endpoints: build => ({
    saveBeds: build.mutation<unknown, {id: string; body: object}>({
      query: ({id, body}) => ({path: urls.beds(id), method: 'PUT', body}),
      invalidatesTags: ['Resource'],
    }),
  }),
});
