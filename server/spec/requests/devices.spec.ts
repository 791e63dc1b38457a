import {dayMs, minuteMs} from '@covid-health/domain';
import {describe, expect, test} from 'vitest';

import {districtForm} from '../factories/forms';
import {Client, fieldErrorsIn, outcomeOf, tallyOf, times} from '../support/client';
import {setUpSmsGateway} from '../support/smsStandIn';
import {setUpServer} from '../support/testServer';

const gateway = setUpSmsGateway();
const server = setUpServer(() => ({smsGateway: gateway.settings}));
const adminMobile = '9000000000';

/** Without a name, it is a caller that sends no key. */
function aDevice(name?: string, mobile = adminMobile) {
  const deviceKey = name?.padEnd(32, '-');
  const send = () => server.nobody.post('/auth/code', {mobile, deviceKey});
  const verify = (code = gateway.lastCode()) =>
    server.nobody.post('/auth/verify', {mobile, code, deviceKey});
  const signIn = async () => {
    expect(await outcomeOf(send())).toBe(200);
    const {status, body} = await verify();
    expect(status).toBe(200);
    return Object.assign(new Client(server.url), body as object);
  };
  // No real code is ever the stand-in's.
  const guess = (count: number) => tallyOf(times(count, () => verify('123456')));
  return {deviceKey, send, verify, signIn, guess};
}

async function lockOutStrangers(mobile = adminMobile) {
  const stranger = aDevice('stranger', mobile);
  await stranger.send();
  expect(await stranger.guess(6)).toEqual({wrong_code: 5, slow_down: 1});
}

describe('a device that has signed in', () => {
  test('still does after a stranger has locked the number for the day', async () => {
    const phone = aDevice('phone');
    await (await phone.signIn()).post('/auth/sign-out');
    await server.advance(40 * dayMs);
    for (let round = 0; round < 4; round++) {
      await server.advance(15 * minuteMs);
      await lockOutStrangers();
    }
    expect((await phone.signIn()).user.role).toBe('admin');
    expect(await tallyOf([aDevice().send(), aDevice('new').send()])).toEqual({slow_down: 2});
  });

  test('has limits of its own, and its sign-in clears its wrong tries', async () => {
    const phone = aDevice('phone');
    await phone.signIn();
    await phone.send();
    await phone.guess(4);
    await phone.signIn();
    await phone.send();
    expect(await phone.guess(6)).toEqual({wrong_code: 5, slow_down: 1});
    await aDevice().signIn();
  });

  test('is one of the three latest, which a signed-in call can add to', async () => {
    const [oldest, ...latest] = [aDevice('a'), aDevice('b'), aDevice('c'), aDevice('d')] as const;
    const admin = await oldest.signIn();
    for (const {deviceKey} of latest)
      expect(await admin.change('/me', {deviceKey})).toEqual(admin.user);
    await lockOutStrangers();
    expect(await outcomeOf(oldest.send())).toBe('slow_down');
    expect(await tallyOf(latest.map(device => device.send()))).toEqual({200: 3});
  });

  test('is known only to its own number, and its key is not stored', async () => {
    const {deviceKey} = aDevice('phone');
    await aDevice('phone', '9000000001').signIn();
    await lockOutStrangers();
    expect(await outcomeOf(aDevice('phone').send())).toBe('slow_down');
    const stored = await server.context.store.db.execute('select * from users, sign_in_histories');
    expect(JSON.stringify(stored)).not.toContain(deviceKey);
  });

  test('is forgotten, with its spent code, when the number loses its role', async () => {
    const admin = await aDevice().signIn();
    const district = await admin.create('/districts', districtForm());
    const post = {mobile: '9000000001', districtId: district.id};
    const {id} = await admin.create('/officers', post);
    const lostPhone = aDevice('lost', post.mobile);
    await lostPhone.signIn();
    await admin.delete(`/officers/${id}`);
    await admin.create('/officers', post);
    expect(await outcomeOf(lostPhone.verify())).toBe('wrong_code');
    await lockOutStrangers(post.mobile);
    expect(await outcomeOf(lostPhone.send())).toBe('slow_down');
  });
});

test('after a lost reply the code works again on that device alone, until it signs out', async () => {
  const phone = aDevice('phone');
  const lost = await phone.signIn();
  expect(await tallyOf([aDevice().verify(), aDevice('other').verify()])).toEqual({wrong_code: 2});
  const {body} = await phone.verify();
  expect(body.token).not.toBe(lost.token);
  expect(await outcomeOf(new Client(server.url, body.token).post('/auth/sign-out'))).toBe(204);
  expect(await outcomeOf(phone.verify())).toBe('wrong_code');
});

test('signing in over and over gets thirty texts a day, and known devices thirty more', async () => {
  const phone = aDevice('phone');
  await phone.signIn();
  for (let count = 1; count < 30; count++) await aDevice().signIn();
  expect((await aDevice().send()).body).toMatchObject({code: 'resend_limit', retryAfter: 86_400});
  for (let count = 1; count < 30; count++) await phone.signIn();
  expect((await phone.send()).body.resendsLeft).toBe(0);
  expect(await outcomeOf(phone.send())).toBe('resend_limit');
  expect(gateway.accepted).toHaveLength(60);
  await server.advance(dayMs);
  await aDevice().signIn();
});

test.each([31, 129])('a key of %i characters is refused', async length => {
  const body = {mobile: adminMobile, deviceKey: 'k'.repeat(length)};
  expect(await fieldErrorsIn(server.nobody.post('/auth/code', body))).toEqual({
    deviceKey: 'invalid',
  });
});
