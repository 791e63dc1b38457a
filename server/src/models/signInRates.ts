import {lt, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {signInRates} from '../db/schema/accounts';
import {onlyRow} from '../db/statements';

type RateRow = typeof signInRates.$inferSelect;

/** Adds a call to the address's count, or starts a new count if that has expired. */
export async function countCall(
  db: Db,
  {address, expiresAt}: Omit<RateRow, 'calls'>,
  now: string,
): Promise<RateRow> {
  const isCounting = sql`${signInRates.expiresAt} > ${now}`;
  return onlyRow(
    await db
      .insert(signInRates)
      .values({address, expiresAt, calls: 1})
      .onConflictDoUpdate({
        target: signInRates.address,
        set: {
          calls: sql`case when ${isCounting} then ${signInRates.calls} + 1 else 1 end`,
          expiresAt: sql`case when ${isCounting} then ${signInRates.expiresAt} else ${expiresAt} end`,
        },
      })
      .returning(),
  );
}

export async function deleteExpiredSignInRates(db: Db, now: string): Promise<void> {
  await db.delete(signInRates).where(lt(signInRates.expiresAt, now));
}
