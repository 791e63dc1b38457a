import {
  timedTransitionDueMs,
  type DailyTally,
  type Day,
  type Push,
  type RequestKind,
  type Role,
  type Status,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';

import {standingColumns, type Standing} from './standings';
import {forEachKind, requestTables} from './tables';
import {toIso} from '../../db/columns';
import type {Db} from '../../db/database';
import {users} from '../../db/schema/accounts';
import {pushes, smsAlerts, statusEvents} from '../../db/schema/history';
import {columnList, placeholder, givenRows, jsonRows, onlyRow, prepared} from '../../db/statements';
import {alertAfterMs} from '../smsAlerts';
import type {Store} from '../store';

export interface Account {
  id: string;
  role: Role;
  version: number;
  tally: DailyTally | null;
}

type EventRow = typeof statusEvents.$inferInsert;

/** One step in a request's life. Each raises its version and its account's. */
export interface Change {
  record: Standing;
  at: string;
  set?: {status?: Status; slotDate?: Day | null; photoKey?: string};
  event?: Omit<EventRow, 'entityType' | 'entityId' | 'version' | 'at'>;
  push?: Push['kind'];
  /** Whether to text the citizen if no phone receives the push. */
  alert?: boolean;
  tally?: DailyTally;
}

export type Decide<Kind extends RequestKind> = (
  records: Standing<Kind>[],
  locked: {tx: Db; accounts: Map<string, Account>},
) => Change[] | Promise<Change[]>;

const ownColumns = {test: ['slotDate'], declaration: [], ticket: ['photoKey']};

const statements = forEachKind(kind => {
  const table = requestTables[kind];
  const chosen = sql`from ${table} request where request.id = any(${placeholder('ids')}::uuid[])`;
  const changing = ['version', 'status', 'clockMoveAt', ...ownColumns[kind]];
  return {
    // One fixed order, so that two bulk moves never deadlock.
    lock: prepared<Account>(
      `lock_${kind}_accounts`,
      sql`select id, role, version, tally from users
        where id = any(array(select request."userId" ${chosen})) order by id for no key update`,
    ),
    read: prepared<{records: unknown[]}>(
      `read_${kind}_records`,
      sql`select ${jsonRows(sql`select ${standingColumns(kind)} ${chosen} order by arrival`)} as records`,
    ),
    write: prepared(
      `write_${kind}_changes`,
      sql`with changed as (
          update ${table} request set (${columnList(changing)}) = (${columnList(changing, 'next')})
          from ${givenRows(table, 'records')} next
          where request.id = next.id and request.id = any(${placeholder('ids')}::uuid[])
        ), raised as (
          update users set version = next.version, tally = next.tally
          from ${givenRows(users, 'accounts')} next
          where users.id = next.id and users.id = any(${placeholder('userIds')}::uuid[])
        ), logged as (
          insert into ${statusEvents} select * from ${givenRows(statusEvents, 'events')}
        ), pushed as (
          insert into ${pushes} select * from ${givenRows(pushes, 'pushes')}
        )
        insert into ${smsAlerts} select * from ${givenRows(smsAlerts, 'alerts')}
        on conflict ("registrationId") do update set "accountVersion" = excluded."accountVersion"`,
    ),
  };
});

function nextRecord({clock}: Store, {record, set, at}: Change): object {
  const {id, version, status, clockMoveAt, slotDate, photoKey, endDate} = record as Standing &
    Change['set'] & {endDate?: Day};
  const next = {id, version: version + 1, status, clockMoveAt, slotDate, photoKey, ...set};
  if (next.status !== status) {
    const dueMs = timedTransitionDueMs(
      {status: next.status, endDate},
      Date.parse(at),
      clock.startOfDayMs,
    );
    next.clockMoveAt = dueMs === null ? null : toIso(dueMs);
  }
  return next;
}

function rowsFor(
  store: Store,
  entityType: RequestKind,
  changes: Change[],
  accounts: Map<string, Account>,
): Record<string, string> {
  const rows = {
    records: changes.map(change => nextRecord(store, change)),
    accounts: [...accounts.values()],
    events: [] as EventRow[],
    pushes: [] as (typeof pushes.$inferInsert)[],
    alerts: [] as (typeof smsAlerts.$inferInsert)[],
  };
  for (const {record, at, event, push, alert, tally} of changes) {
    const {id: entityId, userId, ref} = record;
    const account = accounts.get(userId) as Account;
    const accountVersion = ++account.version;
    account.tally = tally ?? account.tally;
    if (event) rows.events.push({entityType, entityId, at, version: record.version + 1, ...event});
    if (push) {
      const {from, to, slotDate} = event ?? {};
      const news = {entityType, entityId, at, kind: push, ref, from, to, slotDate};
      rows.pushes.push({id: randomUUID(), userId, accountVersion, ...news});
    }
    if (alert && store.smsAlerts) {
      const dueAt = toIso(Date.parse(at) + alertAfterMs);
      rows.alerts.push({registrationId: entityId, userId, accountVersion, dueAt, tries: 0});
    }
  }
  return Object.fromEntries(
    Object.entries(rows).map(([name, list]) => [name, JSON.stringify(list)]),
  );
}

/**
 * The one way that a request changes. It locks the accounts, shows `decide` the requests as they
 * then stand, and writes the changes with their events, pushes and alerts in one statement.
 */
export async function changeRequests<Kind extends RequestKind>(
  store: Store,
  kind: Kind,
  ids: string[],
  decide: Decide<Kind>,
): Promise<void> {
  const {lock, read, write} = statements[kind];
  const changedUserIds = await store.transaction(async tx => {
    const accounts = new Map((await lock(tx, {ids})).map(account => [account.id, account]));
    const {records} = onlyRow(await read(tx, {ids}));
    const changes = await decide(records as Standing<Kind>[], {tx, accounts});
    const userIds = changes.map(({record}) => record.userId);
    if (changes.length > 0)
      await write(tx, {ids, userIds, ...rowsFor(store, kind, changes, accounts)});
    return userIds;
  });
  store.afterChange(changedUserIds);
}
