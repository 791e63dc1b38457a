// How many tests each centre has on each day.
import type {Day, SlotLoad} from '@covid-health/domain';
import {and, between, count, eq, isNull, ne, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {registrations} from '../db/schema/requests';
import {anyOf, anyOfGiven, placeholder, prepared} from '../db/statements';

export type DayRange = [first: Day, last: Day];

const {facilityId, slotDate, preferredDate, status} = registrations;

const readLoads = prepared('read_loads', db =>
  db
    .select({
      facilityId,
      slotDate: sql<Day>`${slotDate}`.mapWith(slotDate),
      load: count(),
      scheduled: count(sql`case when ${status} = 'scheduled' then 1 end`),
    })
    .from(registrations)
    .where(
      and(
        anyOfGiven(facilityId, 'centreIds'),
        between(slotDate, placeholder('first'), placeholder('last')),
        ne(status, 'cancelled'),
      ),
    )
    .groupBy(facilityId, slotDate)
    .orderBy(facilityId, slotDate),
);

/** A day's load is its tests that are not cancelled. Those still to come are `scheduled`. */
export function countLoads(
  db: Db,
  centreIds: string[],
  [first, last]: DayRange,
): Promise<(SlotLoad & {scheduled: number})[]> {
  return readLoads(db, {centreIds, first, last});
}

/** The part of a day's load that is walk-ins, by centre. */
export async function countWalkIns(
  db: Db,
  centreIds: string[],
  day: Day,
): Promise<Map<string, number>> {
  if (centreIds.length === 0) return new Map();
  const rows = await db
    .select({facilityId, count: count()})
    .from(registrations)
    .where(
      and(
        anyOf(facilityId, centreIds),
        eq(slotDate, day),
        ne(status, 'cancelled'),
        isNull(registrations.userId),
      ),
    )
    .groupBy(facilityId);
  return new Map(rows.map(row => [row.facilityId, row.count]));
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
