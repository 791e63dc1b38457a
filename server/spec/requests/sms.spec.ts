import {hourMs, minuteMs} from '@covid-health/domain';
import {describe, expect, onTestFinished, test, vi} from 'vitest';

import {sendDueAlerts} from '../../src/services/sendDueAlerts';
import {tests, setUpDistrict} from '../factories/state';
import {outcomeOf, pluck, times} from '../support/client';
import {failures, setUpSmsGateway} from '../support/smsStandIn';
import {tomorrow, setUpServer} from '../support/testServer';

const gateway = setUpSmsGateway();
const server = setUpServer(() => ({smsGateway: gateway.settings, smsAlerts: true}));
const here = setUpDistrict(server, gateway.signIn);

describe('sign-in codes', () => {
  const mobile = '9000000001';
  const send = () => server.nobody.post('/auth/code', {mobile}, {'x-forwarded-for': '192.0.2.1'});
  const verify = (code?: string) => outcomeOf(server.nobody.post('/auth/verify', {mobile, code}));

  test('go through the gateway with its token, and 123456 is then wrong', async () => {
    const {body} = await send();
    expect(Object.keys(body)).toEqual(['expiresAt', 'resendsLeft']);
    expect(gateway.accepted.at(-1)).toMatchObject({mobile, authorization: 'Bearer gateway-secret'});
    expect([await verify('123456'), await verify(gateway.lastCode())]).toEqual(['wrong_code', 200]);
    expect((await server.nobody.read('/health')).standInCode).toBe(false);
  });

  test.each([
    [299, 200],
    [301, 'wrong_code'],
  ])('the first code, typed after a resend and %i seconds: %s', async (seconds, outcome) => {
    await send();
    const first = gateway.lastCode();
    await server.advance(minuteMs);
    await send();
    await server.advance(seconds * 1000 - minuteMs);
    expect(await verify(first)).toBe(outcome);
  });

  test.each(['refusing', 'redirecting', 'unreachable'] as const)(
    'a gateway that is %s gives a clear error and uses up no resend',
    async mood => {
      await send();
      gateway.become(mood);
      for (let tries = 0; tries < 4; tries++) {
        expect((await send()).body).toMatchObject({
          status: 503,
          detail: expect.stringContaining('could not be sent'),
        });
      }
      gateway.become('accepting');
      expect((await send()).body.resendsLeft).toBe(2);
    },
  );

  test('that the gateway refused do not work', async () => {
    gateway.become('refusing');
    await send();
    expect(gateway.received.at(-1)?.mobile).toBe(mobile);
    expect(await verify(gateway.lastCode())).toBe('wrong_code');
  });

  test.each(['slow', 'down', 'timingOut'] as const)(
    'that a %s gateway may have delivered work, and count as sent',
    async mood => {
      gateway.become(mood);
      expect((await send()).body).toMatchObject({resendsLeft: 3, unsure: true});
      await vi.waitUntil(() => gateway.received.at(-1)?.mobile === mobile);
      const code = gateway.lastCode();
      gateway.become('accepting');
      expect((await send()).body.resendsLeft).toBe(2);
      expect(await verify(code)).toBe(200);
    },
  );
});

