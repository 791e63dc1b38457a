import {byDistance, nearby, type FacilityType, type Point} from '@covid-health/domain';
import {useEffect, useMemo, useState} from 'react';

import type {NearbyFacility} from './FacilityCard';
import {currentPosition} from '../../device/location/location';
import {useAppSelector} from '../../utils/redux';
import {selectFacilities} from '../facilities/facilitiesSlice';

export interface FinderResult {
  basis: 'noneListed' | 'locating' | 'nearby' | 'nothingNearby' | 'noPosition';
  found: NearbyFacility[];
}

const byName = new Intl.Collator();

export function useFinder(type: FacilityType, districtId: string | null): FinderResult {
  const all = useAppSelector(selectFacilities);
  const listed = useMemo(() => all.filter(facility => facility.type === type), [all, type]);
  const [position, setPosition] = useState<Point | null | undefined>();

  // Nobody is asked for their location until there is something to find.
  const worthAsking = listed.length > 0 && position === undefined;
  useEffect(() => {
    if (worthAsking) void currentPosition().then(setPosition);
  }, [worthAsking]);

  return useMemo(() => {
    if (listed.length === 0) return {basis: 'noneListed', found: []};
    if (position === undefined) return {basis: 'locating', found: []};
    const inDistrict = listed.filter(facility => facility.districtId === districtId);
    if (!position) {
      return {
        basis: 'noPosition',
        found: inDistrict.sort((one, other) => byName.compare(one.name, other.name)),
      };
    }
    const found = nearby(listed, position);
    return found.length > 0
      ? {basis: 'nearby', found}
      : {basis: 'nothingNearby', found: byDistance(inDistrict, position)};
  }, [listed, position, districtId]);
}
