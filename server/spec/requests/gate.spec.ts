import {minuteMs} from '@covid-health/domain';
import {parse as parseDisposition} from 'content-disposition';
import {describe, expect, test} from 'vitest';

import {setUpDistrict, tests} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck, tallyOf, times} from '../support/client';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const search = async (text: string, path = tests) =>
  pluck(await here.officer.items(`${path}?q=${encodeURIComponent(text)}`), 'id');
const walkIn = (overrides = {}) =>
  here.officer.post(`${tests}/walk-ins`, here.formOf('test', overrides));

describe('search', () => {
  test.each([
    [
      'Smt. Kamla Devi Meena',
      ['Kamla', 'meena', 'Meena Kamla', 'smt.kam', 'SmtKamlaD', ' dev,  KAM '],
      ['amla', 'Kamla Singh'],
    ],
    ['श्रीमती कमला देवी', ['कमला', 'देवी कम'], ['मला']],
    ['ਗੁਰਪ੍ਰੀਤ ਕੌਰ', ['ਕੌਰ'], ['ਪ੍ਰੀਤ']],
    ['க.முருகன்', ['முருகன்'], ['ருகன்']],
    ['محمد عرفان', ['عرفان'], ['رفان']],
    ['Anne-Marie D’Souza', ['marie', "d'souza", 'dsouza anne'], ['souza']],
    [
      'B/O Sunita',
      ['sunita b/o', 'bo sun'],
      ['%', '_', '.', '&', '|', ':*', '!', "'", '\\', '( )', '#'],
    ],
  ])('finds %s by the start of any word', async (name, found, notFound) => {
    const {id} = await here.submit('test', {personName: name});
    const declaration = await here.submit('declaration', {patientName: name});
    await here.citizen.change('/me', {name});
    const ticket = await here.submit('ticket');
    for (const text of [...found, ...notFound]) {
      const results = [
        await search(text),
        await search(text, '/declarations'),
        await search(text, '/tickets'),
      ];
      expect(results.flat(), text).toEqual(
        found.includes(text) ? [id, declaration.id, ticket.id] : [],
      );
    }
  });

  test('finds the last four or more digits of a reference or a mobile', async () => {
    const {id, ref} = await here.submit(
      'test',
      {personName: 'Ramesh'},
      await server.nobody.signIn('9876501234'),
    );
    const native = ref
      .slice(-5)
      .replace(/\d/g, (digit: string) => '०१२३४५६७८९'.charAt(Number(digit)));
    const endings = [
      ref.slice(-5).replace('-', ''),
      ref.slice(-7),
      native,
      `t ${ref.slice(-7)}`,
      '1234',
      '65 01234',
      '+91 98765-01234',
      'ram 1234',
    ];
    for (const text of endings) expect(await search(text), text).toEqual([id]);
    for (const text of [ref.slice(-3), '234', '98765', `D${ref.slice(1)}`, 'ﷺ'.repeat(200)]) {
      expect(await search(text), text).toEqual([]);
    }
  });
});

describe('undoing "sampled"', () => {
  test('works once, for 15 minutes, keeps both in the timeline and tells the resident', async () => {
    const test = await here.move(await here.submit('test'), 'scheduled', 'sampled');
    const {cursor} = await here.citizen.read('/requests/mine');
    await server.advance(15 * minuteMs);
    expect(await tallyOf(times(2, () => here.officer.post(`${test.path}/undo`)))).toEqual({
      200: 1,
      wrong_state: 1,
    });
    expect(pluck((await here.citizen.read(test.path)).timeline, 'to')).toEqual([
      'submitted',
      'scheduled',
      'sampled',
      'scheduled',
    ]);
    expect((await here.citizen.read(`/requests/mine?since=${cursor}`)).pushes).toMatchObject([
      {from: 'sampled', to: 'scheduled', slotDate: today},
    ]);

    await here.move(test, 'sampled');
    expect(
      await outcomeOf(here.officer.patch(test.path, {status: 'scheduled', slotDate: today})),
    ).toBe('wrong_state');
    await server.advance(15 * minuteMs + 1);
    expect(await outcomeOf(here.officer.post(`${test.path}/undo`))).toBe('wrong_state');
  });

  test("never takes back a colleague's later sampling", async () => {
    const test = await here.move(await here.submit('test'), 'scheduled', 'sampled');
    const undo = () => outcomeOf(here.officer.post(`${test.path}/undo`, {ifVersion: 3}));
    expect(await undo()).toBe(200);
    await here.move(test, 'sampled');
    expect(await undo()).toBe('wrong_state');
  });

  test('leaves the wrong person as they were: not yet told, and asking for another day', async () => {
    const test = await here.move(await here.submit('test'), 'scheduled');
    const changeRequest = {preferredDate: tomorrow};
    await here.citizen.create(`${test.path}/change-request`, changeRequest);
    const slip = async () => {
      expect(await here.officer.change(test.path, {status: 'sampled'})).toMatchObject({
        told: true,
        changeRequest: null,
      });
      return (await here.officer.post(`${test.path}/undo`)).body;
    };
    expect(await slip()).toMatchObject({told: false, changeRequest});
    expect(await slip()).toMatchObject({told: false, changeRequest});

    await here.officer.create(`${test.path}/replies`, {text: 'Please come'});
    await here.officer.post(`${test.path}/told`);
    expect(await slip()).toMatchObject({told: true, changeRequest: null});
  });
});

