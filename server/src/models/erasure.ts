import {requestKinds} from '@covid-health/domain';
import {eq, inArray, sql} from 'drizzle-orm';

import {asCitizen} from './users';
import type {Db} from '../db/database';
import {sessions, users} from '../db/schema/accounts';
import {images} from '../db/schema/content';
import {alerts, pushes, statusEvents} from '../db/schema/history';
import {requestTables, tickets} from '../db/schema/requests';
import {sends} from '../db/schema/sends';
import {anyOf} from '../db/statements';

/** With the account locked. Its row stays, because what it once did as staff refers to it. */
export async function eraseAccount(tx: Db, id: string): Promise<void> {
  for (const table of [sessions, sends, alerts, pushes]) {
    await tx.delete(table).where(eq(table.userId, id));
  }
  const photos = await tx
    .select({key: tickets.photoKey})
    .from(tickets)
    .where(eq(tickets.userId, id));
  for (const kind of requestKinds) {
    const table = requestTables[kind];
    const ownIds = tx.select({id: table.id}).from(table).where(eq(table.userId, id));
    await tx.delete(statusEvents).where(inArray(statusEvents.entityId, ownIds));
    await tx.delete(table).where(eq(table.userId, id));
  }
  await tx.delete(images).where(
    anyOf(
      images.key,
      photos.flatMap(({key}) => key ?? []),
    ),
  );
  await tx
    .update(users)
    .set({
      ...asCitizen,
      deleted: true,
      mobile: id,
      name: null,
      age: null,
      gender: null,
      homeDistrictId: null,
      language: 'en',
      reviewer: false,
      knownDevices: [],
      pushToken: null,
      tally: null,
      // A request that was checked before the deletion is then not saved after it.
      version: sql`${users.version} + 1`,
    })
    .where(eq(users.id, id));
}
