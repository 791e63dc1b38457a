import {dayMs} from '@covid-health/domain';
import {expect, test} from 'vitest';

import {copyRequest} from '../factories/copies';
import {setUpDistrict, tests} from '../factories/state';
import {pluck, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);

test('it holds every open test and the newest 100, and the rest are paged', async () => {
  const open = await here.submit('test');
  const cancelled = await here.move(await here.submit('test'), 'cancelled');
  await copyRequest(server, 'test_registrations', cancelled.id, 249);
  await server.advance(dayMs);

  const mine = await here.citizen.read('/requests/mine');
  expect(mine.tests).toHaveLength(101);
  expect(mine.tests.at(-1).id).toBe(open.id);
  expect(mine.allowance.leftOpen).toBe(9);
  expect(mine.older).toEqual({test: expect.any(String), declaration: null, ticket: null});

  const older = (cursor: string) =>
    here.citizen.read(`/requests/mine/older?kind=test&cursor=${cursor}`);
  const second = await older(mine.older.test);
  const third = await older(second.next);
  expect([second.items.length, third.items.length, third.next]).toEqual([100, 50, null]);
  expect(third.items.at(-1)).toEqual({...mine.tests[0], id: cancelled.id, ref: cancelled.ref});
  expect(new Set(pluck([...mine.tests, ...second.items, ...third.items], 'id')).size).toBe(251);
});

test(
  'an account with a long history, refreshing in a rush, fails nobody else',
  {timeout: 90_000},
  async () => {
    const {id} = await here.submit('ticket', {text: 'क'.repeat(1000)});
    await copyRequest(server, 'tickets', id, 900);
    const other = await here.aCitizen();
    const rush = times(240, () =>
      here.citizen.get('/requests/mine', {'accept-encoding': 'identity'}),
    );
    expect(await tallyOf(times(60, () => other.get('/requests/mine')))).toEqual({200: 60});
    expect(Math.max(...(await Promise.all(rush)).map(({bytes}) => bytes.length))).toBeLessThan(
      400_000,
    );
  },
);

test.each([{addressText: '2 New Road'}, {hours: '8 to 2'}, {phone: '108'}, {active: false}])(
  "a centre's %j reaches a waiting resident's held poll",
  async change => {
    await here.move(await here.submit('test'), 'scheduled');
    const {answer} = await server.holdPoll(here.citizen);
    await here.officer.change(`/facilities/${here.centre.id}`, change);
    expect((await answer).body.tests).toMatchObject([{facility: change}]);
  },
);

test('it disturbs nobody who is not waiting, nor anyone when nothing changed', async () => {
  const waiting = await here.aCitizen();
  await here.submit('test', {}, waiting);
  await here.move(await here.submit('test'), 'scheduled', 'sampled');
  for (const [resident, change] of [
    [here.citizen, {hours: '8 to 2'}],
    [waiting, {hours: '8 to 2'}],
  ] as const) {
    const {cursor} = await resident.read('/requests/mine');
    await here.officer.change(`/facilities/${here.centre.id}`, change);
    expect((await resident.get(`/requests/mine?since=${cursor}`)).status).toBe(204);
  }
});

test("a push says whether it was the resident's own doing", async () => {
  const [own, other] = [await here.submit('test'), await here.submit('test')];
  const {cursor} = await here.citizen.read('/requests/mine');
  await here.citizen.change(own.path, {status: 'cancelled'});
  await here.officer.change(tests, {ids: [other.id], status: 'cancelled'});
  const {pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
  expect(pluck(pushes, 'byOwner')).toEqual([true, false]);
});
