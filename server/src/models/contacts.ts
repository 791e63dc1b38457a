import {and, eq, type SQL} from 'drizzle-orm';

import {inActiveDistrict} from './districts';
import type {Db} from '../db/database';
import {lastPlace, recordQueries} from '../db/records';
import {contacts} from '../db/schema/content';

export type ContactRow = typeof contacts.$inferSelect;

export const {
  find: findContact,
  insert: insertContact,
  update: updateContact,
  remove: deleteContact,
} = recordQueries(contacts);

export function afterLastContactOf(districtId: string): SQL {
  return lastPlace(contacts, eq(contacts.districtId, districtId));
}

export function listContacts(
  db: Db,
  {withHidden, districtId}: {withHidden: boolean; districtId?: string | null},
): Promise<ContactRow[]> {
  const isShown = and(
    withHidden ? undefined : inActiveDistrict(contacts.districtId),
    districtId ? eq(contacts.districtId, districtId) : undefined,
  );
  return db
    .select()
    .from(contacts)
    .where(isShown)
    .orderBy(contacts.order, contacts.label, contacts.id);
}
