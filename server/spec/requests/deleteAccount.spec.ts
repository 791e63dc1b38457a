import {expect, test} from 'vitest';

import {aMobile} from '../factories/forms';
import {aPicture} from '../factories/pictures';
import {setUpDistrict, tests} from '../factories/state';
import {outcomeOf, pluck, times} from '../support/client';
import {contentsOf} from '../support/contents';
import {setUpServer, today, tomorrow} from '../support/testServer';

const server = setUpServer(() => ({smsAlerts: true}));
const here = setUpDistrict(server);

const contents = () => server.context.store.transaction(contentsOf);

async function tablesHolding(traces: string[]) {
  const pattern = new RegExp(traces.join('|'), 'i');
  const tables = Object.entries(await contents());
  return tables
    .flatMap(([name, rows]) => (rows.some(row => pattern.test(row)) ? [name] : []))
    .sort();
}

test('nothing of a deleted account is left in any table, and its places are free', async () => {
  const {citizen, officer, centre, submit, move, formOf} = here;
  const {id, mobile} = citizen.user;
  const others = await submit('test', {}, await here.aCitizen());
  await officer.change(`/facilities/${centre.id}`, {dailyCapacity: 1});
  const before = await contents();

  const profile = {name: 'Zubeida Secret', age: 44, gender: 'female', pushToken: 'secret-phone'};
  const device = {deviceKey: 'k'.repeat(32), homeDistrictId: here.district.id, language: 'hi'};
  await citizen.patch('/me', {...profile, ...device}, {'idempotency-key': 'profile'});
  const form = formOf('test', {personName: 'Baby Secret'});
  const {body: made} = await citizen.post(tests, form, {'idempotency-key': 'test'});
  const path = `${tests}/${made.id}`;
  await officer.change(path, {status: 'scheduled', slotDate: today, note: 'Secret gate'});
  await citizen.create(`${path}/change-request`, {preferredDate: tomorrow, note: 'Secret fever'});
  const declaration = await submit('declaration', {
    patientName: 'Nana Secret',
    addressText: '4 Secret Lane',
  });
  const ticket = await move(await submit('ticket', {text: 'A secret complaint'}), 'in_progress');
  await citizen.create(`${ticket.path}/replies`, {text: 'More secrets'});
  await citizen.upload(`${ticket.path}/photo`, 'photo', await aPicture().png().toBuffer());
  const {photoKey} = await citizen.read(ticket.path);
  const ids = [made, declaration, ticket].flatMap(request => [request.id, request.ref]);
  const traces = [mobile, [...mobile].reverse().join(''), 'Zubeida', 'secret', photoKey, ...ids];
  expect(await tablesHolding(traces)).toEqual([
    'declarations',
    'images',
    'pushes',
    'sends',
    'sms_alerts',
    'status_events',
    'test_registrations',
    'tickets',
    'users',
  ]);
  const schedule = () => officer.patch(others.path, {status: 'scheduled', slotDate: today});
  expect(await outcomeOf(schedule())).toBe('day_full');
  const {answer: heldPoll} = await server.holdPoll(citizen);

  expect(await outcomeOf(citizen.delete('/me'))).toBe(204);

  expect(await tablesHolding(traces)).toEqual([]);
  expect(await tablesHolding([id])).toEqual(['users']);
  const after = await contents();
  expect(after.test_registrations).toEqual(before.test_registrations);
  expect(after.status_events).toEqual(before.status_events);
  expect(JSON.parse(after.users?.find(row => row.includes(id)) ?? '')).toMatchObject({
    age: null,
    gender: null,
    homeDistrictId: null,
    knownDevices: [],
    tally: null,
  });
  expect([await outcomeOf(heldPoll), await outcomeOf(citizen.delete('/me'))]).toEqual([
    'signed_out',
    'signed_out',
  ]);
  expect(await outcomeOf(schedule())).toBe(200);
  expect((await citizen.signIn(mobile)).user).toMatchObject({name: null});
  expect(citizen.user.id).not.toBe(id);
});

test("a former officer's work stays, unsigned, and so does a walk-in with their number", async () => {
  const {officer, admin} = here;
  const {path} = await here.move(await here.submit('test'), 'scheduled');
  const {mobile} = officer.user;
  const walkIn = await officer.create(`${tests}/walk-ins`, {...here.formOf('test'), mobile});
  await admin.delete(`/officers/${officer.user.id}`);
  await (await officer.signIn()).delete('/me');

  const {timeline} = await admin.read(path);
  expect(pluck(timeline, 'byName')).toEqual([undefined, undefined]);
  expect(timeline[1]).toMatchObject({to: 'scheduled', byRole: 'officer'});
  expect(await admin.read(`${tests}/${walkIn.id}`)).toMatchObject({mobile});
});

test('deleting neither revives a spent code nor gives the number more texts', async () => {
  const call = {mobile: aMobile(), code: '123456', deviceKey: 'k'.repeat(32)};
  const caller = server.nobody;
  await caller.post('/auth/code', call);
  caller.token = (await caller.post('/auth/verify', call)).body.token;
  await caller.delete('/me');
  expect(await outcomeOf(caller.post('/auth/verify', call))).toBe('wrong_code');

  await caller.signIn(call.mobile);
  for (let sends = 0; sends < 4; sends++) await caller.post('/auth/code', call);
  await caller.delete('/me');
  expect(await outcomeOf(caller.post('/auth/code', call))).toBe('resend_limit');
});

test('writes that race the deletion leave nothing behind, and none fails', async () => {
  for (let round = 0; round < 8; round++) {
    const citizen = await here.aCitizen();
    const {id, path} = await here.submit('test', {personName: 'Om Secret'}, citizen);
    const answers = await Promise.all([
      citizen.delete('/me'),
      here.officer.patch(path, {status: 'scheduled', slotDate: today}),
      ...times(3, () => citizen.patch('/me', {name: 'Zubeida Secret'})),
      ...times(6, () =>
        citizen.post('/tickets', here.formOf('ticket', {text: 'A secret complaint'})),
      ),
    ]);
    expect(answers[0]?.status).toBe(204);
    expect(answers.filter(({status}) => status >= 500)).toEqual([]);
    expect(await tablesHolding(['secret', id])).toEqual([]);
  }
});
