import {sql} from 'drizzle-orm';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';

import {backUp} from '../../src/backup/commands';
import {aState} from '../factories/state';
import {outcomeOf, tallyOf, times} from '../support/client';
import {
  aPlace,
  createPostgresDatabase,
  postgresUrl,
  runOnPostgres,
  scratchPath,
} from '../support/databases';
import {runCommand, runProgram, startProcess} from '../support/processes';
import {aServerOn, setUpServer} from '../support/testServer';

const slow = {timeout: 90_000};

async function aDatabase(options?: string) {
  const database = await createPostgresDatabase(options);
  onTestFinished(database.drop);
  return database;
}

test('a start that makes a database says so and where, and the next does not', slow, async () => {
  const {env, dataDir, databaseUrl} = await aPlace();
  const where = databaseUrl ? new URL(databaseUrl).pathname.slice(1) : dataDir;
  const greeting = async () => (await (await startProcess(env)).stop('SIGTERM')).stdout;
  expect(await greeting()).toContain(`Made a new, empty database in ${where}`);
  expect(await greeting()).not.toContain('Made');
});

test.skipIf(process.platform === 'win32')('the Procfile needs DATABASE_URL', slow, async () => {
  const root = path.join(import.meta.dirname, '../../..');
  const commands = readFileSync(`${root}/Procfile`, 'utf8').match(/(?<=^\w+: ).+/gm) ?? [];
  expect(commands).toHaveLength(2);
  const run = (command: string, env: object) => runProgram('sh', ['-c', command], env, root).ended;
  for (const command of commands) {
    const {exitCode, stderr} = await run(command, {DATA_DIR: (await aPlace('embedded')).dataDir});
    expect(exitCode).toBeGreaterThan(0);
    expect(stderr).toContain('DATABASE_URL: must name a PostgreSQL');
  }
  if (!postgresUrl) return;
  expect(await run(commands[0] ?? '', (await aPlace()).env)).toMatchObject({exitCode: 0});
});

describe.skipIf(postgresUrl)('the embedded database', () => {
  const server = setUpServer();

  test('fails the health check while it is read-only', async () => {
    const healthWith = async (readOnly: string) => {
      await server.context.store.db.execute(
        sql.raw(`set default_transaction_read_only = ${readOnly}`),
      );
      return outcomeOf(server.nobody.get('/health'));
    };
    expect([await healthWith('on'), await healthWith('off')]).toEqual(['unavailable', 200]);
  });
});

describe.runIf(postgresUrl)('a PostgreSQL', slow, () => {
  test('fails the health check while it is read-only, and reads go on', async () => {
    const {name, url} = await aDatabase();
    const server = await aServerOn(url);
    const {citizen, register} = await aState(server.url);
    const health = () => outcomeOf(server.nobody.get('/health'));

    await runOnPostgres(`alter database ${name} set default_transaction_read_only = on`);
    await runOnPostgres(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    await expect.poll(() => outcomeOf(citizen.get('/me'))).toBe(200);
    expect([await health(), await outcomeOf(register())]).toEqual(['unavailable', 'unavailable']);

    await runOnPostgres(`alter database ${name} reset default_transaction_read_only`);
    await expect.poll(health, {timeout: 10_000}).toBe(200);
    await expect.poll(() => outcomeOf(register()), {timeout: 10_000}).toBe(201);
  });

  test('with other defaults for dates, numbers and isolation serves alike', async () => {
    const {name, url} = await aDatabase();
    for (const setting of [
      `datestyle = 'SQL, DMY'`,
      'extra_float_digits = -12',
      `default_transaction_isolation = 'serializable'`,
    ]) {
      await runOnPostgres(`alter database ${name} set ${setting}`);
    }
    const here = await aState((await aServerOn(url)).url);
    const centre = `/facilities/${here.centre.id}`;
    expect(await here.officer.change(centre, {lat: 26.912434})).toMatchObject({lat: 26.912434});
    const {path: registration} = await here.move(await here.submit('test'), 'scheduled');
    expect(await here.citizen.read(registration)).toMatchObject({
      slotDate: '2021-05-10',
      createdAt: '2021-05-10T04:30:00.000Z',
    });
    expect(await tallyOf(times(10, () => here.register()))).toEqual({201: 2, daily_limit: 8});
  });

  test.each(['LATIN1', 'SQL_ASCII'])('in %s is refused in one sentence', async encoding => {
    const {url} = await aDatabase(`encoding '${encoding}' locale 'C' template template0`);
    expect(await runCommand('start', {DATABASE_URL: url}).ended).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `The database at DATABASE_URL is encoded in ${encoding}, and Indian scripts need one made with the encoding UTF8.\n`,
    });
    // A backup, which is the way out, gets as far as finding it empty.
    await expect(backUp({databaseUrl: url, dataDir: ''}, scratchPath())).rejects.toThrow(
      'nothing to back up',
    );
  });
});
