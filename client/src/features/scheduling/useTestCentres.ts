import type {CentreDay, Facility} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import {useWeekQuery} from './schedulingApi';
import {useResourceList} from '../resources/resourcesApi';

/** The test centres that this member of staff works with, by id, deactivated ones too. */
export function useTestCentres(): ReadonlyMap<string, Facility> {
  const {data} = useResourceList('facilities');
  return useMemo(
    () => new Map(data?.filter(({type}) => type === 'test').map(centre => [centre.id, centre])),
    [data],
  );
}

/** A centre's next eight days, once they are known. */
export function useCentreDays(centre: Facility | undefined): CentreDay[] | undefined {
  const {currentData} = useWeekQuery(centre?.districtId ?? skipToken);
  return currentData?.items.find(({facilityId}) => facilityId === centre?.id)?.days;
}
