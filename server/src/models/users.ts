import {and, eq, ne, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {recordQueries} from '../db/records';
import {updates, write, type Write} from '../db/rows';
import {users} from '../db/schema/accounts';
import {onlyRow} from '../db/statements';

export type UserRow = typeof users.$inferSelect;

/** What the rules on requests need of their owner. */
export const accountColumns = {
  id: users.id,
  mobile: users.mobile,
  role: users.role,
  name: users.name,
  version: users.version,
  epoch: users.epoch,
  epochVersion: users.epochVersion,
  tally: users.tally,
};
export type Account = Pick<UserRow, keyof typeof accountColumns>;

export const asCitizen = {
  role: 'citizen',
  officerDistrictId: null,
  appointedInTrial: false,
  confirmed: true,
} as const;

export const {find: findUser, update: updateUser} = recordQueries(users);

/** Holds back other changes to the account until `tx` ends. */
export async function lockUser(tx: Db, id: string): Promise<UserRow | undefined> {
  return (await tx.select().from(users).where(eq(users.id, id)).for('no key update'))[0];
}

export async function findUserByMobile(db: Db, mobile: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.mobile, mobile)))[0];
}

/** Makes the mobile's account if it has none. */
export async function upsertUser(
  tx: Db,
  {mobile, createdAt}: Pick<UserRow, 'mobile' | 'createdAt'>,
  change: Partial<UserRow> = {},
): Promise<UserRow> {
  return onlyRow(
    await tx
      .insert(users)
      .values({mobile, createdAt, ...change})
      // Setting a column to itself has the row returned when nothing else is changed.
      .onConflictDoUpdate({target: users.mobile, set: {role: sql`${users.role}`, ...change}})
      .returning(),
  );
}

export function listOfficers(db: Db, districtId?: string | null): Promise<UserRow[]> {
  const inDistrict = districtId ? eq(users.officerDistrictId, districtId) : undefined;
  return db
    .select()
    .from(users)
    .where(and(eq(users.role, 'officer'), inDistrict))
    .orderBy(users.mobile);
}

export async function findAdministrator(db: Db): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.role, 'admin')))[0];
}

export function listReviewerAccounts(db: Db): Promise<UserRow[]> {
  return db.select().from(users).where(eq(users.reviewer, true));
}

export async function unconfirmTrialOfficers(tx: Db): Promise<void> {
  await tx
    .update(users)
    .set({confirmed: false})
    .where(and(eq(users.role, 'officer'), eq(users.appointedInTrial, true)));
}

export async function forgetAllDevices(tx: Db): Promise<void> {
  await tx.update(users).set({knownDevices: []}).where(ne(users.knownDevices, []));
}

export function accountUpdates(accounts: Pick<Account, 'id' | 'version' | 'tally'>[]): Write {
  return updates(
    users,
    accounts.map(({id, version, tally}) => ({id, version, tally})),
  );
}

export function raiseAccountVersions(tx: Db, locked: Account[]): Promise<void> {
  return write(
    tx,
    accountUpdates(locked.map(account => ({...account, version: account.version + 1}))),
  );
}

/** Gives the account's next or held poll something to answer. */
export async function raiseAccountVersion(tx: Db, id: string): Promise<void> {
  await tx
    .update(users)
    .set({version: sql`${users.version} + 1`})
    .where(eq(users.id, id));
}

export async function startEpoch(tx: Db, epoch: number): Promise<void> {
  await tx.update(users).set({epoch, epochVersion: users.version});
}
