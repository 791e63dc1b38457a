import {isSamePerson} from './allowance';
import type {Day} from './calendar';
import {isCentreClosedFor} from './centreChanges';
import type {Registration} from './registration';
import type {TimelineEntry} from './request';
import {isOverdue, waitingStatuses} from './scheduling';

export type TestWarning = 'centreClosed' | 'missed';

/** Why a waiting resident should not simply go to the centre. */
export function testWarningOf(test: Registration, today: Day): TestWarning | null {
  if (!waitingStatuses.includes(test.status)) return null;
  if (isCentreClosedFor(test, test.facility, today)) return 'centreClosed';
  return test.status === 'scheduled' && isOverdue(test, today) ? 'missed' : null;
}

/** Today's scheduled test or the next one, and failing those the one missed last. */
export function nextTestOf(tests: readonly Registration[], today: Day): Registration | undefined {
  const byDay = tests
    .filter(({status}) => status === 'scheduled')
    .sort((one, other) => String(one.slotDate).localeCompare(String(other.slotDate)));
  return byDay.find(test => !isOverdue(test, today)) ?? byDay.at(-1);
}

/** The tests that this person has yet to take. */
export function waitingTestsOf(
  person: Parameters<typeof isSamePerson>[0],
  tests: readonly Registration[],
): Registration[] {
  return tests.filter(test => waitingStatuses.includes(test.status) && isSamePerson(test, person));
}

/** Whether staff, and not the resident, chose the test's present centre. */
export function wasSentElsewhere(timeline: readonly TimelineEntry[]): boolean {
  return timeline.filter(({centreName}) => centreName).at(-1)?.kind === 'status';
}

export interface ChangeOutcome {
  type: 'granted' | 'movedOtherwise' | 'cancelledAsAsked' | 'cancelled' | 'answered';
  note: string | null;
}

type Entry = Pick<TimelineEntry, 'kind'> & Partial<Pick<TimelineEntry, 'from' | 'to' | 'slotDate'>>;

/** The latest request for a change, and all since that could settle it. An undone sampling cannot. */
function fromChangeRequestOn<Each extends Entry>(timeline: readonly Each[]): Each[] {
  const index = timeline.map(({kind}) => kind).lastIndexOf('change_request');
  const entries = index < 0 ? [] : timeline.slice(index);
  const undos = entries.map(({from, to}) => from === 'sampled' && to === 'scheduled');
  return entries.filter(
    ({kind, to}, at) =>
      kind !== 'correction' && !undos[at] && !(to === 'sampled' && undos.includes(true, at)),
  );
}

export function openChangeRequestOf(timeline: readonly Entry[]): Registration['changeRequest'] {
  const [asked, answer] = fromChangeRequestOn(timeline);
  return asked && !answer ? {preferredDate: asked.slotDate ?? null} : null;
}

/** How staff settled the latest request for a change, until the test moves on from there. */
export function changeOutcomeOf(timeline: readonly TimelineEntry[]): ChangeOutcome | null {
  const [asked, answer, ...later] = fromChangeRequestOn(timeline);
  if (!asked || !answer || later.some(({kind}) => kind === 'status')) return null;
  const {kind, to, slotDate, note} = answer;
  if (kind === 'reply') return {type: 'answered', note};
  if (to === 'cancelled') return {type: asked.slotDate ? 'cancelled' : 'cancelledAsAsked', note};
  if (to !== 'scheduled') return null;
  return {type: slotDate === asked.slotDate ? 'granted' : 'movedOtherwise', note};
}
