import {
  actorRolesOf,
  centreErrors,
  decideTestAction,
  fieldError,
  lastSlotDay,
  planSlots,
  refuseField,
  type Actor,
  type BulkResult,
  type Plan,
  type SlotRequest,
  type TestAction,
  type TestTransition,
} from '@covid-health/domain';

import {findOutdatedIds, type VersionSeen} from './outdatedTests';
import {countLoads} from '../models/centreLoads';
import {findCentres, type CentreRow} from '../models/centres';
import type {TestRow} from '../models/registrations';
import type {Store} from '../store';

/** Here a `place` is one that the planner has found. */
export interface PlannedTest {
  test: TestRow;
  action: TestAction;
  /** It is being sent to a centre that its resident must not go to yet. */
  isCentreClosed?: boolean;
}

export interface TestPlan extends Pick<BulkResult, 'days' | 'loads' | 'delayed'> {
  planned: PlannedTest[];
}

type Centres = Map<string, CentreRow>;

function checkCentre({test, action}: PlannedTest, centres: Centres): PlannedTest {
  if (action.type !== 'place' && action.type !== 'changeCentre') return {test, action};
  const centre = centres.get(action.facilityId);
  // The officers of a deactivated district still finish its open requests.
  const [error] = centreErrors(centre && {...centre, isListed: centre.active}, test.districtId);
  return {test, action: error ? refuseField(error) : action, isCentreClosed: !centre?.isListed};
}

function slotRequestOf({test, action}: PlannedTest): SlotRequest[] {
  if (action.type !== 'place') return [];
  const {id, userId, slotDate} = test;
  const held = slotDate ? {facilityId: test.facilityId, slotDate} : null;
  return [
    {id, userId, held, facilityId: action.facilityId, day: action.day, isExact: action.isExact},
  ];
}

function withPlacement(planned: PlannedTest, {placements}: Plan): PlannedTest {
  const {test, action} = planned;
  const placement = placements.get(test.id);
  if (!placement || action.type !== 'place') return planned;
  if ('slotDate' in placement) return {...planned, action: {...action, day: placement.slotDate}};
  const isFull = placement.code === 'day_full';
  return {
    test,
    action: isFull
      ? {type: 'refuse', code: 'day_full'}
      : refuseField(fieldError('slotDate', 'centre_closed')),
  };
}

function summarise(
  requests: SlotRequest[],
  plan: Plan,
  centres: Centres,
): Omit<TestPlan, 'planned'> {
  const bySlot = new Map<string, BulkResult['days'][number]>();
  let delayed = 0;
  for (const {id, facilityId, day} of requests) {
    const placement = plan.placements.get(id);
    if (!placement || 'code' in placement) continue;
    const {slotDate} = placement;
    const key = `${facilityId} ${slotDate}`;
    bySlot.set(key, {facilityId, slotDate, count: (bySlot.get(key)?.count ?? 0) + 1});
    if (slotDate > day) delayed++;
  }
  const days = [...bySlot].sort(([one], [other]) => (one < other ? -1 : 1)).map(([, day]) => day);
  const loads = days.map(({facilityId, slotDate}) => ({
    facilityId,
    slotDate,
    load: plan.loadAfter({facilityId, slotDate}),
    capacity: centres.get(facilityId)?.dailyCapacity ?? null,
  }));
  return {days, loads, delayed};
}

/** What would become of each test, which must be oldest first. It writes nothing. */
export async function planTests(
  {db, clock}: Store,
  actor: Actor,
  tests: TestRow[],
  {asked, versionSeen}: {asked: TestTransition; versionSeen: VersionSeen},
): Promise<TestPlan> {
  const now = clock.now();
  const outdatedIds = await findOutdatedIds(db, tests, versionSeen);
  const decided = tests.map((test): PlannedTest => {
    const action = decideTestAction(test, asked, actorRolesOf(actor, test), now.today);
    const isForbidden = action.type === 'refuse' && action.code === 'forbidden';
    const isOutdated = outdatedIds.has(test.id) && !isForbidden;
    return {test, action: isOutdated ? {type: 'refuse', code: 'wrong_state'} : action};
  });

  const centreIds = [
    ...new Set(decided.flatMap(({action}) => ('facilityId' in action ? [action.facilityId] : []))),
  ];
  if (centreIds.length === 0) return {planned: decided, days: [], loads: [], delayed: 0};
  const centres = await findCentres(db, centreIds);
  const checked = decided.map(each => checkCentre(each, centres));
  const requests = checked.flatMap(slotRequestOf);
  const loads = await countLoads(db, centreIds, [now.today, lastSlotDay(now.today)]);
  const plan = planSlots({requests, calendars: centres, loads, now, overbook: asked.overbook});
  return {
    planned: checked.map(each => withPlacement(each, plan)),
    ...summarise(requests, plan, centres),
  };
}
