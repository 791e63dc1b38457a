import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';

import {aMobile, districtForm, facilityForm} from '../factories/forms';
import {routesOf, routeTable, send} from '../factories/routes';
import {aDistrict, setUpDistrict, tests} from '../factories/state';
import {outcomeOf, pluck, tallyOf, times} from '../support/client';
import {contentsOf} from '../support/contents';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer();
const here = setUpDistrict(server);
const key = {'idempotency-key': 'one/try?'};
const askedAfter = `/sends/${encodeURIComponent('one/try?')}`;

test(
  'every signed-in write is done once, however many times it is sent',
  {timeout: 90_000},
  async () => {
    const routes = await routesOf(here.admin);
    const writes = routeTable.filter(
      ([route, allowed]) =>
        routes[route].requestBody?.content['application/json'] && !allowed.includes('nobody'),
    );
    expect(writes.length).toBeGreaterThan(20);
    for (const [route, allowed, make] of writes) {
      here.citizen = await here.aCitizen();
      const caller =
        allowed.includes('admin') && !allowed.includes('otherCitizen') ? here.admin : here.citizen;
      const call = (await make?.(here)) ?? {};
      const headers = {'idempotency-key': randomUUID()};
      const [first, ...parallel] = await Promise.all(
        times(3, () => send(caller, route, call, headers)),
      );
      const contents = await server.context.store.transaction(contentsOf);
      const later = await send(caller, route, call, headers);

      expect(first?.status, route).toBeLessThan(300);
      for (const {status, body} of [...parallel, later]) {
        expect([status, body], route).toEqual([first?.status, first?.body]);
      }
      expect(await server.context.store.transaction(contentsOf), route).toEqual(contents);
      expect(await caller.read(`/sends/${headers['idempotency-key']}`), route).toEqual({
        id: first?.body.id ?? null,
        ref: first?.body.ref ?? null,
      });
    }
  },
);

test('a key with other answers names the record that it made', async () => {
  expect(await outcomeOf(here.citizen.get(askedAfter))).toBe('not_found');
  const {id, ref} = (await here.citizen.post(tests, here.formOf('test', {age: 16}), key)).body;
  const again = await here.citizen.post(tests, here.formOf('test', {age: 61}), key);
  expect(again.body).toMatchObject({code: 'key_reused', id, ref});
  expect(await here.citizen.read(askedAfter)).toEqual({id, ref});
});

test('a null is another body than a missing field, and so is a wrong value', async () => {
  await here.citizen.patch('/me', {age: 30}, key);
  const others = [
    {age: 30, homeDistrictId: null},
    {age: 30, gender: 'x'},
  ];
  expect(await tallyOf(others.map(body => here.citizen.patch('/me', body, key)))).toEqual({
    key_reused: 2,
  });
});

test('a repeated step gets the record as it now stands, and a refused one uses up no key', async () => {
  const test = await here.submit('test');
  const step = {status: 'scheduled', slotDate: today, ifVersion: 1};
  expect(await outcomeOf(here.officer.patch(test.path, {status: 'sampled'}, key))).toBe(
    'wrong_state',
  );
  await here.officer.patch(test.path, step, key);
  await here.move(test, 'sampled');
  expect((await here.officer.patch(test.path, step, key)).body).toMatchObject({
    status: 'sampled',
    version: 3,
  });
});

test('a dry run ignores its key, and a repeated bulk change locks nothing', async () => {
  const {id} = await here.submit('test');
  const bulk = async (dryRun: boolean) =>
    (await here.officer.patch(tests, {ids: [id], status: 'scheduled', dryRun}, key)).body;
  const preview = await bulk(true);
  expect(await bulk(false)).toEqual(preview);
  expect((await bulk(true)).refused).toEqual([{id, code: 'wrong_state'}]);
  const transaction = vi.spyOn(server.context.store, 'transaction');
  expect(await bulk(false)).toEqual(preview);
  expect(transaction).not.toHaveBeenCalled();
  transaction.mockRestore();
});

