import {
  freeBeds,
  inBedOrder,
  managesDistrict,
  type Actor,
  type Facility,
  type FacilityRevision,
  type FacilityType,
} from '@covid-health/domain';

import {byName, type Listing, type ListView} from './listings';
import {districtInScope, requireDistrict} from './permissions';
import {batched} from '../db/batches';
import type {Db} from '../db/database';
import {HttpError, found} from '../httpError';
import {listDistricts, type DistrictRow} from '../models/districts';
import {
  findFacility,
  listFacilitiesIn,
  type FacilityRow,
  type FacilityWithListing,
} from '../models/facilities';
import type {Store} from '../store';

/** By district. An entry is used only when the database has just given its revision again. */
const cache = new Map<string, {revision: string; items: Facility[]}>();

export function withFreeBeds(facility: FacilityRow): Facility {
  return {...facility, beds: inBedOrder(facility.beds).map(bed => ({...bed, free: freeBeds(bed)}))};
}

export async function findVisibleFacility(
  {db}: Store,
  viewer: Actor | null,
  id: string,
): Promise<FacilityWithListing> {
  const facility = found(await findFacility(db, id));
  const isManager = viewer && managesDistrict(viewer, facility.districtId);
  if (!facility.isListed && !isManager) throw new HttpError('not_found');
  return facility;
}

export async function readFacility(
  store: Store,
  viewer: Actor | null,
  id: string,
): Promise<Facility> {
  return withFreeBeds(await findVisibleFacility(store, viewer, id));
}

export async function readManagedFacility(
  {db}: Store,
  actor: Actor,
  id: string,
): Promise<Facility> {
  const facility = found(await findFacility(db, id));
  requireDistrict(actor, facility.districtId);
  return withFreeBeds(facility);
}

/** Reads only the districts that have changed, since a whole state's rows hold up other calls. */
async function facilitiesOf(db: Db, districts: DistrictRow[]): Promise<Facility[]> {
  const cached = districts.map(({id, facilityRevision}) => {
    const entry = cache.get(id);
    return entry?.revision === facilityRevision ? entry.items : undefined;
  });
  const changedIds = districts.filter((_, index) => !cached[index]).map(({id}) => id);
  const rows = changedIds.length > 0 ? await listFacilitiesIn(db, changedIds) : [];
  return districts.flatMap(({id, facilityRevision}, index) => {
    const items =
      cached[index] ?? byName(rows.filter(row => row.districtId === id)).map(withFreeBeds);
    cache.set(id, {revision: facilityRevision, items});
    return items;
  });
}

/** Callers who arrive together share one read, which is all that an unchanged list costs. */
const everyDistrict = batched(async (db, calls: true[]) => {
  const districts = await listDistricts(db);
  return calls.map(() => districts);
});

export async function listFacilityRevisions({db}: Store): Promise<FacilityRevision[]> {
  const active = (await everyDistrict(db, true)).filter(district => district.active);
  return active.map(({id, facilityRevision}) => ({districtId: id, revision: facilityRevision}));
}

export async function listFacilities(
  {db}: Store,
  {staff, type, ...asked}: ListView & {type?: FacilityType | null},
): Promise<Listing<Facility>> {
  const districtId = staff ? await districtInScope(db, staff, asked) : asked.districtId;
  const isShown = ({active}: {active: boolean}): boolean => active || staff !== null;
  const asOfNow = await (districtId ? listDistricts(db, districtId) : everyDistrict(db, true));
  const districts = asOfNow.filter(isShown);
  return {
    revision: districts.map(({facilityRevision}) => facilityRevision).join(),
    load: async () => {
      const items = await facilitiesOf(db, districts);
      return byName(items.filter(item => isShown(item) && (!type || item.type === type)));
    },
  };
}
