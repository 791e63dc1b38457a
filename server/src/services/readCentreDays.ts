import {
  bookableDays,
  isOpenOn,
  lastBookableDay,
  type Actor,
  type CentreDay,
  type CentreWeek,
} from '@covid-health/domain';

import {byName, type ListView} from './listings';
import {districtInScope} from './permissions';
import {findVisibleFacility} from './readFacilities';
import {HttpError, found} from '../httpError';
import {countLoads, countWaiting, type DayRange} from '../models/centreLoads';
import {listCentres, type CentreRow} from '../models/centres';
import type {Store} from '../store';

async function weeksOf({db, clock}: Store, centres: CentreRow[]): Promise<CentreWeek[]> {
  const now = clock.now();
  const ids = centres.map(({id}) => id);
  const range: DayRange = [now.today, lastBookableDay(now.today)];
  const [loads, waiting] = await Promise.all([
    countLoads(db, ids, range),
    countWaiting(db, ids, range),
  ]);
  const loadOf = new Map(loads.map(day => [day.facilityId + day.slotDate, day.load]));
  const waitingOf = new Map(waiting.map(day => [day.facilityId + day.preferredDate, day.count]));
  const dates = bookableDays(now.today);
  return centres.map(centre => ({
    facilityId: centre.id,
    days: dates.map(date => ({
      date,
      open: centre.isListed && isOpenOn(centre, date, now),
      capacity: centre.dailyCapacity,
      load: loadOf.get(centre.id + date) ?? 0,
      waiting: waitingOf.get(centre.id + date) ?? 0,
    })),
  }));
}

export async function readCentreDays(
  store: Store,
  viewer: Actor | null,
  id: string,
): Promise<CentreDay[]> {
  const centre = await findVisibleFacility(store, viewer, id);
  if (centre.type !== 'test') throw new HttpError('not_found');
  return found((await weeksOf(store, [centre]))[0]).days;
}

/** By name. Its staff may ask to see the deactivated centres too. */
export async function readDistrictWeek(
  store: Store,
  {staff, districtId}: ListView & {districtId: string},
): Promise<CentreWeek[]> {
  if (staff) await districtInScope(store.db, staff, {districtId});
  const centres = await listCentres(store.db, {districtId});
  return weeksOf(store, byName(centres.filter(({isListed}) => isListed || staff)));
}
