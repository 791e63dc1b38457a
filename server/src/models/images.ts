import {eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {images} from '../db/schema/content';
import {onlyRow} from '../db/statements';

export async function findImage(db: Db, key: string | null): Promise<Buffer | undefined> {
  if (!key) return undefined;
  return (await db.select().from(images).where(eq(images.key, key)))[0]?.jpeg;
}

/** Resolves to a new key, so that a copy cached under an earlier one is never shown. */
export async function insertImage(tx: Db, jpeg: Buffer, key?: string): Promise<string> {
  return onlyRow(await tx.insert(images).values({key, jpeg}).returning({key: images.key})).key;
}

export async function deleteImage(tx: Db, key: string | null): Promise<void> {
  if (key) await tx.delete(images).where(eq(images.key, key));
}
