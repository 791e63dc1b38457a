import {bulkLimit, nextStatuses, type RequestKind} from '@covid-health/domain';
import {sql, type SQL} from 'drizzle-orm';

import {changeRequests, type Change} from './changes';
import type {Standing} from './standings';
import {requestTables} from './tables';
import {rowsOf} from '../../db/statements';
import {asked} from '../sessions';
import type {Store} from '../store';

export const kindsWithClockMoves: readonly RequestKind[] = ['declaration', 'ticket'];

/** A column for `callerRead`: whether the clock owes that account a move. */
export const owedClockMoveColumn = sql`${sql.join(
  kindsWithClockMoves.map(
    kind => sql`exists (select from ${requestTables[kind]}
      where "userId" = users.id and "clockMoveAt" <= ${asked('now')})`,
  ),
  sql` or `,
)} as "isOwedClockMove"`;

function dueChange(kind: RequestKind, record: Standing, nowMs: number): Change[] {
  const {status: from, clockMoveAt: at} = record;
  const [to] = nextStatuses(kind, from, ['clock']);
  // Another server may have made the move since it was found.
  if (!to || !at || Date.parse(at) > nowMs) return [];
  return [{record, at, set: {status: to}, event: {kind: 'status', from, to}, push: 'status'}];
}

/** Reads and writes call this first for what they touch, so none depends on a job being on time. */
export async function makeClockMoves(
  store: Store,
  kind: RequestKind,
  among: SQL = sql`true`,
): Promise<void> {
  if (!kindsWithClockMoves.includes(kind)) return;
  const now = store.clock.now();
  const due = await rowsOf<{id: string}>(
    store.db,
    sql`select id from ${requestTables[kind]} where "clockMoveAt" <= ${now.iso} and ${among}
      order by "clockMoveAt" limit ${bulkLimit}`,
  );
  if (due.length === 0) return;
  const ids = due.map(({id}) => id);
  await changeRequests(store, kind, ids, records =>
    records.flatMap(record => dueChange(kind, record, now.ms)),
  );
  if (due.length === bulkLimit) await makeClockMoves(store, kind, among);
}

export function makeClockMoveOf(store: Store, kind: RequestKind, id: string): Promise<void> {
  return makeClockMoves(store, kind, sql`id = ${id}`);
}

export async function makeAllClockMoves(store: Store, userId?: string): Promise<void> {
  for (const kind of kindsWithClockMoves) {
    await makeClockMoves(store, kind, userId ? sql`"userId" = ${userId}` : undefined);
  }
}
