import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {
  isOverdue,
  actorRolesOf,
  nextStatuses,
  planTestTransition,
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

test('whatever is asked, a test never goes back, and gets a day only from staff, from today on, at an open centre', () => {
  const today = '2021-05-10';
  const ask = fc.record({
    status: fc.constantFrom(null, 'scheduled', ...statuses.test),
    slotDate: fc.constantFrom(null, '2021-05-09', today, '2021-05-11'),
    actorRole: fc.constantFrom<ActorRole>('owner', 'staff', 'staff'),
    centreActive: fc.boolean(),
  });
  holds(
    fc.property(fc.array(ask, {minLength: 20}), asks => {
      let current: Parameters<typeof isOverdue>[0] = {
        status: 'submitted',
        preferredDate: today,
        slotDate: null,
      };
      for (const {actorRole, centreActive, ...change} of asks) {
        const plan = planTestTransition({...current, centreActive}, change, [actorRole], today);
        if (plan.outcome === 'refused' || plan.outcome === 'unchanged') continue;
        const steps = statuses.test.indexOf(plan.status) - statuses.test.indexOf(current.status);
        if (plan.status === 'cancelled')
          expect(['submitted', 'scheduled']).toContain(current.status);
        else expect(steps).toBe(plan.outcome === 'moved' ? 0 : 1);
        if (plan.slotDate !== current.slotDate) {
          expect([actorRole, centreActive, (plan.slotDate ?? '') >= today]).toEqual([
            'staff',
            true,
            true,
          ]);
        }
        current = {...current, status: plan.status, slotDate: plan.slotDate};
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
