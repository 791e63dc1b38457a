import {requestKinds, type RequestKind} from '@covid-health/domain';
import {eq} from 'drizzle-orm';

import type {Account} from './users';
import {batched} from '../db/batches';
import type {Connection, Db} from '../db/database';
import {violatedUniqueIndex} from '../db/errors';
import {inserts, updates, write} from '../db/rows';
import {users} from '../db/schema/accounts';
import {statusEvents} from '../db/schema/history';
import {requestTables, type NewRequestRow} from '../db/schema/requests';
import {sends} from '../db/schema/sends';
import {anyOf, placeholder, prepared} from '../db/statements';

export interface NewRequest {
  kind: RequestKind;
  row: NewRequestRow;
  event: typeof statusEvents.$inferInsert;
  send?: typeof sends.$inferInsert;
  /** With the `version` that the rules were checked against, and the new `tally`. */
  owner: Pick<Account, 'id' | 'version' | 'tally'>;
}

const ownerVersion = {id: users.id, version: users.version};

const lockFreeOwners = prepared('lock_free_owners', db =>
  db
    .select(ownerVersion)
    .from(users)
    .where(anyOf(users.id, placeholder('ids')))
    .for('no key update', {skipLocked: true}),
);

/** Writes those whose owners are still at the version that was seen, and says which they were. */
async function insertIfUnchanged(
  tx: Db,
  requests: NewRequest[],
  locked: Pick<Account, 'id' | 'version'>[],
): Promise<boolean[]> {
  const versions = new Map(locked.map(({id, version}) => [id, version]));
  // Two from one account were checked against the same version, so only the first is written.
  const accepted = requests.filter(
    ({owner}) => versions.get(owner.id) === owner.version && versions.delete(owner.id),
  );
  const owners = accepted.map(({owner}) => ({...owner, version: owner.version + 1}));
  const rowsOfKind = (kind: RequestKind): NewRequestRow[] =>
    accepted.flatMap(request => (request.kind === kind ? [request.row] : []));
  await write(
    tx,
    updates(users, owners),
    ...requestKinds.map(kind => inserts(requestTables[kind], rowsOfKind(kind))),
    inserts(
      statusEvents,
      accepted.map(({event}) => event),
    ),
    inserts(
      sends,
      accepted.flatMap(({send}) => send ?? []),
    ),
  );
  return requests.map(request => accepted.includes(request));
}

/** It passes over a locked account, which would hold up the others or deadlock a bulk change. */
const insertWithOthers = batched((database: Connection, requests: NewRequest[]) =>
  database.transaction(async tx => {
    const locked = await lockFreeOwners(tx, {ids: requests.map(({owner}) => owner.id)});
    return insertIfUnchanged(tx, requests, locked);
  }),
);

function insertAlone(database: Connection, request: NewRequest): Promise<boolean> {
  return database.transaction(async tx => {
    const isOwner = eq(users.id, request.owner.id);
    const locked = await tx.select(ownerVersion).from(users).where(isOwner).for('no key update');
    return (await insertIfUnchanged(tx, [request], locked)).includes(true);
  });
}

/** Writes nothing, and resolves to false, if the owner has changed or the `ref` is taken. */
export async function insertRequest(database: Connection, request: NewRequest): Promise<boolean> {
  try {
    return (await insertWithOthers(database, request)) || (await insertAlone(database, request));
  } catch (error) {
    if (violatedUniqueIndex(error)?.endsWith('_by_ref')) return false;
    throw error;
  }
}
