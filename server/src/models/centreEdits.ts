import {eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {centreEdits} from '../db/schema/centreEdits';

export type CentreEditRow = typeof centreEdits.$inferSelect;

export async function insertCentreEdits(
  tx: Db,
  rows: (typeof centreEdits.$inferInsert)[],
): Promise<void> {
  await tx.insert(centreEdits).values(rows);
}

/** It waits for a lock rather than pass one, so that a reopening is never told before its closing. */
export async function lockOldestCentreEdit(
  tx: Db,
  districtId?: string,
): Promise<CentreEditRow | undefined> {
  const inDistrict = districtId ? eq(centreEdits.districtId, districtId) : undefined;
  return (
    await tx
      .select()
      .from(centreEdits)
      .where(inDistrict)
      .orderBy(centreEdits.id)
      .limit(1)
      .for('update')
  )[0];
}

export async function advanceCentreEdit(tx: Db, id: number, doneUpTo: number): Promise<void> {
  await tx.update(centreEdits).set({doneUpTo}).where(eq(centreEdits.id, id));
}

export async function deleteCentreEdit(tx: Db, id: number): Promise<void> {
  await tx.delete(centreEdits).where(eq(centreEdits.id, id));
}