describe('a walk-in', () => {
  test("belongs to no account, meets nobody's limits, and is found by its mobile", async () => {
    const {mobile} = here.citizen.user;
    expect(await tallyOf(times(12, () => walkIn({personName: 'Ramesh', sampled: true})))).toEqual({
      201: 12,
    });
    const {body} = await walkIn({mobile: `+91 ${mobile}`});
    expect(body).toMatchObject({
      userId: null,
      mobile,
      status: 'scheduled',
      slotDate: today,
      told: true,
    });
    expect(await search(mobile)).toEqual([body.id]);
    expect(await here.officer.items(`${tests}?limit=1`)).toMatchObject([
      {mobile: '', status: 'sampled'},
    ]);
    for (const caller of [here.citizen, here.officer])
      expect((await caller.read('/requests/mine')).tests).toEqual([]);
    expect(await outcomeOf(here.citizen.get(`${tests}/${body.id}`))).toBe('forbidden');
  });

  test('adds to the load, and is never refused for today', async () => {
    await here.officer.change(`/facilities/${here.centre.id}`, {
      dailyCapacity: 1,
      closedDates: [today, '2021-05-12'],
    });
    expect(await tallyOf(times(2, () => walkIn()))).toEqual({201: 2});
    expect(await tallyOf(times(3, () => walkIn({slotDate: tomorrow})))).toEqual({
      201: 1,
      day_full: 2,
    });
    expect(await fieldErrorsIn(walkIn({slotDate: '2021-05-12', sampled: true, age: ''}))).toEqual({
      age: 'required',
      slotDate: 'centre_closed',
      sampled: 'sampled_early',
    });
    expect(
      pluck(await server.nobody.items(`/facilities/${here.centre.id}/days`), 'load').slice(0, 3),
    ).toEqual([2, 1, 0]);
  });

  test('is no reason to move those who were promised today', async () => {
    const setPlaces = (dailyCapacity: number) =>
      here.officer.change(`/facilities/${here.centre.id}`, {dailyCapacity});
    await setPlaces(2);
    for (let booked = 0; booked < 2; booked++)
      await here.move(await here.submit('test'), 'scheduled');
    await Promise.all([walkIn(), walkIn({sampled: true})]);
    expect(await here.officer.items(`${tests}/displaced`)).toEqual([]);
    await setPlaces(1);
    expect(await here.officer.items(`${tests}/displaced`)).toMatchObject([
      {reason: 'overbooked', slotDate: today},
    ]);
  });

  test('is worked on like any other test, one colleague at a time', async () => {
    const {body} = await walkIn({sampled: true});
    const path = `${tests}/${body.id}`;
    expect(await outcomeOf(here.officer.post(`${path}/undo`))).toBe(200);
    expect((await here.officer.put(path, {...body, age: 61})).body.age).toBe(61);
    await here.officer.change(`/facilities/${here.centre.id}`, {addressText: '2 New Road'});
    await here.officer.change(path, {slotDate: tomorrow});
    expect(
      await tallyOf(
        ['sampled', 'cancelled', 'sampled'].map(status => here.officer.patch(path, {status})),
      ),
    ).toEqual({200: 1, wrong_state: 2});
  });
});

test('staff see which officer made each step, and the resident only the role', async () => {
  await here.officer.change('/me', {name: 'Dr Rao'});
  const {path} = await here.move(await here.submit('test'), 'scheduled');
  expect(pluck((await here.admin.read(path)).timeline, 'byName')).toEqual([undefined, 'Dr Rao']);
  expect(JSON.stringify(await here.citizen.read(path))).not.toContain('Dr Rao');
});

test("a centre's name stays text in the files that name it", async () => {
  await here.officer.change(`/facilities/${here.centre.id}`, {name: '=सिटी "PHC"/2'});
  await walkIn();
  const list = await here.officer.get(
    `${tests}/day-list.csv?facilityId=${here.centre.id}&slotDate=${today}`,
  );
  expect(parseDisposition(list.headers.get('content-disposition') ?? '').parameters.filename).toBe(
    `day-list-सिटी-PHC-2-${today}.csv`,
  );
  const cell = `"'=सिटी ""PHC""/2"`;
  expect(list.body).toContain(`,${today},${cell}\r\n`);
  expect((await here.officer.get('/reports/tests.csv')).body.split('\r\n').slice(1)).toEqual([
    `${cell},1,1,0,0,${today}`,
    `Total,1,1,0,0,${today}`,
    '',
  ]);
});
