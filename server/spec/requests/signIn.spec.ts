import {dayMs, hourMs, minuteMs} from '@covid-health/domain';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {describe, expect, test} from 'vitest';

import {signInRates} from '../../src/db/schema/accounts';
import {composeText} from '../../src/gateways/texts/compose';
import {Client, fieldErrorsIn, outcomeOf, tallyOf, times} from '../support/client';
import {setUpServer} from '../support/testServer';

const server = setUpServer();
const mobile = '9000000001';
const send = (to = mobile, headers = {}) => server.nobody.post('/auth/code', {mobile: to}, headers);
const verify = (code = '123456') => server.nobody.post('/auth/verify', {mobile, code});
const guessWrong = (count: number) => tallyOf(times(count, () => verify('000000')));

describe('codes', () => {
  test('a first sign-in makes a citizen with no profile, and only the administrator is seeded', async () => {
    expect((await send()).body).toEqual({expiresAt: '2021-05-10T04:35:00.000Z', resendsLeft: 3});
    expect((await verify()).body.user).toEqual({
      id: expect.any(String),
      mobile,
      role: 'citizen',
      name: null,
      age: null,
      gender: null,
      homeDistrictId: null,
      officerDistrictId: null,
      confirmed: true,
      language: 'en',
      pushToken: null,
      createdAt: '2021-05-10T04:30:00.000Z',
    });
    expect((await server.nobody.signIn('9000000000')).user.role).toBe('admin');
  });

  test('known and unknown numbers get the same answer', async () => {
    expect((await send('9000000000')).body).toEqual((await send('9876500000')).body);
  });

  test.each(['+91 90000 00001', '09000000001', '९०००००-०००१', '\u202a+91 90000-00001\u202c'])(
    'the mobile typed as %s is the same account',
    async typed => {
      expect((await server.nobody.signIn(typed)).user.mobile).toBe(mobile);
    },
  );

  test('a mobile that starts with 91 keeps it, and one that starts with 5 is refused', async () => {
    expect((await server.nobody.signIn('9100000001')).user.mobile).toBe('9100000001');
    expect(await fieldErrorsIn(send('5000000001'))).toEqual({mobile: 'mobile_format'});
  });

  test('a code works only once it has been asked for, and only once', async () => {
    expect(await outcomeOf(verify())).toBe('wrong_code');
    await send();
    await send();
    expect(await tallyOf(times(3, () => verify('१२३ ४५६')))).toEqual({200: 1, wrong_code: 2});
  });

  test('a fourth resend is refused until 15 minutes have passed, even in parallel', async () => {
    expect(await tallyOf(times(9, () => send()))).toEqual({200: 4, resend_limit: 5});
    await server.advance(14 * minuteMs);
    const refused = await send();
    expect([refused.headers.get('retry-after'), refused.body.retryAfter]).toEqual(['60', 60]);
    await server.advance(minuteMs);
    expect((await send()).body.resendsLeft).toBe(3);
  });

  test('a sign-in resets the count of resends', async () => {
    await tallyOf(times(4, () => send()));
    await verify();
    expect((await send()).body.resendsLeft).toBe(3);
  });

  test('five wrong tries lock the number for 15 minutes, and a resend does not reset them', async () => {
    await send();
    await guessWrong(3);
    await send();
    expect(await guessWrong(6)).toEqual({wrong_code: 2, slow_down: 4});
    expect((await verify()).body).toMatchObject({code: 'slow_down', retryAfter: 900});
    await server.advance(15 * minuteMs);
    await send();
    expect(await outcomeOf(verify())).toBe(200);
  });

  test('wrong tries count for nothing while no code is live', async () => {
    expect(await guessWrong(25)).toEqual({wrong_code: 25});
    await send();
    expect(await outcomeOf(verify())).toBe(200);
  });

  test('the whole text message may be pasted', async () => {
    await send();
    expect(
      await outcomeOf(
        verify(composeText('Covid Health Services', 'signIn', 'hi', {code: '123456'}).text),
      ),
    ).toBe(200);
  });

  test('twenty wrong tries lock the number for the rest of the day', async () => {
    for (let round = 0; round < 4; round++) {
      await send();
      expect(await guessWrong(5)).toEqual({wrong_code: 5});
      await server.advance(hourMs);
    }
    expect((await verify()).body).toMatchObject({code: 'slow_down', retryAfter: 20 * 3600});
    expect(await outcomeOf(send())).toBe('slow_down');
  });
});