describe('alerts', () => {
  async function textsAfter(ms: number) {
    gateway.accepted.length = 0;
    await server.advance(ms);
    await Promise.all(times(2, () => sendDueAlerts(server.context)));
    return pluck(gateway.accepted, 'text');
  }
  const poll = (since = '') => here.citizen.get(`/requests/mine?since=${since}`);

  test('a push that no phone has received in 30 s is texted once, with the latest state', async () => {
    const {path, ref} = await here.move(await here.submit('test'), 'scheduled');
    await here.officer.change(path, {slotDate: tomorrow});
    expect(await textsAfter(29_999)).toEqual([]);
    expect(await textsAfter(1)).toEqual([
      `Covid Health Services: test ${ref} has moved to 11 May 2021 at ${here.centre.name}. Open the app for details.`,
    ]);
    expect(gateway.accepted[0]?.mobile).toBe(here.citizen.user.mobile);
    expect(await textsAfter(hourMs)).toEqual([]);
  });

  test('a push counts as received only once a later poll has passed it', async () => {
    const [seen, unseen] = [await here.submit('test'), await here.submit('test')];
    await here.move(seen, 'scheduled');
    const {cursor} = (await poll()).body;
    await here.move(unseen, 'cancelled');
    await poll(cursor);
    await poll(`9${cursor}`);
    expect(await textsAfter(minuteMs)).toEqual([
      expect.stringContaining(`${unseen.ref} is cancelled`),
    ]);
  });

  test("none is sent for a citizen's own cancel, a reply or a ticket", async () => {
    const {path} = await here.submit('test');
    await here.officer.create(`${path}/replies`, {text: 'Noted'});
    await here.citizen.change(path, {status: 'cancelled'});
    await here.move(await here.submit('ticket'), 'in_progress');
    expect(await textsAfter(hourMs)).toEqual([]);
  });

  test('none is kept for a move made while they are off', async () => {
    const {path} = await here.submit('test');
    await server.alongside({smsGateway: gateway.settings}, async quiet => {
      await here.officer.on(quiet.url).change(path, {status: 'cancelled'});
    });
    expect(await textsAfter(hourMs)).toEqual([]);
  });

  test('one that may have been delivered is not sent again every few minutes', async () => {
    await here.move(await here.submit('test'), 'scheduled');
    gateway.become('timingOut');
    const sendText = vi.spyOn(server.context, 'sendText');
    onTestFinished(() => sendText.mockRestore());
    for (let round = 0; round < 24; round++) await textsAfter(5 * minuteMs);
    expect(sendText).toHaveBeenCalledTimes(5);
    expect(pluck(await here.officer.items(tests), 'told')).toEqual([false]);
  });

  test.each(failures)('none is lost to a gateway that is %s', async mood => {
    const made = await Promise.all(times(3, () => here.submit('test')));
    await here.officer.change(tests, {ids: pluck(made, 'id'), status: 'scheduled'});
    gateway.become(mood);
    expect([await textsAfter(minuteMs), await textsAfter(minuteMs)]).toEqual([[], []]);
    gateway.become('accepting');
    expect(await textsAfter(minuteMs)).toHaveLength(3);
    expect(await textsAfter(hourMs)).toEqual([]);
  });
});

test('the log records refusals and failures, and nothing personal', async () => {
  const person = {personName: 'Zubeida Secret', age: 44, symptoms: ['breathlessness']};
  const code = gateway.lastCode();
  await here.register(person);
  await here.register(person);
  await here.officer.get(`${tests}?q=Zubeida&limit=0`);
  await here.officer.get('/Zubeida?q=Zubeida');
  await here.citizen.post(tests, '{"personName": Zubeida');
  gateway.become('unreachable');
  await server.nobody.post('/auth/code', {mobile: here.citizen.user.mobile});

  const {db} = server.context.store;
  await db.execute(
    'alter table test_registrations add constraint broken check (age < 0) not valid',
  );
  const failed = await here.register({...person, age: 45});
  await db.execute('alter table test_registrations drop constraint broken');

  const lines = server.logLines.map(line => JSON.parse(line));
  expect(pluck(lines, 'code').filter(Boolean)).toEqual([
    'duplicate',
    'invalid',
    'not_found',
    'unreadable',
    'unavailable',
    'internal',
  ]);
  expect(lines.at(-1).error).toMatchObject({
    code: '23514',
    stack: expect.arrayContaining([expect.any(String)]),
  });
  const written = JSON.stringify([lines, failed.body]);
  for (const secret of [
    'Zubeida',
    'breathless',
    here.citizen.user.mobile,
    here.citizen.token,
    code,
    'gateway-secret',
  ]) {
    expect(written).not.toContain(secret);
  }
});

test('a sampled test is not texted about, unless the sampling is undone', async () => {
  const {path, ref} = await here.move(await here.submit('test'), 'scheduled', 'sampled');
  const textsAboutIt = async () => {
    await server.advance(minuteMs);
    await sendDueAlerts(server.context);
    return gateway.accepted.filter(({text}) => text.includes(ref));
  };
  expect(await textsAboutIt()).toEqual([]);
  await here.officer.post(`${path}/undo`);
  expect(await textsAboutIt()).toHaveLength(1);
});
