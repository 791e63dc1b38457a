import {
  allowanceOf,
  listNames,
  requestKinds,
  type Day,
  type MyRequests,
  type Push,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import {makeAllClockMoves, owedClockMoveColumn} from './clockMoves';
import {recordColumns, requestTables, withUtcCreation, withUtcTime, type Stored} from './tables';
import {pushes} from '../../db/schema/history';
import {jsonRows} from '../../db/statements';
import {asked, callerRead} from '../sessions';
import {noteReceived} from '../smsAlerts';
import type {Store} from '../store';

/** The day is part of it because the allowance changes at midnight with nothing written. */
export interface Cursor {
  version: number;
  day: Day;
}

/** One that this server could not have made is no cursor, and gets everything afresh. */
export function readCursor(text: string | null | undefined): Cursor | null {
  const [, version, day] = /^(\d{1,9})\.([\d-]{10})$/.exec(text ?? '') ?? [];
  return day ? {version: Number(version), day} : null;
}

interface Owed {
  isOwedClockMove: boolean;
}

interface Lists {
  tests: Stored<'test'>[];
  declarations: Stored<'declaration'>[];
  tickets: Stored<'ticket'>[];
  pushes: Push[];
}

const readVersion = callerRead<Owed>('read_account_version', owedClockMoveColumn);

const readEverything = callerRead<Owed & Lists>(
  'read_my_requests',
  owedClockMoveColumn,
  ...requestKinds.map(
    kind =>
      sql`${jsonRows(
        sql`select ${recordColumns(kind)} from ${requestTables[kind]} request
        where "userId" = users.id order by arrival desc`,
      )} as ${sql.identifier(listNames[kind])}`,
  ),
  sql`${jsonRows(
    sql`select * from ${pushes} where "userId" = users.id and "accountVersion" > ${asked('since')}
      order by "accountVersion"`,
  )} as pushes`,
);

export async function checkForNews(
  store: Store,
  token: string,
  since: Cursor,
): Promise<{userId: string; hasNews: boolean}> {
  const {iso, today} = store.clock.now();
  const {id, version, isOwedClockMove} = await readVersion(store, token, {now: iso});
  // A cursor from ahead of the account, as after a restore, proves nothing about its pushes.
  if (store.smsAlerts && since.version <= version) await noteReceived(store, id, since.version);
  return {userId: id, hasNews: isOwedClockMove || version !== since.version || today !== since.day};
}

/** One statement, so the lists, the pushes and the cursor agree with each other. */
export async function readMyRequests(
  store: Store,
  token: string,
  since: Cursor | null,
): Promise<MyRequests> {
  const {iso, today} = store.clock.now();
  const mine = await readEverything(store, token, {now: iso, since: since?.version ?? null});
  if (mine.isOwedClockMove) {
    await makeAllClockMoves(store, mine.id);
    return readMyRequests(store, token, since);
  }
  return {
    tests: mine.tests.map(withUtcCreation),
    declarations: mine.declarations.map(withUtcCreation),
    tickets: mine.tickets.map(withUtcCreation),
    allowance: allowanceOf(mine.tests, today),
    pushes: mine.pushes.map(withUtcTime),
    cursor: `${mine.version}.${today}`,
  };
}
