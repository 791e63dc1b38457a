import {and, eq, inArray, lte, sql} from 'drizzle-orm';

import type {TestRow} from './registrations';
import type {Db} from '../db/database';
import {insertRows} from '../db/rows';
import {users} from '../db/schema/accounts';
import {smsAlerts} from '../db/schema/history';
import {registrations} from '../db/schema/requests';
import {placeholder, prepared} from '../db/statements';

type AlertRow = typeof smsAlerts.$inferSelect;

export type DueAlert = Pick<AlertRow, 'registrationId' | 'accountVersion'> &
  Pick<TestRow, 'ref' | 'status' | 'slotDate'> & {mobile: string};

const {registrationId, accountVersion, userId, dueAt, tries} = smsAlerts;

/** A test has one alert, which tells of its latest change. */
export function upsertAlerts(tx: Db, alerts: AlertRow[]): Promise<void> {
  const renew = sql`on conflict ("registrationId") do update set "accountVersion" = excluded."accountVersion"`;
  return insertRows(tx, smsAlerts, alerts, renew);
}

// A locked alert is already being sent or renewed, and waiting for it could deadlock a bulk change.
const deleteReceived = prepared('delete_received_alerts', db =>
  db.delete(smsAlerts).where(
    inArray(
      registrationId,
      db
        .select({registrationId})
        .from(smsAlerts)
        .where(and(eq(userId, placeholder('userId')), lte(accountVersion, placeholder('version'))))
        .for('update', {skipLocked: true}),
    ),
  ),
);

export async function deleteReceivedAlerts(db: Db, userId: string, version: number): Promise<void> {
  await deleteReceived(db, {userId, version});
}

/**
 * Claiming only puts an alert off until its next try. So no other server sends it meanwhile, and
 * neither a refusal nor a crash loses it.
 */
export function claimDueAlerts(db: Db, now: string, count: number): Promise<DueAlert[]> {
  const due = db
    .select({registrationId})
    .from(smsAlerts)
    .where(lte(dueAt, now))
    .orderBy(dueAt)
    .limit(count)
    .for('update', {skipLocked: true});
  // The first wait outlasts the gateway's timeout. It doubles up to four minutes.
  const nextTry = sql`${now}::timestamptz + interval '15 seconds' * (2 ^ least(${tries}, 4))`;
  const {ref, status, slotDate} = registrations;
  return db
    .update(smsAlerts)
    .set({tries: sql`${tries} + 1`, dueAt: nextTry})
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(eq(registrations.id, registrationId), sql`${registrationId} = any(array${due})`))
    .returning({registrationId, accountVersion, ref, status, slotDate, mobile: users.mobile});
}

/** If the test has changed again since the claim, its alert stays, to tell of that. */
export async function deleteSentAlert(db: Db, alert: DueAlert): Promise<void> {
  await db
    .delete(smsAlerts)
    .where(and(eq(registrationId, alert.registrationId), eq(accountVersion, alert.accountVersion)));
}
