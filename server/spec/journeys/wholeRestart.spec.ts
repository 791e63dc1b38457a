import fs from 'node:fs';
import {expect, onTestFinished, test, vi} from 'vitest';

import {openDatabase} from '../../src/db/open';
import {aPicture} from '../factories/pictures';
import {aState, tests} from '../factories/state';
import {outcomeOf, times} from '../support/client';
import {createPostgresDatabase, postgresUrl, scratchPath} from '../support/databases';
import {runCommand} from '../support/processes';
import {TestServer} from '../support/testServer';

async function startOn(place: Parameters<typeof openDatabase>[0]) {
  const server = await new TestServer().start(await openDatabase(place));
  return {url: server.url, stop: () => server.stop().then(server.context.store.close)};
}

const dataDir = scratchPath();

test(
  'everything is still there after a restart, and a retry is still safe',
  {timeout: 60_000},
  async () => {
    const postgres = postgresUrl ? await createPostgresDatabase() : undefined;
    const place = {dataDir, databaseUrl: postgres?.url};
    const before = await startOn(place);
    const here = await aState(before.url);
    const {cursor} = await here.citizen.read('/requests/mine');
    const [form, key] = [here.formOf('test'), {'idempotency-key': 'lost-reply'}];
    const {body: first} = await here.citizen.post(tests, form, key);
    await here.move(await here.submit('test'), 'scheduled');
    await here.submit('test');
    const photo = `${(await here.submit('ticket')).path}/photo`;
    await here.citizen.upload(photo, 'photo', await aPicture().png().toBuffer());
    const reads = [`/requests/mine?since=${cursor}`, `${tests}/${first.id}`, '/facilities', photo];
    const answers = await Promise.all(reads.map(here.citizen.read));
    await before.stop();

    const after = await startOn(place);
    onTestFinished(() => after.stop().then(postgres?.drop));
    const citizen = here.citizen.on(after.url);
    expect(await Promise.all(reads.map(citizen.read))).toEqual(answers);
    expect((await citizen.post(tests, form, key)).body).toEqual(first);
    expect(await outcomeOf(here.register({}, citizen))).toBe('daily_limit');
  },
);

test.skipIf(postgresUrl)(
  "the embedded database syncs each write to disk, in a folder that is private and one server's alone",
  {timeout: 60_000},
  async () => {
    const server = await startOn({dataDir});
    onTestFinished(server.stop);
    const here = await aState(server.url);
    const sync = vi.spyOn(fs, 'fsyncSync');
    for (const register of times(3, () => here.register)) {
      sync.mockClear();
      expect(await outcomeOf(register())).toBe(201);
      expect(sync).toHaveBeenCalled();
    }

    for (const folder of [dataDir, `${dataDir}/postgres`])
      expect(fs.statSync(folder).mode & 0o777).toBe(0o700);
    expect(await runCommand('start', {DATA_DIR: dataDir}).ended).toMatchObject({
      exitCode: 1,
      stderr: `Another server is already using DATA_DIR (${dataDir}).\n`,
    });
  },
);
