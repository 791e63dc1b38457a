import {and, eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {inserts, write} from '../db/rows';
import {sends} from '../db/schema/sends';

export type SendRow = typeof sends.$inferSelect;
export type NewSend = typeof sends.$inferInsert;

export async function findSend(db: Db, userId: string, key: string): Promise<SendRow | undefined> {
  const hasKey = and(eq(sends.userId, userId), eq(sends.key, key));
  return (await db.select().from(sends).where(hasKey))[0];
}

export function insertSend(tx: Db, send: NewSend): Promise<void> {
  return write(tx, inserts(sends, [send]));
}
