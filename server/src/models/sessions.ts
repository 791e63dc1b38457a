import {sessionLifeMs, type Actor, type DailyTally, type SignedIn} from '@covid-health/domain';
import {eq, sql, type SQL} from 'drizzle-orm';
import {randomBytes} from 'node:crypto';

import {digestOf} from './digest';
import type {Store} from './store';
import {batched} from '../db/batches';
import {toIso} from '../db/columns';
import type {Db} from '../db/database';
import {sessions, users} from '../db/schema/accounts';
import {columnList, placeholder, onlyRow, prepared} from '../db/statements';
import {HttpError} from '../httpError';

export interface Caller extends Actor {
  name: string | null;
  version: number;
  tally: DailyTally | null;
}

interface Session {
  byStandInCode: boolean;
  startedAt: string;
  expiresAt: string;
}

const askedTypes = {
  tokenHash: 'text',
  now: 'timestamptz',
  today: 'date',
  since: 'integer',
  idempotencyKey: 'text',
  districtId: 'uuid',
  facilityId: 'uuid',
};
type Asked = Partial<Record<keyof typeof askedTypes, string | number | null>>;

const askedRows = sql`rows from (json_to_recordset(${placeholder('calls')}::json) as (${sql.join(
  Object.entries(askedTypes).map(([name, type]) => sql`${sql.identifier(name)} ${sql.raw(type)}`),
  sql`, `,
)})) with ordinality asked(${columnList(Object.keys(askedTypes))}, place)`;

export type CallerRead<More> = (
  store: Store,
  token: string,
  values?: Asked,
) => Promise<Caller & More>;

/** The present role counts too, so a citizen's long session does not become an officer's. */
function isLive(store: Store, session: Session & Caller): boolean {
  const endOfRoleLife = Date.parse(session.startedAt) + sessionLifeMs(session.role);
  const endMs = Math.min(Date.parse(session.expiresAt), endOfRoleLife);
  return store.clock.now().ms < endMs && (store.acceptsStandInCode || !session.byStandInCode);
}

/** One call's own value, in a column that is added to `callerRead`. */
export function asked(name: keyof Asked): SQL {
  return sql`asked.${sql.identifier(name)}`;
}

/**
 * Reads whose token this is, or refuses it. Nothing is cached, so a sign-out or a change of role
 * works at once. A busy route adds its own columns, which may refer to `users`, to the same read.
 */
export function callerRead<More>(name: string, ...columns: SQL[]): CallerRead<More> {
  const own = sql`users.id, users.role, users."officerDistrictId", users.name, users.version,
    users.tally, sessions."byStandInCode", sessions."startedAt", sessions."expiresAt"`;
  // The limit makes the planner look each token up, however small the tables were when it planned.
  const read = prepared<Session & Caller & More & {place: number}>(
    name,
    sql`select asked.place::int, caller.* from ${askedRows}, lateral (
      select ${sql.join([own, ...columns], sql`, `)}
      from sessions join users on users.id = sessions."userId"
      where sessions."tokenHash" = asked."tokenHash" limit 1) caller`,
  );
  const readTogether = batched(async (db, calls: Asked[]) => {
    const callers = await read(db, {calls: JSON.stringify(calls)});
    const byPlace = new Map(callers.map(caller => [caller.place, caller]));
    return calls.map((_, index) => byPlace.get(index + 1));
  });
  return async (store, token, values) => {
    const caller = await readTogether(store.db, {tokenHash: digestOf(token), ...values});
    if (!caller || !isLive(store, caller)) throw new HttpError('signed_out');
    return caller;
  };
}

export const readCaller = callerRead<object>('caller');

/** A mobile's first sign-in makes its account. */
export async function openSession(store: Store, tx: Db, mobile: string): Promise<SignedIn> {
  const now = store.clock.now();
  const user = onlyRow(
    await tx
      .insert(users)
      .values({mobile, createdAt: now.iso})
      .onConflictDoUpdate({target: users.mobile, set: {mobile}})
      .returning(),
  );
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({
    tokenHash: digestOf(token),
    userId: user.id,
    byStandInCode: store.acceptsStandInCode,
    startedAt: now.iso,
    expiresAt: toIso(now.ms + sessionLifeMs(user.role)),
  });
  return {token, user};
}

export async function closeSession(store: Store, caller: Actor, token: string): Promise<void> {
  await store.db.delete(sessions).where(eq(sessions.tokenHash, digestOf(token)));
  store.afterChange([caller.id]);
}
