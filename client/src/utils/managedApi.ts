import type {Article, Contact, District, Facility, Faq, User} from '@covid-health/domain';

import {api} from './api';

/** The records that staff keep, as the server has them now: inactive and unpublished ones too. */
export interface Managed {
  districts: District;
  officers: User;
  contacts: Contact;
  faqs: Faq;
  articles: Article;
  facilities: Facility;
}
export type Resource = keyof Managed;

const managedApi = api.injectEndpoints({
  endpoints: build => ({
    managedList: build.query<Managed[Resource][], Resource>({
      query: resource => ({path: `/${resource}`, query: {all: true}}),
      transformResponse: ({items}: {items: Managed[Resource][]}) => items,
      providesTags: ['Managed'],
    }),
    saveManaged: build.mutation<{id: string}, {resource: Resource; id?: string; body: object}>({
      query: ({resource, id, body}) =>
        id
          ? {path: `/${resource}/${id}`, method: 'PATCH', body}
          : {path: `/${resource}`, method: 'POST', body},
      invalidatesTags: saved => (saved ? ['Managed'] : []),
    }),
    deleteManaged: build.mutation<null, {resource: Resource; id: string}>({
      query: ({resource, id}) => ({path: `/${resource}/${id}`, method: 'DELETE'}),
      invalidatesTags: ['Managed'],
    }),
  }),
});

export const {useSaveManagedMutation, useDeleteManagedMutation} = managedApi;

export interface Loadable<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export function useManagedList<Name extends Resource>(
  resource: Name,
  {skip = false}: {skip?: boolean} = {},
): Loadable<Managed[Name][]> & {fetching: boolean} {
  const {currentData, error, refetch, isFetching} = managedApi.useManagedListQuery(resource, {
    skip,
  });
  return {data: currentData as Managed[Name][] | undefined, error, refetch, fetching: isFetching};
}
