import {sessionLifeMs, type Actor, type SignedIn} from '@covid-health/domain';
import {randomBytes} from 'node:crypto';

import {toIso} from '../db/columns';
import type {Db} from '../db/database';
import {digestOf} from '../digest';
import {deleteSession, findSession, insertSession, type Caller} from '../models/sessions';
import {upsertUser} from '../models/users';
import type {Store} from '../store';

/** A mobile's first sign-in makes its account. */
export async function openSession(store: Store, tx: Db, mobile: string): Promise<SignedIn> {
  const now = store.clock.now();
  const user = await upsertUser(tx, {mobile, createdAt: now.iso});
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
  const signedIn = await findSession(store.db, digestOf(token));
  if (!signedIn) return null;
  const {session, caller} = signedIn;
  // The present role counts too, so a citizen's long session does not become an officer's.
  const endOfRoleLife = Date.parse(session.startedAt) + sessionLifeMs(caller.role);
  const hasExpired = store.clock.now().ms >= Math.min(Date.parse(session.expiresAt), endOfRoleLife);
  return hasExpired || (session.byStandInCode && !store.acceptsStandInCode) ? null : caller;
}

export async function signOut(store: Store, actor: Actor, token: string): Promise<void> {
  await deleteSession(store.db, digestOf(token));
  store.afterChange([actor.id]);
}
