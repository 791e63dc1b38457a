import type {Actor, RequestDetail, RequestKind} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import {makeClockMoveOf} from './clockMoves';
import {
  forEachKind,
  mobileColumn,
  recordColumns,
  requestTables,
  withUtcCreation,
  withUtcTime,
} from './tables';
import {statusEvents} from '../../db/schema/history';
import {placeholder, jsonRow, jsonRows, onlyRow, prepared} from '../../db/statements';
import {found} from '../../httpError';
import {requireMovers} from '../scope';
import type {Store} from '../store';

const timeline = jsonRows(
  sql`select kind, "from", "to", note, "slotDate", "byRole", at from ${statusEvents}
    where "entityId" = request.id order by version`,
);

const detailReads = forEachKind(kind =>
  prepared<{detail: unknown}>(
    `read_${kind}_detail`,
    sql`select ${jsonRow(
      sql`select ${recordColumns(kind)}, ${mobileColumn}, ${timeline} as timeline
        from ${requestTables[kind]} request where id = ${placeholder('id')}`,
    )} as detail`,
  ),
);

export async function readRequest<Kind extends RequestKind>(
  store: Store,
  caller: Actor,
  kind: Kind,
  id: string,
): Promise<RequestDetail<Kind>> {
  await makeClockMoveOf(store, kind, id);
  const detail = found(
    onlyRow(await detailReads[kind](store.db, {id})).detail,
  ) as RequestDetail<Kind>;
  requireMovers(caller, detail);
  detail.timeline.forEach(withUtcTime);
  return withUtcCreation(detail);
}
