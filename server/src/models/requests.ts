// Tests, declarations and tickets have a table each, with the same columns for what they share.
import {forEachKind, myRequestsPageSize, type RequestKind} from '@covid-health/domain';
import {and, desc, eq, inArray, lt, lte, sql, type SQL} from 'drizzle-orm';

import {accountColumns, accountUpdates, type Account} from './users';
import {batchedLookup} from '../db/batches';
import type {Db} from '../db/database';
import {inserts, updates, write, type TableWithId} from '../db/rows';
import {users} from '../db/schema/accounts';
import {pushes, statusEvents} from '../db/schema/history';
import {requestTables, type RequestRow} from '../db/schema/requests';
import {anyOf, anyOfGiven, placeholder, prepared} from '../db/statements';

export type {RequestRow};
export type RequestUpdate<Kind extends RequestKind> = Partial<RequestRow<Kind>> & {id: string};
export type RequestWithMobile<Kind extends RequestKind> = RequestRow<Kind> & {mobile: string};

/** Drizzle cannot tell from a kind that is a type parameter which table it read. */
export function ofKind<Kind extends RequestKind>(row: object): RequestRow<Kind> {
  return row as RequestRow<Kind>;
}

/** For a query that joins `users`. */
export function mobileOf(kind: RequestKind): SQL<string> {
  return kind === 'test'
    ? sql`coalesce(${users.mobile}, ${requestTables.test.walkInMobile}, '')`
    : sql`${users.mobile}`;
}

const queries = forEachKind(kind => {
  const table = requestTables[kind];
  const isChosen = anyOfGiven(table.id, 'ids');
  return {
    withMobiles: prepared(`read_${kind}s_with_mobiles`, db =>
      db
        .select({request: table, mobile: mobileOf(kind)})
        .from(table)
        .leftJoin(users, eq(users.id, table.userId))
        .where(isChosen)
        .orderBy(table.arrival),
    ),
    lock: prepared(`lock_${kind}s`, db =>
      db.select().from(table).where(isChosen).orderBy(table.arrival).for('no key update'),
    ),
    // One fixed order, so that two bulk changes never deadlock.
    lockOwners: prepared(`lock_${kind}_owners`, db =>
      db
        .select(accountColumns)
        .from(users)
        .where(inArray(users.id, db.select({id: table.userId}).from(table).where(isChosen)))
        .orderBy(users.id)
        .for('no key update'),
    ),
    newest: batchedLookup(
      prepared(`read_newest_${kind}s`, db => {
        const newestIds = db
          .select({id: table.id})
          .from(table)
          .where(eq(table.userId, sql`owner_id`))
          .orderBy(desc(table.arrival))
          .limit(myRequestsPageSize + 1);
        const ofEachOwner = sql`array(select id from unnest((select ${placeholder('keys')}::uuid[])) owner_id, lateral ${newestIds} newest)`;
        return db
          .select()
          .from(table)
          .where(anyOf(table.id, ofEachOwner))
          .orderBy(desc(table.arrival));
      }),
      ({userId}) => userId,
    ),
  };
});

/** Oldest first. */
export async function findRequests<Kind extends RequestKind>(
  db: Db,
  kind: Kind,
  ids: string[],
): Promise<RequestWithMobile<Kind>[]> {
  const rows = await queries[kind].withMobiles(db, {ids});
  return rows.map(({request, mobile}) => Object.assign(ofKind<Kind>(request), {mobile}));
}

/** A page and one more, newest first. */
export async function listNewestRequests<Kind extends RequestKind>(
  db: Db,
  kind: Kind,
  ownerId: string,
): Promise<RequestRow<Kind>[]> {
  return (await queries[kind].newest(db, ownerId)).map(ofKind<Kind>);
}

/** The same, from further back. */
export function listRequestsBefore(
  db: Db,
  kind: RequestKind,
  ownerId: string,
  arrival: number,
): Promise<RequestRow[]> {
  const table = requestTables[kind];
  return db
    .select()
    .from(table)
    .where(and(eq(table.userId, ownerId), lt(table.arrival, arrival)))
    .orderBy(desc(table.arrival))
    .limit(myRequestsPageSize + 1);
}

/** Their owners are locked first. All stay as read until `tx` ends. */
export async function lockRequests<Kind extends RequestKind>(
  tx: Db,
  kind: Kind,
  ids: string[],
): Promise<{requests: RequestRow<Kind>[]; owners: Account[]}> {
  const owners = await queries[kind].lockOwners(tx, {ids});
  return {owners, requests: (await queries[kind].lock(tx, {ids})).map(ofKind<Kind>)};
}

export interface RequestWrites<Kind extends RequestKind> {
  requests: RequestUpdate<Kind>[];
  owners: Account[];
  events: (typeof statusEvents.$inferInsert)[];
  pushes: (typeof pushes.$inferInsert)[];
}

export function updateRequests<Kind extends RequestKind>(
  tx: Db,
  kind: Kind,
  rows: RequestWrites<Kind>,
): Promise<void> {
  return write(
    tx,
    updates<TableWithId>(requestTables[kind], rows.requests),
    accountUpdates(rows.owners),
    inserts(statusEvents, rows.events),
    inserts(pushes, rows.pushes),
  );
}

export interface RequestScope {
  id?: string;
  userId?: string;
  districtId?: string | null;
}

/** The longest overdue first. */
export async function findTimedOutIds(
  db: Db,
  kind: RequestKind,
  {id, userId, districtId}: RequestScope,
  {now, limit}: {now: string; limit: number},
): Promise<string[]> {
  const table = requestTables[kind];
  const rows = await db
    .select({id: table.id})
    .from(table)
    .where(
      and(
        lte(table.timedTransitionAt, now),
        id ? eq(table.id, id) : undefined,
        userId ? eq(table.userId, userId) : undefined,
        districtId ? eq(table.districtId, districtId) : undefined,
      ),
    )
    .orderBy(table.timedTransitionAt)
    .limit(limit);
  return rows.map(row => row.id);
}

/** For a query on `users`: when the clock is next due to change one of the account's requests. */
export const nextTimerOfAccount: SQL<string | null> = sql`least(${sql.join(
  [requestTables.declaration, requestTables.ticket].map(
    table =>
      sql`(select min(${table.timedTransitionAt}) from ${table} where ${table.userId} = ${users.id})`,
  ),
  sql`, `,
)})`.mapWith(requestTables.ticket.timedTransitionAt);
