// Facilities as tests need them: without their beds, or who changed them when.
import {and, eq, getTableColumns, sql, type SQL} from 'drizzle-orm';

import {batchedLookup} from '../db/batches';
import type {Db} from '../db/database';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/facilities';
import {anyOfGiven, prepared, readMany} from '../db/statements';

const {version, beds, createdBy, updatedAt, ...centreColumns} = getTableColumns(facilities);

export type CentreRow = Pick<typeof facilities.$inferSelect, keyof typeof centreColumns> & {
  isListed: boolean;
};

/** A facility is listed, and can be chosen, while both it and its district are active. */
export const isListed = sql<boolean>`${facilities.active} and ${districts.active}`;

function selectCentres(db: Db, which: SQL | undefined) {
  return db
    .select({...centreColumns, isListed})
    .from(facilities)
    .innerJoin(districts, eq(districts.id, facilities.districtId))
    .where(which);
}

const readByIds = prepared('read_centres', db =>
  selectCentres(db, anyOfGiven(facilities.id, 'keys')),
);

const lookUpCentre = batchedLookup(readByIds, ({id}) => id);

/** It may be a facility of another type, which the caller's rules must refuse. */
export async function findCentre(
  db: Db,
  id: string | null | undefined,
): Promise<CentreRow | undefined> {
  return id ? (await lookUpCentre(db, id))[0] : undefined;
}

export async function findCentres(db: Db, ids: string[]): Promise<Map<string, CentreRow>> {
  const rows = ids.length > 0 ? await readByIds(db, {keys: ids}) : [];
  return new Map(rows.map(centre => [centre.id, centre]));
}

/** Test centres, deactivated ones too. */
export function listCentres(
  db: Db,
  {districtId, facilityId}: {districtId: string | null; facilityId?: string | null},
): Promise<CentreRow[]> {
  const isChosen = and(
    eq(facilities.type, 'test'),
    districtId ? eq(facilities.districtId, districtId) : undefined,
    facilityId ? eq(facilities.id, facilityId) : undefined,
  );
  return readMany(selectCentres(db, isChosen).orderBy(facilities.id));
}
