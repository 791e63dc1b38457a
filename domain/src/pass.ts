import type {Day} from './calendar';
import {isCentreClosedFor} from './centreChanges';
import type {Registration} from './registration';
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
