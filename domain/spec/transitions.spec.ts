import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {
  isOverdue,
  actorRolesOf,
  nextStatuses,
  decideTestAction,
  type TestState,
  checkTransition,
  requestKinds,
  statuses,
  type ActorRole,
} from '../src';

function transitionsBy(actorRole: ActorRole) {
  return requestKinds.flatMap(kind =>
    statuses[kind].flatMap(from =>
      nextStatuses(kind, from, [actorRole]).map(to => `${kind}: ${from} → ${to}`),
    ),
  );
}

test('owners only cancel and reopen, and the clock only completes and closes', () => {
  expect(transitionsBy('owner')).toEqual([
    'test: submitted → cancelled',
    'ticket: resolved → open',
  ]);
  expect(transitionsBy('clock')).toEqual([
    'declaration: accepted → completed',
    'ticket: resolved → closed',
  ]);
});

test('a refusal tells someone too late from someone with no right', () => {
  expect(checkTransition('test', 'scheduled', 'cancelled', ['owner'])).toBe('wrong_state');
  expect(checkTransition('test', 'submitted', 'scheduled', ['owner'])).toBe('forbidden');
  expect(checkTransition('test', 'submitted', 'cancelled', [])).toBe('forbidden');
  expect(checkTransition('test', 'sampled', 'cancelled', ['staff'])).toBe('wrong_state');
  expect(checkTransition('test', 'scheduled', 'cancelled', ['owner', 'staff'])).toBeNull();
});

test('staff are the administrator and the officers of that district', () => {
  const request = {userId: 'owner', districtId: 'here'};
  expect(actorRolesOf({id: 'a', role: 'admin', officerDistrictId: null}, request)).toEqual([
    'staff',
  ]);
  expect(actorRolesOf({id: 'owner', role: 'officer', officerDistrictId: 'here'}, request)).toEqual([
    'owner',
    'staff',
  ]);
  expect(actorRolesOf({id: 'o', role: 'officer', officerDistrictId: 'there'}, request)).toEqual([]);
  expect(actorRolesOf({id: 'c', role: 'citizen', officerDistrictId: 'here'}, request)).toEqual([]);
});

test('whatever is asked, a test never goes back, and gets a day or a centre only from staff, from today on', () => {
  const today = '2021-05-10';
  const anyDay = fc.constantFrom(null, '2021-05-09', today, '2021-05-11', '2072-01-20');
  const ask = fc.record({
    status: fc.constantFrom(null, 'scheduled', ...statuses.test),
    slotDate: anyDay,
    facilityId: fc.constantFrom(null, 'here', 'there'),
    replan: fc.boolean(),
    actorRole: fc.constantFrom<ActorRole>('owner', 'staff', 'staff'),
    wanted: fc.option(fc.record({preferredDate: anyDay})),
  });
  holds(
    fc.property(fc.array(ask, {minLength: 20}), asks => {
      const test: TestState = {
        status: 'submitted',
        preferredDate: today,
        slotDate: null,
        facilityId: 'here',
        changeRequest: null,
      };
      for (const {actorRole, wanted, ...asked} of asks) {
        test.changeRequest = test.status === 'scheduled' ? wanted : null;
        const action = decideTestAction(test, asked, [actorRole], today);
        if (action.type === 'refuse' || action.type === 'keep') continue;
        if (action.type === 'setStatus') {
          const steps = statuses.test.indexOf(action.status) - statuses.test.indexOf(test.status);
          if (action.status === 'cancelled')
            expect(['submitted', 'scheduled']).toContain(test.status);
          else expect(steps).toBe(1);
          test.status = action.status;
          continue;
        }
        expect(actorRole).toBe('staff');
        expect(['submitted', 'scheduled']).toContain(test.status);
        test.facilityId = action.facilityId;
        if (action.type === 'changeCentre') continue;
        expect([today, '2021-05-11']).toContain(action.day);
        Object.assign(test, {status: 'scheduled', slotDate: action.day});
      }
    }),
  );
});

test('a test is overdue once the day that it is waiting for has passed', () => {
  const overdueOn = (today: string) =>
    statuses.test.filter(status =>
      isOverdue({status, preferredDate: '2021-05-10', slotDate: '2021-05-11'}, today),
    );
  expect(['2021-05-10', '2021-05-11', '2021-05-12'].map(overdueOn)).toEqual([
    [],
    ['submitted'],
    ['submitted', 'scheduled'],
  ]);
});
