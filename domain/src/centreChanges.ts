import type {Day} from './calendar';
import {isClosedOn} from './centreCalendar';
import type {Centre} from './facility';

export const centreChanges = ['closed', 'reopened', 'address'] as const;
export type CentreChange = (typeof centreChanges)[number];

/** Whether a waiting resident must not go: the centre is deactivated, or closed on their day. */
export function isCentreClosedFor(
  test: {slotDate: Day | null},
  centre: Centre,
  today: Day,
): boolean {
  const {slotDate} = test;
  return !centre.active || (slotDate !== null && slotDate >= today && isClosedOn(centre, slotDate));
}

/** What a waiting resident is told of an edit to their centre. Other edits only refresh the pass. */
export function centreChangeFor(
  test: {slotDate: Day | null},
  {before, after}: {before: Centre; after: Centre},
  today: Day,
): CentreChange | null {
  const isClosed = isCentreClosedFor(test, after, today);
  if (isClosed !== isCentreClosedFor(test, before, today)) return isClosed ? 'closed' : 'reopened';
  return !isClosed && before.addressText !== after.addressText ? 'address' : null;
}
