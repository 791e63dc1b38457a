import type {Day} from './calendar';
import {readingKey} from './names';
import {waitingStatuses} from './scheduling';
import {shortestEnding} from './search';
import type {Status} from './transitions';

/** Where and when a sample is being taken. An officer at a desk has no centre. */
export interface Gate {
  facilityId?: string;
  today: Day;
}

interface Booking {
  status: Status;
  facilityId: string;
  slotDate: Day | null;
}

export function isBookedAt(test: Booking, {facilityId = test.facilityId, today}: Gate): boolean {
  return test.facilityId === facilityId && test.slotDate === today;
}

/** Such a test is marked sampled in one tap. For any other, staff are asked first. */
export function isDueAt(test: Booking, gate: Gate): boolean {
  return test.status === 'scheduled' && isBookedAt(test, gate);
}

/** A test must be scheduled before it is sampled, and its sample counts at its own centre. */
export function needsPlaceAt(test: Booking, {facilityId = test.facilityId}: Gate): boolean {
  return test.status === 'submitted' || test.facilityId !== facilityId;
}

/** The digits of a search that is a number, in whatever script or grouping. */
function digitsIn(typed: string): string | undefined {
  return /^\d+$/.exec(readingKey(typed))?.[0];
}

export function isTooFewDigits(typed: string): boolean {
  return (digitsIn(typed)?.length ?? shortestEnding) < shortestEnding;
}

export function refEnding(ref: string, length = shortestEnding): string {
  return ref.replace(/\D/g, '').slice(-length);
}

type Match = Booking & {ref: string; mobile: string; createdAt: string};

/** Digits are usually read from a reference, so a mobile that ends in them may be a stranger's. */
export function matchesOnlyMobile({ref, mobile}: Match, typed: string): boolean {
  const digits = digitsIn(typed);
  return !!digits && mobile.endsWith(digits) && refEnding(ref, digits.length) !== digits;
}

/** Due here, then done here today, then waiting for another day or centre, then the rest, newest first. */
export function inGateOrder<Test extends Match>(tests: Test[], gate: Gate, typed: string): Test[] {
  const groupOf = (test: Test): number => {
    if (isBookedAt(test, gate)) return isDueAt(test, gate) ? 0 : 1;
    return waitingStatuses.includes(test.status) ? 2 : 3;
  };
  const rankOf = (test: Test): number =>
    groupOf(test) * 4 +
    Number(matchesOnlyMobile(test, typed)) * 2 +
    Number(test.facilityId !== gate.facilityId);
  return [...tests].sort(
    (one, other) =>
      rankOf(one) - rankOf(other) || Date.parse(other.createdAt) - Date.parse(one.createdAt),
  );
}
