import {openStatuses, waitingStatuses, type Day} from '@covid-health/domain';
import {and, desc, eq, getTableColumns, gt, gte, inArray, lt, or, type SQL} from 'drizzle-orm';

import {mobileOf, type RequestRow, type RequestWithMobile} from './requests';
import {batched} from '../db/batches';
import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {registrations, type NewRequestRow} from '../db/schema/requests';
import {anyOf, anyOfGiven, placeholder, prepared} from '../db/statements';

export type TestRow = RequestRow<'test'>;

const {id, ref, userId, status, createdOn, personName, age, preferredDate} = registrations;
const {facilityId, slotDate} = registrations;
const bookingColumns = {
  id,
  ref,
  userId,
  status,
  createdOn,
  personName,
  age,
  preferredDate,
  slotDate,
};

const readCurrentTests = prepared('read_current_tests', db =>
  db
    .select(bookingColumns)
    .from(registrations)
    .where(
      and(
        anyOfGiven(userId, 'ownerIds'),
        or(inArray(status, openStatuses.test), gte(preferredDate, placeholder('from'))),
      ),
    ),
);

/** The account's open tests, and all that prefer a day from `from` on: those that a rule can count. */
export const listCurrentTests = batched(async (db, calls: {ownerId: string; from: Day}[]) => {
  const [from] = calls.map(call => call.from).sort();
  const tests = await readCurrentTests(db, {ownerIds: calls.map(call => call.ownerId), from});
  return calls.map(({ownerId}) => tests.filter(test => test.userId === ownerId));
});

/** Resolves to its id. `make` is called again if the reference that it drew is taken. */
export async function insertWalkIn(tx: Db, make: () => NewRequestRow<'test'>): Promise<string> {
  const [made] = await tx
    .insert(registrations)
    .values(make())
    .onConflictDoNothing({target: ref})
    .returning({id});
  return made?.id ?? insertWalkIn(tx, make);
}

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

function isWaitingAt(centreIds: string[]): SQL | undefined {
  return and(anyOf(facilityId, centreIds), anyOf(status, waitingStatuses));
}

export async function listWaitingTests(
  db: Db,
  centreIds: string[],
): Promise<Pick<TestRow, 'id' | 'version' | 'userId' | 'facilityId' | 'status' | 'slotDate'>[]> {
  if (centreIds.length === 0) return [];
  return db
    .select({id, version: registrations.version, userId, facilityId, status, slotDate})
    .from(registrations)
    .where(isWaitingAt(centreIds));
}

/** Oldest first. */
export function listNextWaitingTests(
  db: Db,
  centreId: string,
  page: {afterArrival: number; limit: number},
): Promise<{id: string; arrival: number}[]> {
  const {arrival} = registrations;
  return db
    .select({id, arrival})
    .from(registrations)
    .where(and(isWaitingAt([centreId]), gt(arrival, page.afterArrival)))
    .orderBy(arrival)
    .limit(page.limit);
}

/** By name. */
export function listScheduledTests(
  db: Db,
  centreId: string,
  day: Day,
): Promise<RequestWithMobile<'test'>[]> {
  return db
    .select({...getTableColumns(registrations), mobile: mobileOf('test')})
    .from(registrations)
    .leftJoin(users, eq(users.id, userId))
    .where(and(eq(status, 'scheduled'), eq(facilityId, centreId), eq(slotDate, day)))
    .orderBy(registrations.nameKey, registrations.arrival);
}
