import {eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

import type {Db} from '../db/database';
import {recordQueries} from '../db/records';
import {users} from '../db/schema/accounts';
import {contacts} from '../db/schema/content';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/facilities';
import {declarations, registrations, tickets} from '../db/schema/requests';
import {anyOfGiven, prepared} from '../db/statements';

export type DistrictRow = typeof districts.$inferSelect;

export const {
  find: findDistrict,
  insert: insertDistrict,
  update: updateDistrict,
  remove: deleteDistrict,
} = recordQueries(districts);

export function listDistricts(db: Db, id?: string | null): Promise<DistrictRow[]> {
  return db
    .select()
    .from(districts)
    .where(id ? eq(districts.id, id) : undefined)
    .orderBy(districts.id);
}

export function inActiveDistrict(districtId: PgColumn): SQL {
  return sql`${districtId} in (select id from ${districts} where active)`;
}

/**
 * Whatever gives out or takes away a district's places holds its lock, and takes it before any
 * account's.
 */
function districtLocks(db: Db, which: SQL) {
  return db
    .select({id: districts.id})
    .from(districts)
    .where(which)
    .orderBy(districts.id)
    .for('no key update');
}

export async function lockDistrict(tx: Db, id: string): Promise<void> {
  await districtLocks(tx, eq(districts.id, id));
}

const lockByTests = prepared('lock_districts_of_tests', db => {
  const theirs = db
    .select({id: registrations.districtId})
    .from(registrations)
    .where(anyOfGiven(registrations.id, 'testIds'));
  return districtLocks(db, inArray(districts.id, theirs));
});

export async function lockDistrictsOfTests(tx: Db, testIds: string[]): Promise<void> {
  await lockByTests(tx, {testIds});
}

export async function renewFacilityRevision(tx: Db, id: string): Promise<void> {
  await tx
    .update(districts)
    .set({facilityRevision: sql`default`})
    .where(eq(districts.id, id));
}

const referringColumns: [use: string, column: PgColumn][] = [
  ['facilities', facilities.districtId],
  ['officers', users.officerDistrictId],
  ['residents', users.homeDistrictId],
  ['contacts', contacts.districtId],
  ['requests', registrations.districtId],
  ['requests', declarations.districtId],
  ['requests', tickets.districtId],
];

/** What refers to the district. Nothing new can until `tx` ends. */
export async function lockDistrictUses(tx: Db, id: string): Promise<string[]> {
  await tx.select().from(districts).where(eq(districts.id, id)).for('update');
  const uses = new Set<string>();
  for (const [use, column] of referringColumns) {
    const rows = await tx.select({column}).from(column.table).where(eq(column, id)).limit(1);
    if (rows.length > 0) uses.add(use);
  }
  return [...uses];
}
