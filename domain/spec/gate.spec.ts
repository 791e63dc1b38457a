import {expect, test} from 'vitest';

import {inGateOrder, isTooFewDigits} from '../src';

test.each([
  ['306', true],
  ['३-०६', true],
  ['3-067', false],
  ['۳۰۶۷', false],
  ['Om', false],
])('%s has too few digits to search by: %s', (typed, expected) => {
  expect(isTooFewDigits(typed)).toBe(expected);
});

test("a reference's ending goes before a mobile's, and today's tests here before all others", () => {
  const gate = {facilityId: 'here', today: '2021-05-10'};
  const due = {
    status: 'scheduled' as const,
    facilityId: 'here',
    slotDate: gate.today,
    ref: 'T-482-913-067',
    mobile: '',
    createdAt: '2021-05-09T10:00:00.000Z',
  };
  const ordered = [
    due,
    {...due, ref: 'T-000-000-001', mobile: '9000003067'},
    {...due, status: 'sampled' as const},
    {...due, status: 'submitted' as const, slotDate: null},
    {...due, facilityId: 'elsewhere'},
    {...due, status: 'closed' as const, slotDate: '2021-05-09'},
    {...due, status: 'closed' as const, slotDate: '2021-04-02', createdAt: '2021-04-01T10:00Z'},
  ];
  expect(inGateOrder([...ordered].reverse(), gate, '३०६७')).toEqual(ordered);
});
