import {
  byDistance,
  hasFreeBed,
  nearby,
  type BedType,
  type FacilityType,
  type Point,
} from '@covid-health/domain';
import {useEffect, useMemo, useState} from 'react';

import type {NearbyFacility} from './FacilityCard';
import {currentPosition} from '../../device/location/location';
import {useAppSelector} from '../../utils/redux';
import {selectFacilities} from '../facilities/facilitiesSlice';
import {selectUser} from '../session/sessionSlice';

interface Search {
  basis: 'noneListed' | 'locating' | 'nearby' | 'nothingNearby' | 'noPosition' | 'chosenDistrict';
  found: NearbyFacility[];
}

interface Finder extends Search {
  /** The district that is listed when the list is not of what is nearby. */
  districtId: string | null;
  /** With no district, it asks for the position again. */
  lookIn: (districtId: string | null) => void;
}

export function useFinder(type: FacilityType, freeBed: BedType | null): Finder {
  const all = useAppSelector(selectFacilities);
  const listed = useMemo(() => all.filter(facility => facility.type === type), [all, type]);
  const [position, setPosition] = useState<Point | null | undefined>();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const homeId = useAppSelector(selectUser)?.homeDistrictId ?? null;
  const districtId = chosenId ?? homeId;

  // Nobody is asked for their location until there is something to find.
  const worthAsking = listed.length > 0 && position === undefined;
  useEffect(() => {
    if (worthAsking) void currentPosition().then(setPosition);
  }, [worthAsking]);

  const search = useMemo((): Search => {
    if (listed.length === 0) return {basis: 'noneListed', found: []};
    const wanted = listed.filter(({beds}) => !freeBed || hasFreeBed(beds, freeBed));
    // The server lists a district's facilities by name.
    const byName = wanted.filter(facility => facility.districtId === districtId);
    const inDistrict = position ? byDistance(byName, position) : byName;
    if (position === null) return {basis: 'noPosition', found: inDistrict};
    if (chosenId) return {basis: 'chosenDistrict', found: inDistrict};
    if (!position) return {basis: 'locating', found: []};
    const found = nearby(wanted, position);
    return found.length > 0
      ? {basis: 'nearby', found}
      : {basis: 'nothingNearby', found: inDistrict};
  }, [listed, freeBed, position, chosenId, districtId]);

  const lookIn = (id: string | null): void => {
    setChosenId(id);
    if (!id) setPosition(undefined);
  };
  return {...search, districtId, lookIn};
}
