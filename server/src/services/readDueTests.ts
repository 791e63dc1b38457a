import {lastBookableDay, type Actor, type Day, type DueCount} from '@covid-health/domain';

import {districtInScope, type Place} from './permissions';
import {countLoads} from '../models/centreLoads';
import {findCentre, listCentres} from '../models/centres';
import {listScheduledTests} from '../models/registrations';
import type {RequestWithMobile} from '../models/requests';
import type {Store} from '../store';

export interface DayList {
  centreName: string;
  tests: RequestWithMobile<'test'>[];
}

export async function countDueTests(
  {db, clock}: Store,
  actor: Actor,
  place: Place,
): Promise<DueCount[]> {
  const {today} = clock.now();
  const centres = await listCentres(db, {
    ...place,
    districtId: await districtInScope(db, actor, place),
  });
  const loads = await countLoads(
    db,
    centres.map(({id}) => id),
    [today, lastBookableDay(today)],
  );
  return loads.flatMap(({facilityId, slotDate: day, scheduled: count}) =>
    count > 0 ? [{facilityId, day, count}] : [],
  );
}

export async function readDayList(
  {db}: Store,
  actor: Actor,
  {facilityId, slotDate}: {facilityId: string; slotDate: Day},
): Promise<DayList> {
  await districtInScope(db, actor, {facilityId});
  const centre = await findCentre(db, facilityId);
  return {
    centreName: centre?.name ?? '',
    tests: await listScheduledTests(db, facilityId, slotDate),
  };
}
