import {expect, test} from 'vitest';

import {applyAllTimedTransitions} from '../../src/services/applyTimedTransitions';
import {setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, times} from '../support/client';
import {tomorrow, setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const declare = (overrides = {}) =>
  here.citizen.post('/declarations', here.formOf('declaration', overrides));

test("a 65-year-old's ends 14 days after the result, and is marked for review in the queue", async () => {
  await declare({positiveDate: '2021-05-07', age: 65});
  await declare({age: 59});
  await declare({age: 20, comorbidities: ['diabetes']});
  const queue = await here.officer.items('/declarations');
  expect(queue[0].endDate).toBe('2021-05-21');
  expect(pluck(queue, 'needsReview')).toEqual([true, false, true]);
});

test("the period is the district's at the time of submission", async () => {
  const {path} = await here.submit('declaration');
  await here.admin.change(`/districts/${here.district.id}`, {isolationDays: 7});
  expect((await declare()).body.endDate).toBe('2021-05-17');
  expect((await here.citizen.read(path)).endDate).toBe('2021-05-24');
});

test('the result must be from the last ten days, with consent, in an active district', async () => {
  expect(await outcomeOf(declare({positiveDate: '2021-04-30'}))).toBe(201);
  expect(await fieldErrorsIn(declare({positiveDate: '2021-04-29'}))).toEqual({
    positiveDate: 'positive_too_old',
  });
  await here.admin.change(`/districts/${here.district.id}`, {active: false});
  expect(await fieldErrorsIn(declare({positiveDate: tomorrow, consent: false}))).toEqual({
    positiveDate: 'day_future',
    consent: 'consent_needed',
    districtId: 'district_unavailable',
  });
});

test('only staff accept or refer, referred is final, and only the clock completes', async () => {
  const referred = await here.submit('declaration');
  expect(await outcomeOf(here.citizen.patch(referred.path, {status: 'accepted'}))).toBe(
    'forbidden',
  );
  await here.move(referred, 'referred');
  expect(await outcomeOf(here.officer.patch(referred.path, {status: 'accepted'}))).toBe(
    'wrong_state',
  );
  const accepted = await here.move(await here.submit('declaration'), 'accepted');
  expect(await outcomeOf(here.officer.patch(accepted.path, {status: 'completed'}))).toBe(
    'wrong_state',
  );
});

test('an accepted one completes at the midnight after its end date, once, with no author', async () => {
  const {path} = await here.move(await here.submit('declaration'), 'accepted');
  await here.submit('declaration');
  server.setTime('2021-05-24T23:59:59');
  expect((await here.citizen.read(path)).status).toBe('accepted');
  const {cursor} = await here.citizen.read('/requests/mine');

  server.setTime('2021-05-26T09:00');
  await Promise.all(times(3, () => applyAllTimedTransitions(server.context.store)));
  const {declarations, pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
  expect(pluck(declarations, 'status')).toEqual(['submitted', 'completed']);
  expect(pushes).toMatchObject([{entityType: 'declaration', to: 'completed'}]);
  expect((await here.citizen.read(path)).timeline.slice(2)).toMatchObject([
    {to: 'completed', byRole: null, at: '2021-05-24T18:30:00.000Z'},
  ]);
});
