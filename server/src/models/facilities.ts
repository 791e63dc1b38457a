import {eq, getTableColumns} from 'drizzle-orm';

import {isListed, type CentreRow} from './centres';
import type {Db} from '../db/database';
import {recordQueries} from '../db/records';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/facilities';
import {anyOf, placeholder, prepared, readMany} from '../db/statements';

export type FacilityRow = typeof facilities.$inferSelect;
export type FacilityWithListing = FacilityRow & CentreRow;

export const {insert: insertFacility, update: updateFacility} = recordQueries(facilities);

const readFacility = prepared('read_facility', db =>
  db
    .select({...getTableColumns(facilities), isListed})
    .from(facilities)
    .innerJoin(districts, eq(districts.id, facilities.districtId))
    .where(eq(facilities.id, placeholder('id'))),
);

export async function findFacility(
  db: Db,
  id: string | null | undefined,
): Promise<FacilityWithListing | undefined> {
  return id ? (await readFacility(db, {id}))[0] : undefined;
}

export function listFacilitiesIn(db: Db, districtIds: string[]): Promise<FacilityRow[]> {
  return readMany(
    db
      .select()
      .from(facilities)
      .where(anyOf(facilities.districtId, districtIds))
      .orderBy(facilities.id),
  );
}
