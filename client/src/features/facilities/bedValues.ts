import {bedTypes, type BedCount, type BedType} from '@covid-health/domain';

export type BedValues = {bedType: BedType; total: string; occupied: string};

export function bedValuesOf(beds: readonly BedCount[]): BedValues[] {
  return bedTypes.flatMap(bedType =>
    beds
      .filter(bed => bed.bedType === bedType)
      .map(({total, occupied}) => ({bedType, total: String(total), occupied: String(occupied)})),
  );
}
