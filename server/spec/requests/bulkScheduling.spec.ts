import {dayMs} from '@covid-health/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {pushes as pushTable} from '../../src/db/schema/history';
import {copyRequest} from '../factories/copies';
import {aDistrict, setUpDistrict, tests} from '../factories/state';
import {fieldErrorsIn, pluck, times} from '../support/client';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const schedule = {status: 'scheduled', slotDate: tomorrow};

describe('many at once', () => {
  test('each gets its preferred day, or today if that has passed, and its own push', async () => {
    const made = [
      await here.submit('test'),
      await here.submit('test', {preferredDate: '2021-05-14'}),
    ];
    await server.advance(dayMs, here.officer);
    const {cursor} = await here.citizen.read('/requests/mine');
    const ids = pluck(made, 'id');
    expect(
      await here.officer.change(tests, {ids: [...ids, ...ids], status: 'scheduled'}),
    ).toMatchObject({
      changed: ids,
      refused: [],
    });
    const {pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
    expect(pluck(pushes, 'slotDate')).toEqual([tomorrow, '2021-05-14']);
  });

  test('each refused one gets its reason, and the rest go through', async () => {
    const [fine, stale] = [await here.submit('test'), await here.submit('test')];
    const cancelled = await here.move(await here.submit('test'), 'cancelled');
    const foreign = await (await aDistrict(here.admin)).submit('test');
    const ids = [...pluck([fine, stale, cancelled, foreign], 'id'), randomUUID()];
    const ifVersions = {[fine.id]: 1, [stale.id]: 7, [foreign.id]: 7};
    const {changed, refused} = await here.officer.change(tests, {ids, ifVersions, ...schedule});
    expect(changed).toEqual([fine.id]);
    expect(pluck(refused, 'id')).toEqual(ids.slice(1));
    expect(pluck(refused, 'code')).toEqual([
      'wrong_state',
      'wrong_state',
      'forbidden',
      'not_found',
    ]);
  });

  test('overlapping runs in opposite orders change each test once', async () => {
    const citizens = await Promise.all(times(6, here.aCitizen));
    const ids = pluck(await Promise.all(citizens.map(by => here.submit('test', {}, by))), 'id');
    const runs = [ids, ids.toReversed(), ids].map(some =>
      here.officer.change(tests, {ids: some, ...schedule}),
    );
    expect(
      pluck(await Promise.all(runs), 'changed')
        .flat()
        .sort(),
    ).toEqual(ids.sort());
  });

  test('more than one statement takes are all saved, each with its own push', async () => {
    const {id} = await here.submit('test');
    await copyRequest(server, 'test_registrations', id, 2000);
    const {versions} = await here.officer.read(`${tests}/selection`);
    await here.officer.change(tests, {ifVersions: versions, status: 'scheduled'});
    expect(await here.officer.read('/dashboard/tests')).toMatchObject({
      toSchedule: 0,
      untold: 2001,
    });
    expect(await server.context.store.db.$count(pushTable)).toBe(2001);
  });

  test('more than 10,000, or a day that has passed, is refused whole', async () => {
    const ids = times(10_001, () => randomUUID());
    expect(await fieldErrorsIn(here.officer.patch(tests, {ids, ...schedule}))).toEqual({
      ids: 'too_many',
    });
    const past = {ids: ids.slice(1), slotDate: '2021-05-09'};
    expect(await fieldErrorsIn(here.officer.patch(tests, past))).toEqual({slotDate: 'day_past'});
  });
});

describe('who is due', () => {
  test('is counted by centre and day, for the next eight days', async () => {
    for (const slotDate of [today, today, '2021-05-17', '2021-05-18']) {
      const {path} = await here.submit('test', {}, await here.aCitizen());
      await here.officer.change(path, {status: 'scheduled', slotDate});
    }
    const there = await aDistrict(here.admin);
    await there.move(await there.submit('test'), 'scheduled');
    expect(await here.officer.items(`${tests}/due`)).toEqual([
      {facilityId: here.centre.id, day: today, count: 2},
      {facilityId: here.centre.id, day: '2021-05-17', count: 1},
    ]);
  });

  test('downloads as a list that Excel shows as readable text', async () => {
    for (const personName of ['किरण देवी', '-Ravi', '=SUM(A1), "x"', '@Om', 'Anu;=A1']) {
      await here.move(await here.submit('test', {personName}, await here.aCitizen()), 'scheduled');
    }
    await here.move(
      await here.submit('test', {personName: 'Not due', preferredDate: tomorrow}),
      'scheduled',
    );
    const list = await here.officer.get(
      `${tests}/day-list.csv?facilityId=${here.centre.id}&slotDate=${today}`,
    );
    expect(list.headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect([...list.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const names = [...list.body.matchAll(/^T[\d-]+,(.+),\d+,female,\d{5} \d{5},/gm)].map(
      row => row[1],
    );
    expect(names).toEqual(['"Anu;=A1"', "'@Om", "'-Ravi", `"'=SUM(A1), ""x"""`, 'किरण देवी']);
  });
});
