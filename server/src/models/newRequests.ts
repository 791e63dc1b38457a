import {requestKinds, type RequestKind} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import type {Account} from './users';
import {batched} from '../db/batches';
import type {Db} from '../db/database';
import {violatedUniqueIndex} from '../db/errors';
import {inserts, writeReturning, type Write} from '../db/rows';
import {users} from '../db/schema/accounts';
import {statusEvents} from '../db/schema/history';
import {requestTables, type NewRequestRow} from '../db/schema/requests';
import {sends} from '../db/schema/sends';

export interface NewRequest {
  kind: RequestKind;
  row: NewRequestRow;
  event: typeof statusEvents.$inferInsert;
  send?: typeof sends.$inferInsert;
  /** With the `version` that the rules were checked against, and the new `tally`. */
  owner: Pick<Account, 'id' | 'version' | 'tally'>;
}

type IfLocked = 'skip locked' | '';

const isRefFree = sql.join(
  requestKinds.map(
    kind => sql`not exists (select from ${requestTables[kind]}
      where seen.kind = ${kind} and ref = seen.ref)`,
  ),
  sql` and `,
);

/**
 * Returns the ids of the requests whose owners are still at the version that was seen, and raises
 * those versions. Of two from one account, which saw the same version, it returns one.
 */
function acceptUnchanged(requests: NewRequest[], ifLocked: IfLocked): Write {
  return {
    key: `accept ${ifLocked}`,
    name: 'accepted',
    rows: requests.map(({owner, kind, row}) => ({kind, request: row.id, ref: row.ref, ...owner})),
    build: json => sql`update ${users} set version = users.version + 1, tally = seen.tally
      from json_to_recordset(${json}::json)
          seen(id uuid, version int, tally jsonb, kind text, request uuid, ref text),
        lateral (select id from ${users}
          where (id, version) = (seen.id, seen.version) and ${isRefFree}
          for no key update ${sql.raw(ifLocked)}) unchanged
      where users.id = unchanged.id
      returning request`,
  };
}

/** Says which of them were written. */
async function insertIfUnchanged(
  db: Db,
  requests: NewRequest[],
  ifLocked: IfLocked,
): Promise<boolean[]> {
  const rowsOfKind = (kind: RequestKind): NewRequestRow[] =>
    requests.flatMap(request => (request.kind === kind ? [request.row] : []));
  const events = requests.map(({event}) => event);
  const keyed = requests.flatMap(({send}) => send ?? []);
  const accepted = await writeReturning<{request: string}>(
    db,
    acceptUnchanged(requests, ifLocked),
    ...requestKinds.map(kind =>
      inserts(requestTables[kind], rowsOfKind(kind), 'where id in (table accepted)'),
    ),
    inserts(statusEvents, events, 'where "entityId" in (table accepted)'),
    inserts(sends, keyed, 'where "recordId" in (table accepted)'),
  );
  const ids = new Set(accepted.map(({request}) => request));
  return requests.map(({row}) => ids.has(row.id));
}

/** It passes over a locked account, which would hold up the others or deadlock a bulk change. */
const insertWithOthers = batched((db, requests: NewRequest[]) =>
  insertIfUnchanged(db, requests, 'skip locked'),
);

/** Writes nothing, and resolves to false, if the owner has changed or the `ref` is taken. */
export async function insertRequest(db: Db, request: NewRequest): Promise<boolean> {
  try {
    if (await insertWithOthers(db, request)) return true;
    return (await insertIfUnchanged(db, [request], '')).includes(true);
  } catch (error) {
    if (violatedUniqueIndex(error)?.endsWith('_by_ref')) return false;
    throw error;
  }
}
