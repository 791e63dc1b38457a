import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {addDays, allowanceOf, checkRegistration, tallyAfter, type Status} from '../src';

interface Booked {
  personName: string;
  age: number;
  preferredDate: string;
  createdOn: string;
  status: Status<'test'>;
}

const isWaiting = ({status}: Booked) => status !== 'cancelled' && status !== 'closed';

const step = fc.record({
  action: fc.constantFrom(
    'book',
    'book',
    'book',
    'book',
    'book',
    'cancelled',
    'closed',
    'sampled',
    'midnight',
  ),
  choice: fc.nat(50),
});

test('a booking is refused exactly when it repeats one, or would pass a limit', () => {
  const seen = new Set<string | undefined>();
  holds(
    fc.property(fc.array(step, {minLength: 60, maxLength: 90}), steps => {
      const booked: Booked[] = [];
      let today = '2021-05-10';
      for (const {action, choice} of steps) {
        if (action === 'midnight') today = addDays(today, 1);
        else if (action !== 'book')
          Object.assign(booked.filter(isWaiting)[choice % 12] ?? {}, {status: action});
        else {
          const booking = {
            personName: choice % 2 ? 'Anu' : ' anu',
            age: choice % 5,
            preferredDate: today,
          };
          const standing = booked.filter(({status}) => status !== 'cancelled');
          const open = booked.filter(isWaiting);
          const openToday = open.filter(({createdOn}) => createdOn === today);
          const reasons = {
            duplicate: standing.some(
              ({age, preferredDate}) => age === booking.age && preferredDate === today,
            ),
            open_limit: open.length === 10,
            daily_limit: openToday.length === 3,
          };
          const code = checkRegistration(booking, booked, today)?.code;
          expect(code).toBe(Object.entries(reasons).find(([, applies]) => applies)?.[0]);
          expect(allowanceOf(booked, today)).toEqual({
            today,
            leftToday: 3 - openToday.length,
            leftOpen: 10 - open.length,
          });
          seen.add(code);
          if (!code) booked.push({...booking, createdOn: today, status: 'submitted'});
        }
      }
    }),
  );
  expect(seen.size).toBe(4);
});

test("a citizen's daily caps are separate, start again each day, and do not hold staff", () => {
  const tally = {day: '2021-05-10', requests: 30, replies: 99};
  const citizen = {role: 'citizen', tally} as const;
  expect(tallyAfter('requests', citizen, tally.day)).toBeNull();
  expect(tallyAfter('replies', citizen, tally.day)).toEqual({...tally, replies: 100});
  expect(tallyAfter('requests', citizen, '2021-05-11')).toEqual({
    day: '2021-05-11',
    requests: 1,
    replies: 0,
  });
  expect(tallyAfter('requests', {role: 'officer', tally}, tally.day)?.requests).toBe(31);
});
