import {
  problemKinds,
  type Article,
  type Contact,
  type District,
  type Facility,
  type Faq,
  type Officer,
} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';

/** The records that staff keep, as the server has them now: inactive and unpublished ones too. */
export interface ResourceRecords {
  districts: District;
  officers: Officer;
  contacts: Contact;
  faqs: Faq;
  articles: Article;
  facilities: Facility;
}
export type Resource = keyof ResourceRecords;

interface Save {
  resource: Resource;
  id?: string;
  body: object;
  key?: string;
}

const resourcesApi = api.injectEndpoints({
  endpoints: build => ({
    resourceList: build.query<ResourceRecords[Resource][], Resource>({
      query: resource => ({path: urls.resourceList(resource), query: {all: true}}),
      transformResponse: ({items}: {items: ResourceRecords[Resource][]}) => items,
      providesTags: ['Resource'],
    }),
    saveResource: build.mutation<{id: string}, Save>({
      query: ({resource, id, ...write}) =>
        id
          ? {path: urls.resource(resource, id), method: 'PATCH', ...write}
          : {path: urls.resourceList(resource), method: 'POST', ...write},
      invalidatesTags: saved => (saved ? ['Resource'] : []),
    }),
    deleteResource: build.mutation<null, {resource: Resource; id: string}>({
      query: ({resource, id}) => ({path: urls.resource(resource, id), method: 'DELETE'}),
      invalidatesTags: ['Resource'],
    }),
  }),
});

export const {useSaveResourceMutation, useDeleteResourceMutation} = resourcesApi;

export function saveResource(save: Save): AppThunk<Promise<{id: string}>> {
  return dispatch =>
    dispatch(resourcesApi.endpoints.saveResource.initiate(save, {track: false})).unwrap();
}

export function deleteResource(record: {resource: Resource; id: string}): AppThunk<Promise<null>> {
  return dispatch =>
    dispatch(resourcesApi.endpoints.deleteResource.initiate(record, {track: false})).unwrap();
}

export function reloadResource<Name extends Resource>(
  resource: Name,
  id: string,
): AppThunk<Promise<ResourceRecords[Name]>> {
  return async dispatch => {
    const records = await dispatch(
      resourcesApi.endpoints.resourceList.initiate(resource, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    const record = records.find(each => each.id === id);
    if (!record) throw Object.assign(new Error(), {code: 'not_found'}, problemKinds.not_found);
    return record as ResourceRecords[Name];
  };
}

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
