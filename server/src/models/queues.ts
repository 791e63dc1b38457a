import {
  dueDayFields,
  type Day,
  type QueueFilters,
  type RequestKind,
  type Search,
  type Status,
} from '@covid-health/domain';
import {and, count, eq, gt, isNotNull, lt, sql, type SQL} from 'drizzle-orm';

import {isUntold} from './alerts';
import {mobileOf, ofKind, type RequestWithMobile} from './requests';
import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {registrations, requestTables} from '../db/schema/requests';
import {anyOf, onlyRow, readMany} from '../db/statements';

export interface QueueMatch extends Omit<QueueFilters, 'q'> {
  kind: RequestKind;
  today: Day;
  search?: Search;
}

function matchesSearch(kind: RequestKind, search: Search): SQL {
  if (search.length === 0) return sql`false`;
  // A term has only letters, marks and digits, so it holds nothing of this syntax.
  const anyPrefix = (prefixes: string[]): string =>
    `(${prefixes.map(prefix => `${prefix}:*`).join(' | ')})`;
  const query = search.map(groups => groups.map(anyPrefix).join(' & ')).join(' | ');
  return sql`${requestTables[kind].searchTerms} @@ ${query}::tsquery`;
}

function isOverdue(status: Status, today: Day): SQL {
  const dueDay = dueDayFields[status];
  return dueDay ? lt(registrations[dueDay], today) : sql`false`;
}

function matches(match: QueueMatch, status: Status): SQL | undefined {
  const {kind, today, search, overdue, districtId, facilityId, preferredDate, slotDate} = match;
  const equalities = Object.entries({status, districtId, facilityId, preferredDate, slotDate}).map(
    ([column, value]) => (value ? sql`${sql.identifier(column)} = ${value}` : undefined),
  );
  return and(
    ...equalities,
    match.ids ? anyOf(requestTables[kind].id, match.ids) : undefined,
    match.day ? eq(registrations[dueDayFields[status] ?? 'slotDate'], match.day) : undefined,
    match.changeRequested ? isNotNull(registrations.changeRequest) : undefined,
    match.untold ? isUntold(today) : undefined,
    overdue ? isOverdue(status, today) : undefined,
    search === undefined ? undefined : matchesSearch(kind, search),
  );
}

export interface QueueRange {
  statuses: readonly Status[];
  afterArrival: number;
  limit: number;
}

/**
 * Each status is searched apart, in an index's own order and without visiting the table. Only the
 * rows that make the page are then read.
 */
function isInPage(db: Db, match: QueueMatch, page: QueueRange): SQL {
  const table = requestTables[match.kind];
  const perStatus = page.statuses.map(status =>
    db
      .select({status: table.status, arrival: table.arrival})
      .from(table)
      .where(and(matches(match, status), gt(table.arrival, page.afterArrival)))
      .orderBy(table.arrival)
      .limit(page.limit),
  );
  return sql`(${table.status}, ${table.arrival}) in (
    select * from (${sql.join(perStatus, sql` union all `)}) merged
    order by arrival limit ${page.limit})`;
}

/** Oldest first. */
export function listQueueVersions(
  db: Db,
  match: QueueMatch,
  page: QueueRange,
): Promise<{id: string; version: number}[]> {
  const table = requestTables[match.kind];
  return readMany(
    db
      .select({id: table.id, version: table.version})
      .from(table)
      .where(isInPage(db, match, page))
      .orderBy(table.arrival),
  );
}

/** Oldest first. */
export async function listQueue<Kind extends RequestKind>(
  db: Db,
  match: QueueMatch & {kind: Kind},
  page: QueueRange,
): Promise<RequestWithMobile<Kind>[]> {
  const table = requestTables[match.kind as RequestKind];
  const rows = await readMany(
    db
      .select({request: table, mobile: mobileOf(match.kind)})
      .from(table)
      .leftJoin(users, eq(users.id, table.userId))
      .where(isInPage(db, match, page))
      .orderBy(table.arrival),
  );
  return rows.map(({request, mobile}) => Object.assign(ofKind<Kind>(request), {mobile}));
}

export async function countQueue(db: Db, match: QueueMatch, status: Status): Promise<number> {
  const table = requestTables[match.kind];
  return onlyRow(await db.select({count: count()}).from(table).where(matches(match, status))).count;
}
