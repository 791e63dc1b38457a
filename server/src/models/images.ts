import {eq} from 'drizzle-orm';

import type {Db} from '../db/database';
import {images} from '../db/schema/reference';
import {onlyRow} from '../db/statements';
import {found} from '../httpError';

export async function readImage(db: Db, key: string | null): Promise<Buffer> {
  const [image] = await db
    .select()
    .from(images)
    .where(eq(images.key, found(key)));
  return found(image).jpeg;
}

export async function deleteImage(tx: Db, key: string | null): Promise<void> {
  if (key) await tx.delete(images).where(eq(images.key, key));
}

/** Resolves to a new key, so that a copy cached under the old one is never shown. */
export async function replaceImage(tx: Db, oldKey: string | null, jpeg: Buffer): Promise<string> {
  await deleteImage(tx, oldKey);
  return onlyRow(await tx.insert(images).values({jpeg}).returning({key: images.key})).key;
}
