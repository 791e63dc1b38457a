import type {Day} from './calendar';
import {fieldError, type FieldError} from './fieldErrors';
import {dayErrors} from './forms';
import {
  defaultSlot,
  isMovable,
  slotDayRules,
  waitingStatuses,
  type BulkResult,
  type Scheduled,
  type TestTransition,
} from './scheduling';
import {
  checkTransition,
  type ActorRole,
  type Status,
  type TransitionErrorCode,
} from './transitions';

export interface TestState extends Scheduled {
  facilityId: string;
  changeRequest: {preferredDate: Day | null} | null;
}

/** What one test needs done. A `place` has yet to be found by the planner. */
export type TestAction =
  | {type: 'refuse'; code: TransitionErrorCode | 'invalid' | 'day_full'; error?: FieldError}
  | {type: 'setStatus'; status: Status<'test'>}
  | {type: 'changeCentre'; facilityId: string}
  | {type: 'place'; facilityId: string; day: Day; isExact: boolean}
  | {type: 'keep'};

export function refuseField(error: FieldError): TestAction & {type: 'refuse'} {
  return {type: 'refuse', code: 'invalid', error};
}

const wrongState: TestAction = {type: 'refuse', code: 'wrong_state'};

function onExactly(facilityId: string, day: Day, test: TestState, today: Day): TestAction {
  const [error] = dayErrors(slotDayRules, {slotDate: day}, today);
  if (error) return refuseField(error);
  const isThere = facilityId === test.facilityId && day === test.slotDate;
  return isThere ? {type: 'keep'} : {type: 'place', facilityId, day, isExact: true};
}

function answer(test: TestState, decision: 'grant' | 'decline', today: Day): TestAction {
  if (!test.changeRequest) return wrongState;
  if (decision === 'decline') return {type: 'keep'};
  const {preferredDate} = test.changeRequest;
  return preferredDate
    ? onExactly(test.facilityId, preferredDate, test, today)
    : {type: 'setStatus', status: 'cancelled'};
}

/** A day or a centre with no status moves a test, and leaves its status as it is. */
export function decideTestAction(
  test: TestState,
  asked: TestTransition,
  actorRoles: readonly ActorRole[],
  today: Day,
): TestAction {
  const status = asked.replan ? null : asked.status;
  const code = status ? checkTransition('test', test.status, status, actorRoles) : null;
  if (code) return {type: 'refuse', code};
  const facilityId = asked.facilityId ?? test.facilityId;
  const isSameCentre = facilityId === test.facilityId;
  if (status && status !== 'scheduled') {
    return isSameCentre
      ? {type: 'setStatus', status}
      : refuseField(fieldError('facilityId', 'not_together'));
  }
  if (!actorRoles.includes('staff')) return {type: 'refuse', code: 'forbidden'};
  if (!waitingStatuses.includes(test.status)) return wrongState;
  if (asked.changeRequest) return answer(test, asked.changeRequest, today);

  if (!status && !isMovable(test.status)) {
    if (asked.slotDate || asked.replan) return wrongState;
    return isSameCentre ? {type: 'keep'} : {type: 'changeCentre', facilityId};
  }
  if (asked.slotDate) return onExactly(facilityId, asked.slotDate, test, today);
  if (status && asked.needsDay) return refuseField(fieldError('slotDate', 'choose'));
  if (asked.replan && test.changeRequest) {
    const {preferredDate} = test.changeRequest;
    return preferredDate ? onExactly(facilityId, preferredDate, test, today) : wrongState;
  }
  if (!status && !asked.replan && isSameCentre) return {type: 'keep'};
  return {type: 'place', facilityId, day: defaultSlot(test, today), isExact: false};
}

export type ActionTally = Pick<BulkResult, 'otherDay' | 'kept' | 'withoutDay' | 'cancelled'>;

/** What actions come to, once the planner has given each `place` its day. */
export function tallyActions(decided: {test: TestState; action: TestAction}[]): ActionTally {
  const tally = {otherDay: 0, kept: 0, withoutDay: 0, cancelled: 0};
  for (const {test, action} of decided) {
    if (action.type === 'keep') tally.kept++;
    if (action.type === 'changeCentre') tally.withoutDay++;
    if (action.type === 'setStatus' && action.status === 'cancelled') tally.cancelled++;
    if (action.type !== 'place') continue;
    const wanted = test.changeRequest?.preferredDate ?? test.slotDate ?? test.preferredDate;
    if (action.facilityId === test.facilityId && action.day === test.slotDate) tally.kept++;
    else if (action.day !== wanted) tally.otherDay++;
  }
  return tally;
}

export interface CentreState {
  districtId: string;
  type: string;
  /** Both it and its district are active. */
  isListed: boolean;
}

/** Why a test cannot be sent to a centre. With a `districtId`, the centre must be in it. */
export function centreErrors(centre: CentreState | undefined, districtId?: string): FieldError[] {
  if (!centre?.isListed || centre.type !== 'test')
    return [fieldError('facilityId', 'centre_unavailable')];
  return districtId && centre.districtId !== districtId
    ? [fieldError('facilityId', 'centre_elsewhere')]
    : [];
}
