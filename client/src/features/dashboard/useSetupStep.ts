import {useResourceList, type QueryResult} from '../resources/resourcesApi';

export type SetupStep = 'districts' | 'officers' | 'facilities' | 'done';

/** A new state needs a district, then its officer, and the officer then adds a centre. */
export function useSetupStep(isAdmin: boolean): QueryResult<SetupStep> {
  const lists = {
    districts: useResourceList('districts', {skip: !isAdmin}),
    officers: useResourceList('officers', {skip: !isAdmin}),
    facilities: useResourceList('facilities', {skip: isAdmin}),
  };
  for (const step of isAdmin ? (['districts', 'officers'] as const) : (['facilities'] as const)) {
    const {data, ...loading} = lists[step];
    if (!data) return loading;
    if (data.length === 0) return {...loading, data: step};
  }
  return {data: 'done', refetch: () => undefined};
}