test('a repeat is authorised afresh', async () => {
  const {id, path} = await here.submit('test');
  const form = facilityForm(here.district.id);
  const calls = [
    () => here.officer.post('/facilities', form, key),
    () => here.officer.post(`${path}/replies`, {text: 'Noted'}, {'idempotency-key': 'reply'}),
    () => here.officer.patch(tests, {ids: [id], status: 'scheduled'}, {'idempotency-key': 'bulk'}),
  ];
  expect(await tallyOf(calls.map(call => call()))).toEqual({200: 1, 201: 2});
  const {district} = await aDistrict(here.admin);
  await here.admin.change(`/officers/${here.officer.user.id}`, {districtId: district.id});
  expect(await tallyOf(calls.map(call => call()))).toEqual({forbidden: 3});
});

test('no save overwrites what its author has not seen', async () => {
  const beds = (occupied: number) => [{bedType: 'oxygen', total: 40, occupied}];
  const hospital = await here.officer.create(
    '/facilities',
    facilityForm(here.district.id, {type: 'dchc', beds: beds(0)}),
  );
  const saves = [40, 1].map(occupied =>
    here.officer.put(`/facilities/${hospital.id}/beds`, {
      beds: beds(occupied),
      ifVersion: hospital.version,
    }),
  );
  expect(await tallyOf(saves)).toEqual({200: 1, wrong_state: 1});

  const forms = {
    facilities: facilityForm(here.district.id),
    districts: districtForm(),
    contacts: {districtId: here.district.id, label: 'Ambulance', phone: '108'},
    faqs: {category: 'Tests', question: 'Is it free?', answer: 'Yes.', published: true},
    officers: {mobile: aMobile(), districtId: here.district.id},
    articles: {title: 'Masks', body: 'Wear one.', published: true},
  };
  for (const [name, form] of Object.entries(forms)) {
    const {id, version} = await here.admin.create(`/${name}`, form);
    const save = () => here.admin.patch(`/${name}/${id}`, {...form, ifVersion: version});
    expect((await save()).body.version).toBe(version + 1);
    expect(await outcomeOf(save())).toBe('wrong_state');
  }
});

test("an officer's own new name raises their version, and their requests do not", async () => {
  const [{id, version}] = await here.admin.items('/officers');
  const rename = (ifVersion: number) =>
    outcomeOf(here.admin.patch(`/officers/${id}`, {name: 'Dr Rao', ifVersion}));
  await here.submit('test', {}, here.officer);
  await here.officer.change('/me', {age: 40});
  expect(await rename(version)).toBe(200);
  await here.officer.change('/me', {name: 'Meena Rao'});
  expect(await rename(version + 1)).toBe('wrong_state');
});

test("a reply alone never fails a test's step, but any other change does", async () => {
  const test = await here.move(await here.submit('test'), 'scheduled');
  await here.admin.create(`${test.path}/replies`, {text: 'Bring a mask'});
  await here.officer.change(test.path, {slotDate: '2021-05-13', ifVersion: 2});
  await here.admin.create(`${test.path}/replies`, {text: 'Come early'});
  for (const ifVersion of [3, 9]) {
    expect(await outcomeOf(here.officer.patch(test.path, {status: 'sampled', ifVersion}))).toBe(
      'wrong_state',
    );
  }
});

test('a note sent with a move to the same day is kept', async () => {
  const test = await here.move(await here.submit('test', {preferredDate: tomorrow}), 'scheduled');
  const {timeline} = await here.officer.change(test.path, {slotDate: tomorrow, note: 'Gate 2'});
  expect(timeline.at(-1)).toMatchObject({kind: 'reply', note: 'Gate 2'});
});

test('a selection is the rows that matched then, each changed or named', async () => {
  const [first, second, third] = [
    await here.submit('test'),
    await here.submit('test'),
    await here.submit('test'),
  ];
  await here.move(third, 'cancelled');
  const {versions, more} = await here.officer.read(`${tests}/selection?status=submitted`);
  expect([versions, more]).toEqual([{[first.id]: 1, [second.id]: 1}, false]);

  await here.submit('test');
  await here.move(second, 'scheduled');
  const result = await here.officer.change(tests, {ifVersions: versions, status: 'cancelled'});
  expect(result).toMatchObject({
    changed: [first.id],
    refused: [{id: second.id, code: 'wrong_state'}],
  });
  expect(pluck(await here.officer.items(`${tests}?ids=${second.id}`), 'ref')).toEqual([second.ref]);
});
