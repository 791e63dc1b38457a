import type {Article, Contact, District, Facility, Faq, User} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

/** The records that staff keep, as the server has them now: inactive and unpublished ones too. */
export interface ResourceRecords {
  districts: District;
  officers: User;
  contacts: Contact;
  faqs: Faq;
  articles: Article;
  facilities: Facility;
}
export type Resource = keyof ResourceRecords;

const resourcesApi = api.injectEndpoints({
  endpoints: build => ({
    resourceList: build.query<ResourceRecords[Resource][], Resource>({
      query: resource => ({path: urls.resourceList(resource), query: {all: true}}),
      transformResponse: ({items}: {items: ResourceRecords[Resource][]}) => items,
      providesTags: ['Resource'],
    }),
    saveResource: build.mutation<{id: string}, {resource: Resource; id?: string; body: object}>({
      query: ({resource, id, body}) =>
        id
          ? {path: urls.resource(resource, id), method: 'PATCH', body}
          : {path: urls.resourceList(resource), method: 'POST', body},
      invalidatesTags: saved => (saved ? ['Resource'] : []),
    }),
    deleteResource: build.mutation<null, {resource: Resource; id: string}>({
      query: ({resource, id}) => ({path: urls.resource(resource, id), method: 'DELETE'}),
      invalidatesTags: ['Resource'],
    }),
  }),
});

export const {useSaveResourceMutation, useDeleteResourceMutation} = resourcesApi;

export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export function useResourceList<Name extends Resource>(
  resource: Name,
  {skip = false}: {skip?: boolean} = {},
): QueryResult<ResourceRecords[Name][]> & {fetching: boolean} {
  const {currentData, error, refetch, isFetching} = resourcesApi.useResourceListQuery(resource, {
    skip,
  });
  return {
    data: currentData as ResourceRecords[Name][] | undefined,
    error,
    refetch,
    fetching: isFetching,
  };
}
