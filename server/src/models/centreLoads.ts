// How many tests each centre has on each day.
import type {Day, SlotLoad} from '@covid-health/domain';
import {and, between, count, eq, ne, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {registrations} from '../db/schema/requests';
import {anyOf} from '../db/statements';

export type DayRange = [first: Day, last: Day];

const {facilityId, slotDate, preferredDate, status} = registrations;

/** A day's load is its tests that are not cancelled. Those still to come are `scheduled`. */
export function countLoads(
  db: Db,
  centreIds: string[],
  days: DayRange,
): Promise<(SlotLoad & {scheduled: number})[]> {
  return db
    .select({
      facilityId,
      slotDate: sql<Day>`${slotDate}`.mapWith(slotDate),
      load: count(),
      scheduled: count(sql`case when ${status} = 'scheduled' then 1 end`),
    })
    .from(registrations)
    .where(and(anyOf(facilityId, centreIds), between(slotDate, ...days), ne(status, 'cancelled')))
    .groupBy(facilityId, slotDate)
    .orderBy(facilityId, slotDate);
}

/** Submitted tests, by the day that they prefer. */
export function countWaiting(
  db: Db,
  centreIds: string[],
  days: DayRange,
): Promise<{facilityId: string; preferredDate: Day; count: number}[]> {
  return db
    .select({facilityId, preferredDate, count: count()})
    .from(registrations)
    .where(
      and(anyOf(facilityId, centreIds), eq(status, 'submitted'), between(preferredDate, ...days)),
    )
    .groupBy(facilityId, preferredDate);
}
