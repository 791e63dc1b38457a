// An alert is staff's latest change to a test that its resident has not been told of.
import {and, eq, gt, gte, inArray, lt, lte, ne, or, sql, type SQL} from 'drizzle-orm';

import type {TestRow} from './registrations';
import type {UserRow} from './users';
import {batched} from '../db/batches';
import type {Db} from '../db/database';
import {inserts, write} from '../db/rows';
import {users} from '../db/schema/accounts';
import {alerts} from '../db/schema/history';
import {registrations} from '../db/schema/requests';
import {anyOf, anyOfGiven, placeholder, prepared} from '../db/statements';

export type AlertRow = typeof alerts.$inferSelect;

export type DueAlert = Pick<AlertRow, 'registrationId' | 'accountVersion' | 'kind' | 'tries'> &
  Pick<TestRow, 'ref' | 'status' | 'slotDate' | 'preferredDate' | 'facilityId'> &
  Pick<UserRow, 'mobile' | 'language' | 'reviewer'>;

const {registrationId, accountVersion, userId, dueAt, tries, lastDay} = alerts;

const isItsTest = eq(registrations.id, registrationId);

/** A sampled test keeps its alert, which counts again if the sampling is undone. */
const isUnsampled = ne(registrations.status, 'sampled');

/** A newer change replaces an alert, but does not put off a text that was already due. */
export function upsertAlerts(tx: Db, rows: AlertRow[]): Promise<void> {
  const renew = `on conflict ("registrationId") do update set
    ("accountVersion", "requestVersion", kind, "lastDay", "giveUpAt", "dueAt") = (
      excluded."accountVersion", excluded."requestVersion", excluded.kind, excluded."lastDay",
      excluded."giveUpAt", least(excluded."dueAt", sms_alerts."dueAt"))`;
  return write(tx, inserts(alerts, rows, renew));
}

export async function deleteAlertsOf(tx: Db, testIds: string[]): Promise<AlertRow[]> {
  if (testIds.length === 0) return [];
  return tx.delete(alerts).where(anyOf(registrationId, testIds)).returning();
}

/** For a query on `users`: the account's version that its oldest alert tells of. */
export const oldestAlertOfAccount = sql<
  number | null
>`(select min(${accountVersion}) from ${alerts} where ${userId} = ${users.id})`;

const readUntold = prepared('read_untold', db =>
  db
    .select({registrationId})
    .from(alerts)
    .innerJoin(registrations, isItsTest)
    .where(
      and(anyOfGiven(registrationId, 'testIds'), gte(lastDay, placeholder('today')), isUnsampled),
    ),
);

export async function findUntoldIds(
  db: Db,
  testIds: string[],
  today: string,
): Promise<Set<string>> {
  return new Set((await readUntold(db, {testIds, today})).map(row => row.registrationId));
}

export function isUntold(today: string): SQL {
  return sql`${isUnsampled} and ${registrations.id} in (
    select ${registrationId} from ${alerts} where ${lastDay} >= ${today})`;
}

/** A locked alert is being sent or renewed, and waiting for it could deadlock a bulk change. */
async function deleteUnlocked(db: Db, condition: SQL | undefined): Promise<void> {
  const unlocked = db
    .select({registrationId})
    .from(alerts)
    .where(condition)
    .for('update', {skipLocked: true});
  await db.delete(alerts).where(inArray(registrationId, unlocked));
}

export function deleteReceivedAlerts(db: Db, ownerId: string, version: number): Promise<void> {
  return deleteUnlocked(db, and(eq(userId, ownerId), lte(accountVersion, version)));
}

export function deleteLapsedAlerts(db: Db, today: string): Promise<void> {
  return deleteUnlocked(db, lt(lastDay, today));
}

/**
 * Claiming only puts an alert off until its next try. So no other server sends it meanwhile, and
 * neither a refusal nor a crash loses it.
 */
export function claimDueAlerts(
  db: Db,
  now: {iso: string; today: string},
  count: number,
): Promise<DueAlert[]> {
  const due = db
    .select({registrationId})
    .from(alerts)
    .innerJoin(registrations, isItsTest)
    .where(
      and(lte(dueAt, now.iso), gt(alerts.giveUpAt, now.iso), gte(lastDay, now.today), isUnsampled),
    )
    .orderBy(dueAt)
    .limit(count)
    .for('update', {of: alerts, skipLocked: true});
  // The first wait outlasts the gateway's timeout. It doubles up to four minutes.
  const nextTry = sql`${now.iso}::timestamptz + interval '15 seconds' * (2 ^ least(${tries}, 4))`;
  const {ref, status, slotDate, preferredDate, facilityId} = registrations;
  return db
    .update(alerts)
    .set({tries: sql`${tries} + 1`, dueAt: nextTry})
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(isItsTest, sql`${registrationId} = any(array${due})`))
    .returning({
      registrationId,
      accountVersion,
      tries,
      kind: alerts.kind,
      ref,
      status,
      slotDate,
      preferredDate,
      facilityId,
      mobile: users.mobile,
      language: users.language,
      reviewer: users.reviewer,
    });
}

/** If the test has changed again since the claim, its alert is another one, which tells of that. */
function isStill(alert: DueAlert): SQL | undefined {
  return and(eq(registrationId, alert.registrationId), eq(accountVersion, alert.accountVersion));
}

/** Together, or a day's texts would keep the embedded database from everyone else. */
export const deleteSentAlert = batched(async (db, sent: DueAlert[]) => {
  await deleteUnlocked(db, or(...sent.map(isStill)));
  return sent;
});

export async function postponeAlert(db: Db, alert: DueAlert, until: string): Promise<void> {
  await db.update(alerts).set({dueAt: until}).where(isStill(alert));
}
