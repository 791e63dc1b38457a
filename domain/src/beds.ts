import * as z from 'zod';

import {dayMs, minuteMs} from './calendar';
import {withCode, withCodeAt} from './fieldErrors';
import {ifVersionField, listOf, oneOf, wholeNumber} from './fields';

export const bedTypes = ['general', 'oxygen', 'icu'] as const;
export type BedType = (typeof bedTypes)[number];

export const maxBeds = 5000;

const bedNumber = wholeNumber(0, maxBeds, 'bed_range');

export const bedCountInput = z
  .object({bedType: oneOf(bedTypes), total: bedNumber, occupied: bedNumber})
  .refine(
    ({total, occupied}) => occupied <= total,
    withCodeAt('occupied', 'occupied_over_total', ['total']),
  );

export const bedListField = listOf(bedCountInput, bedTypes.length, 'bed_type_twice').refine(
  beds => new Set(beds.map(bed => bed.bedType)).size === beds.length,
  withCode('bed_type_twice'),
);

export const bedsInput = z.object({beds: bedListField, ...ifVersionField});

export const bedCountSchema = z.object({
  bedType: z.enum(bedTypes),
  total: z.number(),
  occupied: z.number(),
  free: z.number(),
  updatedAt: z.string(),
});
export type BedCount = z.infer<typeof bedCountSchema>;

export function freeBeds({total, occupied}: {total: number; occupied: number}): number {
  return total - occupied;
}

export function inBedOrder<Bed extends {bedType: BedType}>(beds: readonly Bed[]): Bed[] {
  return bedTypes.flatMap(type => beds.filter(({bedType}) => bedType === type));
}

export function hasFreeBed(beds: readonly BedCount[], type: BedType): boolean {
  return beds.some(bed => bed.bedType === type && freeBeds(bed) > 0);
}

export function freeTotal(beds: readonly BedCount[]): number {
  return beds.reduce((sum, bed) => sum + freeBeds(bed), 0);
}

/** A facility is as fresh as its oldest count. One without beds has no freshness. */
export function bedFreshness(
  beds: readonly BedCount[],
  nowMs: number,
): {minutes: number; stale: boolean} | null {
  if (beds.length === 0) return null;
  const ageMs = Math.max(0, ...beds.map(bed => nowMs - Date.parse(bed.updatedAt)));
  return {minutes: Math.floor(ageMs / minuteMs), stale: ageMs > dayMs};
}

/** Minutes up to two hours, hours up to two days, and then days. */
export function ageInUnits(minutes: number): {unit: 'minutes' | 'hours' | 'days'; count: number} {
  const hours = Math.floor(minutes / 60);
  if (minutes <= 120) return {unit: 'minutes', count: minutes};
  return hours < 48 ? {unit: 'hours', count: hours} : {unit: 'days', count: Math.floor(hours / 24)};
}