describe('sessions', () => {
  test('signing out stops that token and no other', async () => {
    const [phone, tablet] = [
      await server.nobody.signIn(mobile),
      await server.nobody.signIn(mobile),
    ];
    expect(await outcomeOf(phone.post('/auth/sign-out', ''))).toBe(204);
    expect(await outcomeOf(phone.get('/me'))).toBe('signed_out');
    expect(await outcomeOf(phone.get('/requests/mine'))).toBe('signed_out');
    expect(await outcomeOf(tablet.get('/me'))).toBe(200);
  });

  test.each([
    ['citizen', mobile, 30 * dayMs],
    ['administrator', '9000000000', dayMs],
  ])("a %s's token runs out on time", async (_, number, lifeMs) => {
    const caller = await server.nobody.signIn(number);
    await server.advance(lifeMs - 1);
    expect(await outcomeOf(caller.get('/me'))).toBe(200);
    await server.advance(1);
    expect(await outcomeOf(caller.get('/me'))).toBe('signed_out');
  });

  test('a missing or invented token is signed out', async () => {
    const impostor = new Client(server.url, 'invented');
    const calls = [server.nobody, impostor].flatMap(caller => [
      caller.get('/me'),
      caller.post('/test-registrations', {}),
    ]);
    expect(await tallyOf(calls)).toEqual({signed_out: 4});
  });

  test('the database holds no token or code, and no mobile in a sign-in history', async () => {
    const {token} = await server.nobody.signIn(mobile);
    await send();
    const {db} = server.context.store;
    const stored = JSON.stringify(await db.execute('select * from sessions, sign_in_histories'));
    expect(stored).toContain('digest');
    expect(stored).not.toContain(mobile);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain('"123456"');
  });
});

describe('callers', () => {
  test.each(['x-forwarded-for', 'forwarded', 'via', 'x-real-ip', 'x-forwarded-proto'])(
    'the stand-in code is refused through a proxy that adds %s',
    async header => {
      expect(await outcomeOf(send(mobile, {[header]: '192.0.2.1'}))).toBe('forbidden');
    },
  );

  test.each([
    ['1.0', '127.0.0.1', 403],
    ['1.1', 'covid.example', 403],
    ['1.1', 'localhost:3000', 422],
    ['1.1', '[::1]:3000', 422],
  ])('with no such header, HTTP/%s to %s gets %i', async (version, host, status) => {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(`POST /auth/code HTTP/${version}\r\nhost: ${host}\r\nconnection: close\r\n\r\n`);
    expect(await text(socket)).toMatch(`HTTP/1.1 ${status}`);
  });

  test.each([
    [{origin: 'https://covid.example'}, 'forbidden'],
    [{referer: 'http://192.168.1.5/app/'}, 'forbidden'],
    [{origin: 'http://localhost:3000', referer: 'http://127.0.0.1:3000/app/'}, 200],
  ])('a trial answers an app that calls with %j: %s', async (headers, outcome) => {
    expect(await outcomeOf(send(mobile, headers))).toBe(outcome);
    await send();
    const verifying = server.nobody.post('/auth/verify', {mobile, code: '123456'}, headers);
    expect(await outcomeOf(verifying)).toBe(outcome);
  });

  test('the demo is no trial, and may be called from anywhere', async () => {
    await server.alongside({demo: true}, async ({nobody}) => {
      expect(await nobody.read('/health')).toMatchObject({standInCode: true, trial: false});
      const fromAfar = {origin: 'http://192.168.1.5:3000'};
      expect(await outcomeOf(nobody.post('/auth/code', {mobile}, fromAfar))).toBe(200);
    });
  });

  test('an address gets 600 sign-in calls a minute, and those behind a local proxy never share one', async () => {
    const useUp = (calls: number) =>
      server.context.store.db.execute(`update sign_in_rates set calls = calls + ${calls}`);
    await server.alongside({demo: true}, async proxied => {
      const from = (address?: string) =>
        proxied.nobody.post('/auth/code', {}, address ? {'x-forwarded-for': address} : {});
      expect(await tallyOf([...times(10, () => from('192.0.2.1')), from()])).toEqual({invalid: 11});
      await useUp(585);
      expect(await tallyOf(times(8, () => from('192.0.2.1')))).toEqual({invalid: 5, slow_down: 3});
      expect((await from('192.0.2.9, 192.0.2.1')).body).toMatchObject({
        code: 'slow_down',
        retryAfter: 60,
      });
      await useUp(600);
      expect(await tallyOf([from('192.0.2.2'), from()])).toEqual({invalid: 2});
      await proxied.advance(minuteMs);
      expect(await outcomeOf(from('192.0.2.1'))).toBe('invalid');
    });
  });

  test('only a trusted proxy can name an address', async () => {
    await server.alongside({demo: true, trustedProxies: ['10.0.0.1']}, async ({nobody}) => {
      await nobody.post('/auth/code', {}, {'x-forwarded-for': '192.0.2.1'});
    });
    expect(await server.context.store.db.$count(signInRates)).toBe(0);
  });
});
