import {inArray, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {listRevisions} from '../db/schema/districts';

export type ListName = 'districts' | 'staff' | 'contacts' | 'faqs' | 'articles';

/** The row stays locked until `tx` ends, so writes to one list happen one at a time. */
export async function renewListRevision(tx: Db, list: ListName): Promise<void> {
  await tx
    .insert(listRevisions)
    .values({list})
    .onConflictDoUpdate({target: listRevisions.list, set: {revision: sql`excluded.revision`}});
}

export async function readListRevision(db: Db, lists: ListName[]): Promise<string> {
  const rows = await db
    .select()
    .from(listRevisions)
    .where(inArray(listRevisions.list, lists))
    .orderBy(listRevisions.list);
  return rows.map(row => row.revision).join();
}
