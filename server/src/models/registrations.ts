import {openStatuses, waitingStatuses, type Day, type DueCount} from '@covid-health/domain';
import {
  and,
  between,
  count,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  or,
  sql,
} from 'drizzle-orm';

import type {RequestRow, RequestWithMobile} from './requests';
import {accountColumns, type Account} from './users';
import {batched} from '../db/batches';
import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {registrations} from '../db/schema/requests';
import {anyOf, placeholder, prepared} from '../db/statements';

export type TestRow = RequestRow<'test'>;

const {id, ref, userId, status, createdOn, personName, age, preferredDate} = registrations;
const {facilityId, districtId, slotDate} = registrations;
const bookingColumns = {id, ref, userId, status, createdOn, personName, age, preferredDate};

const readCurrentTests = prepared('read_current_tests', db =>
  db
    .select(bookingColumns)
    .from(registrations)
    .where(
      and(
        anyOf(userId, placeholder('ownerIds')),
        or(inArray(status, openStatuses.test), gte(preferredDate, placeholder('today'))),
      ),
    ),
);

/** The account's tests that can still be a duplicate or count towards a limit. */
export const listCurrentTests = batched(async (db, calls: {ownerId: string; today: Day}[]) => {
  const [today] = calls.map(call => call.today).sort();
  const tests = await readCurrentTests(db, {ownerIds: calls.map(call => call.ownerId), today});
  return calls.map(({ownerId}) => tests.filter(test => test.userId === ownerId));
});

/** Newest first. */
export function listOpenTestsBefore(db: Db, ownerId: string, arrival: number): Promise<TestRow[]> {
  return db
    .select()
    .from(registrations)
    .where(
      and(
        eq(userId, ownerId),
        inArray(status, openStatuses.test),
        lt(registrations.arrival, arrival),
      ),
    )
    .orderBy(desc(registrations.arrival));
}

/** In the order in which accounts are always locked. */
export function lockOwnersWaitingAt(tx: Db, centreId: string): Promise<Account[]> {
  const isWaiting = and(eq(facilityId, centreId), anyOf(status, waitingStatuses));
  return tx
    .select(accountColumns)
    .from(users)
    .where(inArray(users.id, tx.select({userId}).from(registrations).where(isWaiting)))
    .orderBy(users.id)
    .for('no key update');
}

export function countScheduledTests(
  db: Db,
  place: {districtId: string | null; facilityId?: string | null},
  [first, last]: [Day, Day],
): Promise<DueCount[]> {
  return db
    .select({facilityId, day: sql<Day>`${slotDate}`.mapWith(slotDate), count: count()})
    .from(registrations)
    .where(
      and(
        eq(status, 'scheduled'),
        between(slotDate, first, last),
        place.districtId ? eq(districtId, place.districtId) : undefined,
        place.facilityId ? eq(facilityId, place.facilityId) : undefined,
      ),
    )
    .groupBy(facilityId, slotDate)
    .orderBy(facilityId, slotDate);
}

/** By name. */
export function listScheduledTests(
  db: Db,
  centreId: string,
  day: Day,
): Promise<RequestWithMobile<'test'>[]> {
  return db
    .select({...getTableColumns(registrations), mobile: users.mobile})
    .from(registrations)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(status, 'scheduled'), eq(facilityId, centreId), eq(slotDate, day)))
    .orderBy(registrations.nameKey, registrations.arrival);
}
