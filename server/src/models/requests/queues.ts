import {
  defaultPageSize,
  dueDayFields,
  listNames,
  openStatuses,
  readSearch,
  requestKinds,
  statuses,
  type Actor,
  type Dashboard,
  type Day,
  type QueueCounts,
  type QueueFilters,
  type QueuePage,
  type QueueQuery,
  type QueueRow,
  type RequestKind,
  type Status,
} from '@covid-health/domain';
import {and, sql, type SQL} from 'drizzle-orm';

import {makeClockMoves} from './clockMoves';
import {mobileColumn, recordColumns, requestTables, withUtcCreation, type Stored} from './tables';
import {onlyRow, rowsOf} from '../../db/statements';
import {districtInScope, type Place} from '../scope';
import type {Store} from '../store';

function searchCondition(kind: RequestKind, typed: string): SQL {
  const search = readSearch(kind, typed);
  if (!search) return sql`false`;
  if (search.by === 'ref') return sql`ref = ${search.value}`;
  if (search.by === 'mobile') {
    return sql`"userId" = (select id from users where mobile = ${search.value})`;
  }
  // A reading key has only letters, marks and digits, so it holds no wildcard.
  return sql`"nameKey" like ${`${search.value}%`}`;
}

/** What the filters match, held to the caller's district. */
export async function matching(
  {db}: Store,
  caller: Actor,
  kind: RequestKind,
  {q, facilityId, preferredDate, slotDate, ...asked}: QueueFilters,
): Promise<SQL> {
  const districtId = await districtInScope(db, caller, {...asked, facilityId});
  const equalities = Object.entries({districtId, facilityId, preferredDate, slotDate}).map(
    ([column, value]) => (value ? sql`${sql.identifier(column)} = ${value}` : undefined),
  );
  return and(...equalities, q ? searchCondition(kind, q) : undefined) ?? sql`true`;
}

function inStatus(status: Status, {overdue}: QueueFilters, today: Day): SQL {
  if (!overdue) return sql`status = ${status}`;
  const dueDay = dueDayFields[status];
  return dueDay ? sql`status = ${status} and ${sql.identifier(dueDay)} < ${today}` : sql`false`;
}

/**
 * Each status is searched apart, in an index's own order and without visiting the table. Only the
 * rows that make the page are then read.
 */
export async function readQueue<Kind extends RequestKind>(
  store: Store,
  caller: Actor,
  kind: Kind,
  query: QueueQuery,
): Promise<QueuePage<Kind>> {
  const matches = await matching(store, caller, kind, query);
  await makeClockMoves(store, kind, matches);
  const {today} = store.clock.now();
  const limit = query.limit ?? defaultPageSize;
  const firstRows = sql`order by arrival limit ${limit + 1}`;
  const afterCursor = query.cursor ? sql`arrival > ${query.cursor}` : sql`true`;
  const perStatus = (query.status ?? statuses[kind]).map(
    status => sql`(select status, arrival from ${requestTables[kind]}
      where ${matches} and ${inStatus(status, query, today)} and ${afterCursor} ${firstRows})`,
  );
  const page = sql`select ${recordColumns(kind)}, ${mobileColumn}
    from (select * from (${sql.join(perStatus, sql` union all `)}) merged ${firstRows}) chosen
      join ${requestTables[kind]} request using (status, arrival)
    order by arrival`;
  const rows = await rowsOf<QueueRow<Kind> & Stored>(store.db, page);
  const items = rows.slice(0, limit).map(withUtcCreation);
  return {items, next: rows.length > limit ? String(items.at(-1)?.arrival) : null};
}

export async function countOpen(
  store: Store,
  caller: Actor,
  kind: RequestKind,
  filters: QueueFilters,
): Promise<QueueCounts> {
  const matches = await matching(store, caller, kind, filters);
  const {today} = store.clock.now();
  const counts = openStatuses[kind].map(
    status => sql`(select count(*)::int from ${requestTables[kind]}
      where ${matches} and ${inStatus(status, filters, today)}) as ${sql.identifier(status)}`,
  );
  return onlyRow(await rowsOf<QueueCounts>(store.db, sql`select ${sql.join(counts, sql`, `)}`));
}

export async function readDashboard(store: Store, caller: Actor, place: Place): Promise<Dashboard> {
  const totals = requestKinds.map(async kind => {
    const counts = Object.values(await countOpen(store, caller, kind, place));
    return [listNames[kind], counts.reduce((sum, count) => sum + count, 0)];
  });
  return Object.fromEntries(await Promise.all(totals)) as Dashboard;
}
