import {
  freeBeds,
  type Facility,
  type FacilityRevision,
  type FacilityType,
} from '@covid-health/domain';
import {eq, inArray} from 'drizzle-orm';

import {byName, type Listing, type ListView} from './lists';
import {districtInScope} from './scope';
import type {Store} from './store';
import type {Db} from '../db/database';
import {districts} from '../db/schema/districts';
import {facilities} from '../db/schema/reference';

export type StoredFacility = typeof facilities.$inferSelect;
type DistrictRevision = FacilityRevision & {active: boolean};

/** By district. An entry is used only when the database has just given its revision again. */
const lastRead = new Map<string, {revision: string; items: Facility[]}>();

export function withFreeBeds(facility: StoredFacility): Facility {
  return {...facility, beds: facility.beds.map(bed => ({...bed, free: freeBeds(bed)}))};
}

function readRevisions(db: Db, id?: string | null): Promise<DistrictRevision[]> {
  return db
    .select({
      districtId: districts.id,
      revision: districts.facilityRevision,
      active: districts.active,
    })
    .from(districts)
    .where(id ? eq(districts.id, id) : undefined)
    .orderBy(districts.id);
}

/** Reads only the districts that have changed, since a whole state's rows hold up other calls. */
async function facilitiesOf(db: Db, wanted: DistrictRevision[]): Promise<Facility[]> {
  const kept = wanted.map(({districtId, revision}) => {
    const entry = lastRead.get(districtId);
    return entry?.revision === revision ? entry.items : undefined;
  });
  const changedIds = wanted.filter((_, index) => !kept[index]).map(({districtId}) => districtId);
  const changed = db.select().from(facilities).where(inArray(facilities.districtId, changedIds));
  const rows = changedIds.length > 0 ? await changed.orderBy(facilities.id) : [];
  return wanted.flatMap(({districtId, revision}, index) => {
    const items =
      kept[index] ?? byName(rows.filter(row => row.districtId === districtId)).map(withFreeBeds);
    lastRead.set(districtId, {revision, items});
    return items;
  });
}

export async function listFacilityRevisions({db}: Store): Promise<Listing<FacilityRevision>> {
  const items = (await readRevisions(db)).filter(({active}) => active);
  return {revision: JSON.stringify(items), load: () => Promise.resolve(items)};
}

export async function listFacilities(
  {db}: Store,
  {staff, type, ...asked}: ListView & {type?: FacilityType | null},
): Promise<Listing<Facility>> {
  const districtId = staff ? await districtInScope(db, staff, asked) : asked.districtId;
  const revisions = await readRevisions(db, districtId);
  const isShown = ({active}: {active: boolean}): boolean => active || staff !== null;
  return {
    revision: JSON.stringify(revisions),
    load: async () => {
      const items = await facilitiesOf(db, revisions.filter(isShown));
      return byName(items.filter(item => isShown(item) && (!type || item.type === type)));
    },
  };
}
