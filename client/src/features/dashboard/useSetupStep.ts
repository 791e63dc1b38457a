import {useManagedList, type Loadable} from '../../utils/managedApi';

export type SetupStep = 'districts' | 'officers' | 'facilities' | 'done';

/** A new state needs a district, then its officer, and the officer then adds a centre. */
export function useSetupStep(isAdmin: boolean): Loadable<SetupStep> {
  const lists = {
    districts: useManagedList('districts', {skip: !isAdmin}),
    officers: useManagedList('officers', {skip: !isAdmin}),
    facilities: useManagedList('facilities', {skip: isAdmin}),
  };
  for (const step of isAdmin ? (['districts', 'officers'] as const) : (['facilities'] as const)) {
    const {data, ...loading} = lists[step];
    if (!data) return loading;
    if (data.length === 0) return {...loading, data: step};
  }
  return {data: 'done', refetch: () => undefined};
}
