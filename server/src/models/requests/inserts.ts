import type {DailyTally, RequestKind} from '@covid-health/domain';
import {getTableColumns, sql, type SQL} from 'drizzle-orm';

import {requestTables} from './tables';
import {batched} from '../../db/batches';
import type {Db} from '../../db/database';
import {users} from '../../db/schema/accounts';
import {statusEvents} from '../../db/schema/history';
import {columnList, givenRows, prepared, type Statement} from '../../db/statements';

export interface NewRequest {
  /** Its `version` is the one that the rules were checked against. */
  account: {id: string; version: number; tally: DailyTally};
  record: {id: string};
  event: typeof statusEvents.$inferInsert;
}

/** Writes nothing, and resolves to false, if the account has changed or the reference is taken. */
export type Insert = (db: Db, request: NewRequest) => Promise<boolean>;

type Write = Statement<{entityId: string}>;

function guardedInsert(name: string, kind: RequestKind, ifLocked: SQL): Write {
  const table = requestTables[kind];
  const columns = Object.keys(getTableColumns(table)).filter(column => column !== 'arrival');
  return prepared(
    name,
    sql`with unchanged as (
        select seen.id, seen.tally from ${givenRows(users, 'accounts')} seen, lateral (
          select from users where id = seen.id and version = seen.version
          for no key update ${ifLocked}) locked
      ), written as (
        insert into ${table} (${columnList(columns)})
        select ${columnList(columns)} from ${givenRows(table, 'records')}
        where "userId" = any(array(select id from unchanged))
        on conflict (ref) do nothing returning id, "userId"
      ), raised as (
        update users set version = version + 1,
          tally = (select tally from unchanged where id = users.id)
        where id = any(array(select "userId" from written))
      )
      insert into ${statusEvents} select * from ${givenRows(statusEvents, 'events')}
      where "entityId" = any(array(select id from written)) returning "entityId"`,
  );
}

async function writeAll(write: Write, db: Db, requests: NewRequest[]): Promise<boolean[]> {
  // Two from one account were checked against the same version, so only the first may be written.
  const firsts = requests.filter(
    (request, index) =>
      index === requests.findIndex(other => other.account.id === request.account.id),
  );
  const written = await write(db, {
    accounts: JSON.stringify(firsts.map(({account}) => account)),
    records: JSON.stringify(firsts.map(({record}) => record)),
    events: JSON.stringify(firsts.map(({event}) => event)),
  });
  const writtenIds = new Set(written.map(({entityId}) => entityId));
  return requests.map(({record}) => writtenIds.has(record.id));
}

/**
 * `together` passes over an account that is locked, so that it neither holds up the others in its
 * statement nor deadlocks with a bulk move. `alone` waits for the lock.
 */
export function insertsOf(kind: RequestKind): {together: Insert; alone: Insert} {
  const skipping = guardedInsert(`insert_${kind}s`, kind, sql`skip locked`);
  const waiting = guardedInsert(`insert_${kind}`, kind, sql``);
  return {
    together: batched((db, requests: NewRequest[]) => writeAll(skipping, db, requests)),
    alone: async (db, request) => (await writeAll(waiting, db, [request])).includes(true),
  };
}
