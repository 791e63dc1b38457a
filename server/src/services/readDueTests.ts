import {lastBookableDay, type Actor, type Day, type DueCount} from '@covid-health/domain';

import {districtInScope, type Place} from './permissions';
import {countScheduledTests, listScheduledTests} from '../models/registrations';
import type {RequestWithMobile} from '../models/requests';
import type {Store} from '../store';

export type DueTest = RequestWithMobile<'test'>;

export async function countDueTests(
  {db, clock}: Store,
  actor: Actor,
  place: Place,
): Promise<DueCount[]> {
  const {today} = clock.now();
  const districtId = await districtInScope(db, actor, place);
  return countScheduledTests(db, {...place, districtId}, [today, lastBookableDay(today)]);
}

export async function listDueTests(
  {db}: Store,
  actor: Actor,
  {facilityId, slotDate}: {facilityId: string; slotDate: Day},
): Promise<DueTest[]> {
  await districtInScope(db, actor, {facilityId});
  return listScheduledTests(db, facilityId, slotDate);
}
