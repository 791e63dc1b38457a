import {dayMs, requestKinds, requestPaths} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {facilityForm} from '../factories/forms';
import {aDistrict, tests, setUpDistrict} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, tallyOf} from '../support/client';
import {today, tomorrow, setUpServer} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const idsIn = async (query: string, path = tests) =>
  pluck(await here.officer.items(`${path}?${query}`), 'id');
const search = (text: string, path = tests) => idsIn(`q=${encodeURIComponent(text)}`, path);

describe('the test queue', () => {
  test('is oldest first across statuses, and filters by status, centre, day and lateness', async () => {
    const other = await here.officer.create('/facilities', facilityForm(here.district.id));
    const {id: cancelled} = await here.move(await here.submit('test'), 'cancelled');
    const {id: late} = await here.submit('test');
    const {id: missed} = await here.move(await here.submit('test'), 'scheduled');
    const {id: coming} = await here.submit('test', {preferredDate: tomorrow, facilityId: other.id});
    await server.advance(dayMs, here.officer);

    expect(await idsIn('status=&districtId=&q=')).toEqual([cancelled, late, missed, coming]);
    expect(await idsIn('status=scheduled,cancelled')).toEqual([cancelled, missed]);
    expect(await idsIn(`facilityId=${other.id}`)).toEqual([coming]);
    expect(await idsIn(`preferredDate=${tomorrow}`)).toEqual([coming]);
    expect(await idsIn(`slotDate=${today}`)).toEqual([missed]);
    expect(await idsIn('overdue=true')).toEqual([late, missed]);
    expect(await here.officer.read(`${tests}/counts`)).toEqual({
      submitted: 2,
      scheduled: 1,
      sampled: 0,
    });
    expect(await here.officer.read(`${tests}/counts?overdue=true`)).toEqual({
      submitted: 1,
      scheduled: 1,
      sampled: 0,
    });
  });

  test('finds the start of a name as it reads, and takes no character for a wildcard', async () => {
    const {id} = await here.submit('test', {personName: 'Lio D’Mello'});
    const {id: kiran} = await here.submit('test', {personName: 'किरण देवी'});
    expect([await search("lio d'm"), await search('किरण')]).toEqual([[id], [kiran]]);
    for (const text of ['%', '_', 'L%o', '\\', "' or 1=1 --", '\0', 'Mello']) {
      expect(await search(text), text).toEqual([]);
    }
  });

  test('shows each of 2,000 rows with one timestamp once, though each page is scheduled first', async () => {
    const {id} = await here.submit('test');
    await server.context.store.db.execute(`insert into test_registrations
      select copy.* from test_registrations first, generate_series(1, 1999) n, json_populate_record(first,
        json_build_object('id', gen_random_uuid(), 'ref', n, 'arrival', first.arrival + n)) copy`);
    const seen: string[] = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await here.officer.read(`${tests}?status=submitted&limit=200&cursor=${cursor}`);
      const {changed} = await here.officer.change(tests, {
        ids: pluck(page.items, 'id'),
        status: 'scheduled',
      });
      seen.push(...changed);
      cursor = page.next;
    }
    expect([seen[0], seen.length, new Set(seen).size]).toEqual([id, 2000, 2000]);
    expect(await idsIn('')).toHaveLength(50);
  });

  test('names each faulty filter', async () => {
    const call = here.officer.get(
      `${tests}?status=open&limit=201&cursor=x&slotDate=2021-02-30&facilityId=1`,
    );
    expect(await fieldErrorsIn(call)).toEqual({
      status: 'invalid',
      limit: 'limit_range',
      cursor: 'invalid',
      slotDate: 'day_format',
      facilityId: 'invalid',
    });
  });
});

describe.each(requestKinds)('a %s', kind => {
  const queue = requestPaths[kind];

  test('is found by reference, mobile or name, and its row has the mobile', async () => {
    await here.citizen.change('/me', {name: 'Zubin Rao'});
    const {path: _, ...record} = await here.submit(kind, {
      personName: 'Zubin Rao',
      patientName: 'Zubin Rao',
    });
    await here.submit(kind, {}, await here.aCitizen());
    const {mobile} = here.citizen.user;
    for (const text of [
      record.ref.toLowerCase().replaceAll('-', ' '),
      record.ref.slice(2),
      `+91 ${mobile}`,
      'zubin r',
    ]) {
      expect(await search(text, queue), text).toEqual([record.id]);
    }
    expect(await here.officer.items(`${queue}?limit=1`)).toEqual([
      {
        ...record,
        mobile,
        ...(kind === 'test' && {told: true}),
        ...(kind === 'ticket' && {residentName: 'Zubin Rao', awaitsAnswer: false}),
      },
    ]);
  });

  test("is denied to another district's officer and to another citizen, and nothing is shown", async () => {
    const {path, ref} = await here.submit(kind);
    const there = await aDistrict(here.admin);
    const status = {test: 'cancelled', declaration: 'accepted', ticket: 'in_progress'}[kind];
    for (const stranger of [there.officer, there.citizen]) {
      const answers = await Promise.all([
        stranger.get(path),
        stranger.patch(path, {status, ifVersion: 9}),
        stranger.post(`${path}/replies`, {text: 'Hello'}),
        stranger.get(`${queue}?districtId=${here.district.id}`),
        stranger.get(`${queue}/counts?districtId=${here.district.id}`),
      ]);
      for (const {body} of answers) {
        expect(body).toEqual({
          status: 403,
          code: 'forbidden',
          title: 'Forbidden',
          detail: expect.any(String),
        });
      }
    }
    expect(await there.officer.items(`${queue}?q=${ref}`)).toEqual([]);
    expect((await here.admin.read(path)).version).toBe(1);
  });
});

describe('scope', () => {
  test("an officer who names another district's centre is refused", async () => {
    const {centre} = await aDistrict(here.admin);
    const paths = [tests, `${tests}/counts`, `${tests}/due`, `${tests}/day-list.csv`, '/tickets'];
    const calls = paths.map(path =>
      here.officer.get(`${path}?facilityId=${centre.id}&slotDate=${today}`),
    );
    expect(await tallyOf(calls)).toEqual({forbidden: 5});
  });

  test("the dashboard counts the officer's district, and the administrator's state", async () => {
    const there = await aDistrict(here.admin);
    await there.submit('test');
    await here.move(await here.submit('test'), 'scheduled', 'sampled');
    await here.move(await here.submit('test'), 'cancelled');
    await here.submit('declaration');
    await here.move(await here.submit('declaration'), 'accepted');
    await here.move(await here.submit('ticket'), 'in_progress');
    await here.move(await here.submit('ticket'), 'in_progress', 'resolved');

    const counts = {tests: 1, declarations: 1, tickets: 1};
    expect(await here.officer.read('/dashboard')).toEqual(counts);
    expect(await here.admin.read(`/dashboard?districtId=${here.district.id}`)).toEqual(counts);
    expect(await here.admin.read('/dashboard')).toEqual({...counts, tests: 2});
    expect(await outcomeOf(here.citizen.get('/dashboard'))).toBe('forbidden');
  });

  test('an officer is a citizen in another district', async () => {
    const there = await aDistrict(here.admin);
    const {path, preferredDate: slotDate} = await there.submit('test', {}, here.officer);
    expect(await outcomeOf(here.officer.patch(path, {status: 'scheduled', slotDate}))).toBe(
      'forbidden',
    );
    expect((await here.officer.change(path, {status: 'cancelled'})).timeline[1].byRole).toBe(
      'citizen',
    );
  });
});
