import {emptySignInHistory, type SignInHistory} from '@covid-health/domain';
import {eq, lt} from 'drizzle-orm';

import type {Db} from '../db/database';
import {signInHistories} from '../db/schema/accounts';
import {onlyRow} from '../db/statements';

/** The row stays locked until `tx` ends, so parallel calls and servers count one at a time. */
export async function lockSignInHistory(
  tx: Db,
  mobileHash: string,
  expiresAt: string,
): Promise<SignInHistory> {
  const rows = await tx
    .insert(signInHistories)
    .values({mobileHash, expiresAt, history: emptySignInHistory})
    .onConflictDoUpdate({target: signInHistories.mobileHash, set: {expiresAt}})
    .returning();
  return onlyRow(rows).history;
}

export async function saveSignInHistory(
  tx: Db,
  mobileHash: string,
  history: SignInHistory,
): Promise<void> {
  await tx.update(signInHistories).set({history}).where(eq(signInHistories.mobileHash, mobileHash));
}

export async function deleteExpiredSignInHistories(db: Db, now: string): Promise<void> {
  await db.delete(signInHistories).where(lt(signInHistories.expiresAt, now));
}
