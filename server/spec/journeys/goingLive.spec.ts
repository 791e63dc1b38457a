import {sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {migrate, readMigrations} from '../../src/db/migrations';
import {inOneTransaction, openDatabase} from '../../src/db/open';
import {digestOf} from '../../src/digest';
import {aMobile} from '../factories/forms';
import {aState, tests} from '../factories/state';
import {fieldErrorsIn, outcomeOf, pluck} from '../support/client';
import {contentsOf} from '../support/contents';
import {aPlace, scratchPath} from '../support/databases';
import {runCommand, startProcess} from '../support/processes';
import {setUpSmsGateway} from '../support/smsStandIn';
import {setUpServer, TestServer} from '../support/testServer';

const gateway = setUpSmsGateway();
const server = setUpServer();
const slow = {timeout: 120_000};
const adminMobile = '9876500000';
const live = {smsGateway: gateway.settings, adminMobile};
const contents = () => server.context.store.transaction(contentsOf);
const takenPort = () => Number(new URL(server.url).port);

describe('the administrator', () => {
  test('is replaced by an explicit ADMIN_MOBILE, signed out for good, and the log says so', async () => {
    const earlier = await server.nobody.signIn('9000000000');
    const next = await server.nobody.signIn(adminMobile);
    await server.alongside({adminMobile}, async ({logLines}) => {
      expect(logLines.map(line => JSON.parse(line))).toMatchObject([
        {
          msg: 'ADMIN_MOBILE has replaced the administrator',
          userId: next.user.id,
          earlierUserId: earlier.user.id,
        },
      ]);
    });
    expect((await next.read('/me')).role).toBe('admin');
    expect((await server.nobody.signIn('9000000000')).user.role).toBe('citizen');
    await server.alongside({adminMobile: '9000000000'}, async () => {});
    expect(await outcomeOf(earlier.get('/me'))).toBe('signed_out');
  });

  test('stays through a start that names nobody, or the same number', async () => {
    await server.alongside({adminMobile}, async () => {});
    const admin = await server.nobody.signIn(adminMobile);
    for (const settings of [{}, {adminMobile}]) {
      await server.alongside(settings, async ({logLines}) => expect(logLines).toEqual([]));
      expect((await admin.read('/me')).role).toBe('admin');
    }
  });
});

test('a start that fails on its port replaces nobody, and takes nothing live', async () => {
  await aState(server.url);
  const before = await contents();
  await expect(server.alongside({...live, port: takenPort()}, async () => {})).rejects.toThrow(
    'EADDRINUSE',
  );
  expect(await contents()).toEqual(before);
});

describe('going live', () => {
  test("ends the trial's codes and sessions, on a trial's server that still runs too", async () => {
    const mobile = aMobile();
    const caller = await server.nobody.signIn(mobile);
    await server.nobody.post('/auth/code', {mobile});
    await server.alongside(live, async ({url, nobody}) => {
      expect((await nobody.read('/health')).trial).toBe(false);
      const code = {mobile, code: '123456'};
      expect(await outcomeOf(nobody.post('/auth/verify', code))).toBe('wrong_code');
      expect(await outcomeOf(server.nobody.post('/auth/verify', code))).toBe('forbidden');
      for (const at of [url, server.url])
        expect(await outcomeOf(caller.on(at).get('/me'))).toBe('signed_out');
    });
  });

  test("leaves the trial's officers residents until the administrator confirms them", async () => {
    const trial = await aState(server.url);
    const {path} = await trial.submit('test');
    const officerPath = `/officers/${trial.officer.user.id}`;
    // In a trial anyone can be the administrator, so this settles nothing.
    await trial.admin.change(officerPath, {confirmed: true});
    await server.alongside(live, async ({url}) => {
      const admin = await gateway.signIn(url, adminMobile);
      const owner = await gateway.signIn(url, trial.officer.user.mobile);
      expect(owner.user).toMatchObject({role: 'officer', confirmed: false});
      await admin.change(officerPath, {name: 'Dr Rao', confirmed: false});
      for (const route of [tests, path])
        expect(await outcomeOf(owner.get(route))).toBe('forbidden');
      expect(await outcomeOf(owner.get('/requests/mine'))).toBe(200);
      expect(pluck(await admin.items('/officers'), 'confirmed')).toEqual([false]);

      await admin.change(officerPath, {confirmed: true});
      expect(await fieldErrorsIn(admin.patch(officerPath, {confirmed: false}))).toEqual({
        confirmed: 'invalid',
      });
      await admin.create('/officers', {mobile: aMobile(), districtId: trial.district.id});
      await server.alongside(live, async () => {});
      expect(pluck(await admin.items('/officers'), 'confirmed')).toEqual([true, true]);
      expect(await outcomeOf(owner.get(path))).toBe(200);
    });
  });

  test('is for good: only a backup or a migration runs without the gateway', slow, async () => {
    const place = await aPlace();
    const production = {
      ...place.env,
      ADMIN_MOBILE: adminMobile,
      SMS_GATEWAY_URL: gateway.settings.url,
    };
    await (await startProcess(production)).stop('SIGTERM');
    const before = await inOneTransaction(place, contentsOf);
    expect(await runCommand('start', place.env).ended).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^SMS_GATEWAY_URL must be set[^\n]*\.\n$/),
    });
    const env = {...place.env, HOST: '0.0.0.0'};
    expect((await runCommand('migrate', env).ended).exitCode).toBe(0);
    expect((await runCommand('backup', env, scratchPath()).ended).exitCode).toBe(0);
    expect(await inOneTransaction(place, contentsOf)).toEqual(before);
  });
});

test(
  'what 0.1.0 stored keeps its officers, codes and counts, and is live if a real code was used',
  slow,
  async () => {
    const place = await aPlace();
    const upgraded = new TestServer();
    const {nowMs} = upgraded;
    const [officer, locked, id] = ['9000000001', '9000000002', randomUUID()];
    const code = {digest: digestOf(`false,${officer},654321`), atMs: nowMs};
    const histories = {
      [officer]: {sent: Array(4).fill(code), wrongAtMs: []},
      [locked]: {sent: [], wrongAtMs: Array(5).fill(nowMs)},
    };
    await inOneTransaction(place, async tx => {
      await migrate(tx, readMigrations().slice(0, 1));
      await tx.execute(
        sql`insert into users (id, mobile, role, "createdAt") values (${id}, ${officer}, 'officer', now())`,
      );
      await tx.execute(sql`insert into sessions values ('hash', ${id}, false, now(), now())`);
      await tx.execute(
        sql`insert into sign_in_histories select key, value, now() from jsonb_each(${JSON.stringify(histories)}::text::jsonb)`,
      );
    });
    const database = await openDatabase(place);
    try {
      await expect(new TestServer().start(database)).rejects.toThrow('SMS_GATEWAY_URL');
      const {nobody} = await upgraded.start(database, live);
      expect(await outcomeOf(nobody.post('/auth/code', {mobile: locked}))).toBe('slow_down');
      expect(await outcomeOf(nobody.post('/auth/code', {mobile: officer}))).toBe('resend_limit');
      const {body} = await nobody.post('/auth/verify', {mobile: officer, code: '654321'});
      expect(body.user).toMatchObject({role: 'officer', confirmed: true});
      await upgraded.stop();
    } finally {
      await database.close();
    }
  },
);
