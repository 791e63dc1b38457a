import {describe, expect, onTestFinished, test, vi} from 'vitest';

import {aState} from '../factories/state';
import {Client, outcomeOf, tallyOf, times} from '../support/client';
import {createPostgresDatabase, postgresUrl, runOnPostgres} from '../support/databases';
import {runCommand, startProcess} from '../support/processes';
import {aServerOn} from '../support/testServer';

async function aDatabase() {
  const database = await createPostgresDatabase();
  onTestFinished(database.drop);
  return database;
}

describe.runIf(postgresUrl)('on PostgreSQL', () => {
  test(
    'two processes started together share limits and wake each other’s polls',
    {timeout: 60_000},
    async () => {
      const env = {DATABASE_URL: (await aDatabase()).url};
      const [one, other] = await Promise.all([startProcess(env), startProcess(env)]);
      const eitherUrl = (index: number) => (index % 2 ? one : other).url;
      const here = await aState(one.url);
      const {today} = await here.citizen.read('/health');

      const submits = times(50, index =>
        here.register({preferredDate: today}, here.citizen.on(eitherUrl(index))),
      );
      expect(await tallyOf(submits)).toEqual({201: 3, daily_limit: 47});
      const sends = times(10, index =>
        new Client(eitherUrl(index)).post('/auth/code', {mobile: '9000000001'}),
      );
      expect(await tallyOf(sends)).toEqual({200: 4, resend_limit: 6});

      const phone = here.citizen.on(other.url);
      const hold = async () => {
        const {cursor, tests} = await phone.read('/requests/mine');
        const answer = phone.get(`/requests/mine?since=${cursor}&wait=25`);
        for (let trips = 0; trips < 10; trips++) await phone.read('/me');
        return {answer, id: tests[0].id};
      };
      const {answer, id} = await hold();
      await here.officer.change(`/test-registrations/${id}`, {
        status: 'scheduled',
        slotDate: today,
      });
      // A poll that was not woken would still answer, but only after this has given up.
      const woken = await vi.waitFor(() => answer, {timeout: 20_000});
      expect(woken.body.pushes).toMatchObject([{entityId: id, to: 'scheduled'}]);

      const last = await hold();
      expect(await other.stop('SIGTERM')).toMatchObject({exitCode: 0, stderr: ''});
      expect(await outcomeOf(last.answer)).toBe(204);
    },
  );

  test('migrate makes the schema and ends, and names DATABASE_URL when that is wrong', async () => {
    const {url} = await aDatabase();
    const [right, wrong] = await Promise.all(
      [url, `${url}_missing`].map(DATABASE_URL => runCommand('migrate', {DATABASE_URL}).ended),
    );
    expect(right).toMatchObject({exitCode: 0, stdout: 'The database is up to date.\n'});
    expect(wrong).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
    });
  });

  test('calls get 503 while the database is down, and the server recovers unaided', async () => {
    const {name, url} = await aDatabase();
    const server = await aServerOn(url);
    const here = await aState(server.url);
    const {path} = await here.submit('test');
    const {answer} = await server.holdPoll(here.citizen);

    await runOnPostgres(`alter database ${name} allow_connections false`);
    await runOnPostgres(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    const calls = [
      server.nobody.get('/health'),
      here.register(),
      here.officer.patch(path, {status: 'cancelled'}),
    ];
    expect(await tallyOf(calls)).toEqual({unavailable: 3});

    // This change is never announced, so only the wake on reconnecting can tell the poll of it.
    await runOnPostgres(`alter database ${name} allow_connections true`);
    await server.context.store.db.execute('update users set version = version + 1');
    await runOnPostgres(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and query like 'listen%'`,
    );
    expect(await outcomeOf(answer)).toBe(200);

    const next = await server.holdPoll(here.citizen);
    await here.officer.change(path, {status: 'cancelled'});
    expect((await next.answer).body.pushes).toHaveLength(1);
  });
});
