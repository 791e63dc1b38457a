import {
  hasCalendar,
  isClosedOn,
  lastSlotDay,
  type Actor,
  type Displaced,
} from '@covid-health/domain';

import {districtInScope, type Place} from './permissions';
import {countLoads, countWalkIns} from '../models/centreLoads';
import {listCentres, type CentreRow} from '../models/centres';
import {listWaitingTests} from '../models/registrations';
import type {Store} from '../store';

type Trouble = Omit<Displaced, 'versions'>;

/** Today's walk-ins are never turned away, and are no reason to move those who were promised today. */
async function troubledDays({db, clock}: Store, centres: CentreRow[]): Promise<Trouble[]> {
  const {today} = clock.now();
  const byId = new Map(centres.map(centre => [centre.id, centre]));
  const loads = await countLoads(db, [...byId.keys()], [today, lastSlotDay(today)]);
  const excessOf = ({facilityId, load}: {facilityId: string; load: number}): number =>
    load - (byId.get(facilityId)?.dailyCapacity ?? load);
  const overToday = loads.filter(day => day.slotDate === today && excessOf(day) > 0);
  const walkIns = await countWalkIns(
    db,
    overToday.map(({facilityId}) => facilityId),
    today,
  );
  return loads.flatMap(({facilityId, slotDate, load, scheduled}): Trouble[] => {
    const centre = byId.get(facilityId);
    if (!centre || scheduled === 0) return [];
    if (isClosedOn(centre, slotDate))
      return [{facilityId, slotDate, reason: 'closed', count: scheduled}];
    const excess = excessOf({facilityId, load});
    const excused = slotDate === today ? (walkIns.get(facilityId) ?? 0) : 0;
    const count = Math.min(scheduled, excess);
    return excess > excused ? [{facilityId, slotDate, reason: 'overbooked', count}] : [];
  });
}

/** The waiting tests that their centre can no longer take as planned, counted at this moment. */
export async function readDisplacedTests(
  store: Store,
  actor: Actor,
  place: Place,
): Promise<Displaced[]> {
  const districtId = await districtInScope(store.db, actor, place);
  const centres = await listCentres(store.db, {districtId, facilityId: place.facilityId});
  const troubles: Trouble[] = [
    ...centres
      .filter(({isListed}) => !isListed)
      .map(({id}): Trouble => ({facilityId: id, slotDate: null, reason: 'inactive', count: 0})),
    ...(await troubledDays(
      store,
      centres.filter(centre => centre.isListed && hasCalendar(centre)),
    )),
  ];

  const groups = new Map(
    troubles.map(trouble => [
      `${trouble.facilityId} ${trouble.slotDate}`,
      {...trouble, versions: {}} as Displaced,
    ]),
  );
  for (const test of await listWaitingTests(
    store.db,
    troubles.map(({facilityId}) => facilityId),
  )) {
    const group =
      groups.get(`${test.facilityId} null`) ?? groups.get(`${test.facilityId} ${test.slotDate}`);
    if (!group) continue;
    group.versions[test.id] = test.version;
    if (group.reason === 'inactive') group.count++;
  }
  return [...groups.values()].filter(({count}) => count > 0);
}
