import * as z from 'zod';

import type {Day} from './calendar';
import {readingKey} from './names';
import {isOpen, type Status} from './transitions';

export const dailyLimit = 3;
export const openLimit = 10;

export const allowanceSchema = z.object({
  today: z.string(),
  leftToday: z.number(),
  leftOpen: z.number(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

interface Counted {
  status: Status<'test'>;
  createdOn: Day;
}

interface Person {
  personName: string;
  age: number;
}

interface Booking extends Person {
  preferredDate: Day;
}

/** A cancelled registration frees its place. */
export function allowanceOf(registrations: readonly Counted[], today: Day): Allowance {
  const open = registrations.filter(({status}) => isOpen('test', status));
  const openToday = open.filter(({createdOn}) => createdOn === today);
  return {
    today,
    leftToday: Math.max(0, dailyLimit - openToday.length),
    leftOpen: Math.max(0, openLimit - open.length),
  };
}

/** The open limit comes first, because with both reached "try tomorrow" would be false. */
export function limitReached(allowance: Allowance): 'open_limit' | 'daily_limit' | null {
  if (allowance.leftOpen === 0) return 'open_limit';
  return allowance.leftToday === 0 ? 'daily_limit' : null;
}

/** Equal for two entries that name the same person. The age may be as typed in a form. */
export function personKey(name: string, age: number | string | null): string {
  return `${readingKey(name)}:${age}`;
}

export function isSamePerson(one: Person, other: Person): boolean {
  return personKey(one.personName, one.age) === personKey(other.personName, other.age);
}

export type RegistrationError<Earlier> =
  {code: 'duplicate'; earlier: Earlier} | {code: 'open_limit' | 'daily_limit'};

type Booked = Booking & Pick<Counted, 'status'> & {slotDate?: Day | null};

/** `earlier` are the same account's registrations: two accounts never collide. */
export function findDuplicate<Earlier extends Booked>(
  booking: Booking,
  earlier: readonly Earlier[],
): Earlier | undefined {
  const isOnThatDay = ({status, preferredDate, slotDate}: Earlier): boolean =>
    preferredDate === booking.preferredDate ||
    (status === 'scheduled' && slotDate === booking.preferredDate);
  return earlier.find(
    other => other.status !== 'cancelled' && isOnThatDay(other) && isSamePerson(other, booking),
  );
}

export function checkRegistration<Earlier extends Counted & Booked>(
  booking: Booking,
  earlier: readonly Earlier[],
  today: Day,
): RegistrationError<Earlier> | null {
  const twin = findDuplicate(booking, earlier);
  if (twin) return {code: 'duplicate', earlier: twin};
  const limit = limitReached(allowanceOf(earlier, today));
  return limit && {code: limit};
}
