import {dayMs} from '@covid-health/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {aDistrict, tests, useDistrict} from '../factories/state';
import {faultsIn, outcomeOf, pluck, tallyOf, times} from '../support/client';
import {today, tomorrow, useServer} from '../support/testServer';

const server = useServer();
const here = useDistrict(server);
const schedule = {status: 'scheduled', slotDate: tomorrow};
const cancel = {status: 'cancelled'};

describe('one test', () => {
  test('a citizen cancels a submitted registration, and a status event exists', async () => {
    const {path} = await here.submit('test');
    await server.advance(1000);
    const {status, timeline, version} = await here.citizen.change(path, cancel);
    const entry = {kind: 'status', note: null, slotDate: null, byRole: 'citizen'};
    expect([status, version]).toEqual(['cancelled', 2]);
    expect(timeline).toEqual([
      {...entry, from: null, to: 'submitted', at: '2021-05-10T04:30:00.000Z'},
      {...entry, from: 'submitted', to: 'cancelled', at: '2021-05-10T04:30:01.000Z'},
    ]);
  });

  test('an owner who is too late gets wrong_state, and any other move is forbidden', async () => {
    const {path} = await here.move(await here.submit('test'), 'scheduled');
    expect(await outcomeOf(here.citizen.patch(path, cancel))).toBe('wrong_state');
    const others = [schedule, {status: 'sampled'}, {slotDate: tomorrow}];
    expect(await tallyOf(others.map(move => here.citizen.patch(path, move)))).toEqual({
      forbidden: 3,
    });
  });

  test('staff cancel with a reason until it is sampled, and can then only close it', async () => {
    const scheduled = await here.move(await here.submit('test'), 'scheduled');
    const {timeline} = await here.officer.change(scheduled.path, {...cancel, note: 'No kits left'});
    expect(timeline.at(-1)).toMatchObject({
      to: 'cancelled',
      note: 'No kits left',
      byRole: 'officer',
    });

    const early = await here.submit('test', {preferredDate: '2021-05-15'});
    await here.move(early, 'scheduled', 'sampled');
    expect(await outcomeOf(here.officer.patch(early.path, cancel))).toBe('wrong_state');
    expect(await here.admin.change(early.path, {status: 'closed'})).toMatchObject({
      slotDate: '2021-05-15',
    });
  });

  test('scheduling needs a day from today on, and cannot be skipped or repeated', async () => {
    const {path} = await here.submit('test');
    const on = (slotDate?: string) => here.officer.patch(path, {status: 'scheduled', slotDate});
    expect(await faultsIn(on())).toEqual({slotDate: 'choose'});
    expect(await faultsIn(on('2021-05-09'))).toEqual({slotDate: 'day_past'});
    expect(await outcomeOf(here.officer.patch(path, {status: 'sampled'}))).toBe('wrong_state');
    expect(await outcomeOf(here.officer.patch(path, {slotDate: today}))).toBe('wrong_state');
    expect([await outcomeOf(on(today)), await outcomeOf(on(tomorrow))]).toEqual([
      200,
      'wrong_state',
    ]);
  });

  test('a move to another day writes an event and a push, and one to the same day nothing', async () => {
    const {path} = await here.move(await here.submit('test'), 'scheduled');
    const {cursor} = await here.citizen.read('/requests/mine');
    const moved = await here.officer.change(path, {slotDate: tomorrow});
    expect(await here.officer.change(path, {slotDate: tomorrow})).toEqual(moved);
    expect(moved.timeline.at(-1)).toMatchObject({
      from: 'scheduled',
      to: 'scheduled',
      slotDate: tomorrow,
    });
    const {pushes} = await here.citizen.read(`/requests/mine?since=${cursor}`);
    expect(pushes).toMatchObject([{kind: 'moved', slotDate: tomorrow}]);
  });

  test('of a cancel racing two schedules, one wins, with one event and one push', async () => {
    const {path} = await here.submit('test');
    const {cursor} = await here.citizen.read('/requests/mine');
    const race = [
      here.officer.patch(path, schedule),
      here.citizen.patch(path, cancel),
      here.admin.patch(path, schedule),
    ];
    expect(await tallyOf(race)).toEqual({200: 1, wrong_state: 2});
    expect((await here.citizen.read(path)).timeline).toHaveLength(2);
    expect((await here.citizen.read(`/requests/mine?since=${cursor}`)).pushes).toHaveLength(1);
  });

  test("a stale screen does not overwrite a colleague's move", async () => {
    const {path, version} = await here.submit('test');
    await here.admin.change(path, {...schedule, ifVersion: version});
    expect(await outcomeOf(here.officer.patch(path, {...cancel, ifVersion: version}))).toBe(
      'wrong_state',
    );
  });

  test('deactivating a centre cancels nothing, keeps its address, and stops scheduling there', async () => {
    const [waiting, due] = [
      await here.submit('test'),
      await here.move(await here.submit('test'), 'scheduled'),
    ];
    await here.officer.change(`/facilities/${here.centre.id}`, {active: false});
    expect(await faultsIn(here.officer.patch(waiting.path, schedule))).toEqual({
      facilityId: 'centre_unavailable',
    });
    expect(await here.officer.read(`${tests}/counts?facilityId=${here.centre.id}`)).toEqual({
      submitted: 1,
      scheduled: 1,
      sampled: 0,
    });
    const {facility} = await here.officer.change(due.path, {status: 'sampled'});
    expect(facility).toMatchObject({active: false, addressText: here.centre.addressText});
  });

  test("staff reply, once for each key, and the timeline shows no staff member's mobile", async () => {
    const {path} = await here.submit('test');
    const reply = (text: string) =>
      here.officer.post(`${path}/replies`, {text}, {'idempotency-key': 'k'});
    expect(await tallyOf(times(3, () => reply('Bring your reference')))).toEqual({201: 3});
    expect(await outcomeOf(reply('Something else'))).toBe('key_reused');
    expect(await outcomeOf(here.citizen.post(`${path}/replies`, {text: 'Thanks'}))).toBe(
      'forbidden',
    );

    const detail = await here.citizen.read(path);
    expect(detail).toMatchObject({
      version: 2,
      timeline: [{}, {kind: 'reply', note: 'Bring your reference'}],
    });
    expect(JSON.stringify(detail)).not.toContain(here.officer.user.mobile);
  });
});

describe('many at once', () => {
  test('each gets its preferred day, or today if that has passed, and its own push', async () => {
    const made = [
      await here.submit('test'),
      await here.submit('test', {preferredDate: '2021-05-14'}),
    ];
    await server.advance(dayMs, here.officer);
    const {cursor} = await here.citizen.read('/requests/mine');
    const ids = pluck(made, 'id');
    expect(await here.officer.change(tests, {ids: [...ids, ...ids], status: 'scheduled'})).toEqual({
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

  test('more than 500, or a day that has passed, is refused whole', async () => {
    const ids = times(501, () => randomUUID());
    expect(await faultsIn(here.officer.patch(tests, {ids, ...cancel}))).toEqual({ids: 'too_many'});
    const past = {ids: ids.slice(1), slotDate: '2021-05-09'};
    expect(await faultsIn(here.officer.patch(tests, past))).toEqual({slotDate: 'day_past'});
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
