import {eq} from 'drizzle-orm';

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

const selectFacilities = prepared('read_facilities', db =>
  db
    .select({facility: facilities, isDistrictActive: districts.active})
    .from(facilities)
    .innerJoin(districts, eq(districts.id, facilities.districtId))
    .where(anyOf(facilities.id, placeholder('keys'))),
);

async function readFacilities(db: Db, ids: {keys: string[]}): Promise<FacilityWithListing[]> {
  return (await selectFacilities(db, ids)).map(({facility, isDistrictActive}) =>
    Object.assign(facility, {isListed: facility.active && isDistrictActive}),
  );
}

const lookUpFacility = batchedLookup(readFacilities, ({id}) => id);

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
