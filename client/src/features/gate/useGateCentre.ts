import type {Facility} from '@covid-health/domain';
import {useMemo} from 'react';

import {useAppSelector} from '../../utils/redux';
import {useResourceList, type QueryResult} from '../resources/resourcesApi';
import {selectGateCentreId} from '../settings/settingsSlice';

/** The centre that this device last stood at, if it is still this officer's, or else their only one. */
export function useGateCentre(): QueryResult<Facility[]> & {centre?: Facility} {
  const {data: facilities, error, refetch} = useResourceList('facilities');
  const rememberedId = useAppSelector(selectGateCentreId);
  const centres = useMemo(() => facilities?.filter(({type}) => type === 'test'), [facilities]);
  const centre = centres?.length === 1 ? centres[0] : centres?.find(({id}) => id === rememberedId);
  return {data: centres, error, refetch, centre};
}
