import {
  afterSigningOut,
  awaitsConfirmation,
  sessionLifeMs,
  type Actor,
  type SignedIn,
  type User,
} from '@covid-health/domain';
import {randomBytes} from 'node:crypto';

import {advanceHistory} from './signInHistory';
import {toIso} from '../db/columns';
import type {Db} from '../db/database';
import {digestOf} from '../digest';
import {HttpError, found} from '../httpError';
import {
  deleteSession,
  deleteSessionsOf,
  findSession,
  insertSession,
  type Caller,
} from '../models/sessions';
import {asCitizen, findUser, updateUser, upsertUser, type UserRow} from '../models/users';
import type {Store} from '../store';

/** A mobile's first sign-in makes its account. */
export async function openSession(
  store: Store,
  tx: Db,
  mobile: string,
  {reviewer} = {reviewer: false},
): Promise<SignedIn> {
  const now = store.clock.now();
  const user = await upsertUser(tx, {mobile, createdAt: now.iso}, {reviewer});
  const token = randomBytes(32).toString('base64url');
  await insertSession(tx, {
    tokenHash: digestOf(token),
    userId: user.id,
    byStandInCode: store.acceptsStandInCode,
    startedAt: now.iso,
    expiresAt: toIso(now.ms + sessionLifeMs(user.role)),
  });
  return {token, user};
}

/** Nothing is cached, so a sign-out or a change of role works at once. */
export async function findCaller(store: Store, token: string): Promise<Caller | null> {
  const session = await findSession(store.db, digestOf(token));
  if (!session) return null;
  const {caller} = session;
  // The present role counts too, so a citizen's long session does not become an officer's.
  const endOfRoleLife = session.startedMs + sessionLifeMs(caller.role);
  const hasExpired = store.clock.now().ms >= Math.min(session.expiresMs, endOfRoleLife);
  if (hasExpired || (session.byStandInCode && !store.acceptsStandInCode)) return null;
  return awaitsConfirmation(session)
    ? {...caller, role: 'citizen', officerDistrictId: null}
    : caller;
}

/** For a call whose account may have been deleted since it was authenticated. */
export function stillSignedIn(account: UserRow | undefined): UserRow {
  if (!account || account.deleted) throw new HttpError('signed_out');
  return account;
}

export async function forgetSpentCodes(store: Store, tx: Db, mobile: string): Promise<void> {
  await advanceHistory(store, tx, mobile, before => ({history: afterSigningOut(before)}));
}

export async function signOut(store: Store, actor: Actor, token: string): Promise<void> {
  await store.transaction(async tx => {
    await forgetSpentCodes(store, tx, found(await findUser(tx, actor.id)).mobile);
    await deleteSession(tx, digestOf(token));
  });
  store.afterChange([actor.id]);
}

/** Leaves a resident's account that no phone is signed in to, since a lost one is the usual reason. */
export async function dismiss(store: Store, tx: Db, {id, mobile}: User): Promise<void> {
  await forgetSpentCodes(store, tx, mobile);
  await updateUser(tx, id, {...asCitizen, knownDevices: []});
  await deleteSessionsOf(tx, id);
}
