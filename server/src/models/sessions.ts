import {eq, lt, sql} from 'drizzle-orm';

import {oldestAlertOfAccount} from './alerts';
import {nextTimerOfAccount} from './requests';
import {accountColumns, type Account, type UserRow} from './users';
import {batchedLookup} from '../db/batches';
import type {Db} from '../db/database';
import {sessions, users} from '../db/schema/accounts';
import {anyOfGiven, prepared} from '../db/statements';

export type SessionRow = typeof sessions.$inferSelect;

/** Whoever a call's token belongs to. It has all that an idle poll needs, which is most calls. */
export interface Caller extends Account, Pick<UserRow, 'officerDistrictId'> {
  nextTimerAt: string | null;
  oldestAlertVersion: number | null;
}

interface Session extends Pick<SessionRow, 'byStandInCode'>, Pick<UserRow, 'confirmed'> {
  startedMs: number;
  expiresMs: number;
  caller: Caller;
}

const readSessions = batchedLookup(
  prepared('read_sessions', db =>
    db
      .select({
        tokenHash: sessions.tokenHash,
        byStandInCode: sessions.byStandInCode,
        startedMs: sql`${sessions.startedAt}`.mapWith(Date.parse),
        expiresMs: sql`${sessions.expiresAt}`.mapWith(Date.parse),
        confirmed: users.confirmed,
        caller: {
          ...accountColumns,
          officerDistrictId: users.officerDistrictId,
          nextTimerAt: nextTimerOfAccount,
          oldestAlertVersion: oldestAlertOfAccount,
        },
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(anyOfGiven(sessions.tokenHash, 'keys')),
  ),
  ({tokenHash}) => tokenHash,
);

export async function findSession(db: Db, tokenHash: string): Promise<Session | undefined> {
  return (await readSessions(db, tokenHash))[0];
}

export async function insertSession(db: Db, session: SessionRow): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsOf(tx: Db, userId: string): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteStandInSessions(tx: Db): Promise<void> {
  await tx.delete(sessions).where(eq(sessions.byStandInCode, true));
}

export async function deleteExpiredSessions(db: Db, now: string): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
}
