import {and, eq, type SQL} from 'drizzle-orm';

import {batchedLookup} from '../db/batches';
import type {Db} from '../db/database';
import {recordQueries} from '../db/records';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/facilities';
import {anyOf, placeholder, prepared} from '../db/statements';

export type FacilityRow = typeof facilities.$inferSelect;

/** A facility is listed, and can be chosen, while both it and its district are active. */
export type FacilityWithListing = FacilityRow & {isListed: boolean};

export const {insert: insertFacility, update: updateFacility} = recordQueries(facilities);

async function withListing(
  rows: Promise<{facility: FacilityRow; isDistrictActive: boolean}[]>,
): Promise<FacilityWithListing[]> {
  return (await rows).map(({facility, isDistrictActive}) =>
    Object.assign(facility, {isListed: facility.active && isDistrictActive}),
  );
}

function selectFacilities(db: Db, which: SQL | undefined) {
  return db
    .select({facility: facilities, isDistrictActive: districts.active})
    .from(facilities)
    .innerJoin(districts, eq(districts.id, facilities.districtId))
    .where(which);
}

const readByIds = prepared('read_facilities', db =>
  selectFacilities(db, anyOf(facilities.id, placeholder('keys'))),
);

const lookUpFacility = batchedLookup(
  (db, ids) => withListing(readByIds(db, ids)),
  ({id}) => id,
);

export async function findFacilities(
  db: Db,
  ids: string[],
): Promise<Map<string, FacilityWithListing>> {
  const rows = ids.length > 0 ? await withListing(readByIds(db, {keys: ids})) : [];
  return new Map(rows.map(facility => [facility.id, facility]));
}

/** Test centres, deactivated ones too. */
export function listCentres(
  db: Db,
  {districtId, facilityId}: {districtId: string | null; facilityId?: string | null},
): Promise<FacilityWithListing[]> {
  const isChosen = and(
    eq(facilities.type, 'test'),
    districtId ? eq(facilities.districtId, districtId) : undefined,
    facilityId ? eq(facilities.id, facilityId) : undefined,
  );
  return withListing(selectFacilities(db, isChosen).orderBy(facilities.id));
}

export async function findFacility(
  db: Db,
  id: string | null | undefined,
): Promise<FacilityWithListing | undefined> {
  return id ? (await lookUpFacility(db, id))[0] : undefined;
}

export function listFacilitiesIn(db: Db, districtIds: string[]): Promise<FacilityRow[]> {
  return db
    .select()
    .from(facilities)
    .where(anyOf(facilities.districtId, districtIds))
    .orderBy(facilities.id);
}
