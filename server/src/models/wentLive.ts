import type {Db} from '../db/database';
import {wentLive} from '../db/schema/accounts';

export async function isLive(db: Db): Promise<boolean> {
  return (await db.select().from(wentLive)).length > 0;
}

export async function markLive(tx: Db, at: string): Promise<void> {
  await tx.insert(wentLive).values({at});
}
