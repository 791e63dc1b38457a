import {bedTypes, type BedCount, type BedType} from '@covid-health/domain';
import type {FieldValues} from 'react-hook-form';

import {isSame} from '../../utils/isSame';
import {mergeFields} from '../drafts/merge';

export type BedValues = {bedType: BedType; total: string; occupied: string};

export function bedValuesOf(beds: readonly BedCount[]): BedValues[] {
  return bedTypes.flatMap(bedType =>
    beds
      .filter(bed => bed.bedType === bedType)
      .map(({total, occupied}) => ({bedType, total: String(total), occupied: String(occupied)})),
  );
}

/** Count by count, so that a change to one type of bed leaves a colleague's to another. */
export function mergeBeds(
  seen: FieldValues[],
  mine: FieldValues,
  theirs: FieldValues,
): FieldValues {
  const beds = bedTypes.flatMap(type => {
    const countsIn = ({beds}: FieldValues): BedValues | undefined =>
      (beds as BedValues[]).find(({bedType}) => bedType === type);
    const [before, typed, now] = [seen.map(countsIn), countsIn(mine), countsIn(theirs)];
    if (before.every(counts => isSame(counts, typed))) return now ?? [];
    if (!typed || !now) return typed ?? [];
    return mergeFields<FieldValues>(
      before.map(counts => counts ?? {}),
      typed,
      now,
    );
  });
  return {beds};
}
