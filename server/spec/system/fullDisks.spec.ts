import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {expect, test, vi} from 'vitest';

import {aSmallDisk, freePort, onceListening} from './support';
import {aState} from '../factories/state';
import {Client, outcomeOf, tallyOf, times} from '../support/client';
import {aCluster} from '../support/cluster';
import {aPlace} from '../support/databases';
import {bundle, runCommand, runProgram, startProcess} from '../support/processes';

const soon = {timeout: 20_000};
const healthAt = (url: string) => () => outcomeOf(new Client(url).get('/health'));

/** Noise, which no compression makes small. */
function aHeavyPhoto() {
  const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
  const create = {width: 1600, height: 1600, channels: 3, background: 'grey', noise} as const;
  return sharp({create}).jpeg().toBuffer();
}

test('health is 503 while the disk of PostgreSQL is full, and reads go on', async () => {
  const disk = aSmallDisk(100);
  const {url} = await startProcess({DATABASE_URL: (await aCluster(disk.folder)).url});
  const {citizen, submit} = await aState(url);
  const ticket = await submit('ticket');
  const photo = await aHeavyPhoto();
  const upload = () => outcomeOf(citizen.upload(`${ticket.path}/photo`, 'photo', photo));
  expect(await healthAt(url)()).toBe(200);

  disk.fill();
  await expect.poll(healthAt(url), soon).toBe('unavailable');
  expect([await upload(), await outcomeOf(citizen.get(ticket.path))]).toEqual(['unavailable', 200]);
  disk.free();
  expect([await healthAt(url)(), await upload()]).toEqual([200, 200]);
});

test('the embedded database gives 503 on a full disk, and exits if it needs a WAL file', async () => {
  const disk = aSmallDisk(150);
  const env = {DATA_DIR: disk.folder};
  const server = await startProcess(env);
  const {citizen, submit} = await aState(server.url);
  const photo = await aHeavyPhoto();
  const ticket = await submit('ticket');
  const upload = () => outcomeOf(citizen.upload(`${ticket.path}/photo`, 'photo', photo));

  disk.fill();
  await expect.poll(healthAt(server.url), soon).toBe('unavailable');
  expect(await upload()).toBe('unavailable');
  disk.free();
  expect([await healthAt(server.url)(), await upload()]).toEqual([200, 200]);

  // There is always room for a photo's rows, and never for the 16 MB of a new WAL file.
  for (let uploads = 0; uploads < 60; uploads++) {
    disk.fill(8);
    const outcome = await upload().catch(() => 'cut off');
    disk.free();
    if (outcome !== 200) break;
  }
  await vi.waitUntil(() => server.child.exitCode !== null, soon);
  expect(await server.ended).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^The database in DATA_DIR has stopped .*No space left.*\n$/),
  });

  disk.fill();
  expect(await runCommand('start', env).ended).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^The database in DATA_DIR cannot be .*No space left.*\n$/),
  });
  disk.free();
  const {url} = await startProcess(env);
  expect(await outcomeOf(citizen.on(url).get(`${ticket.path}/photo`))).toBe(200);
});

test("the server goes on while its log's disk is full, and logs again afterwards", async () => {
  const disk = aSmallDisk(1);
  const [log, port] = [path.join(disk.folder, 'log'), await freePort()];
  const env = {...(await aPlace()).env, PORT: String(port)};
  const server = runProgram('sh', ['-c', 'exec "$@" >>"$0"', log, process.execPath, bundle], env);
  await onceListening(port);
  const nobody = new Client(`http://127.0.0.1:${port}`);

  disk.fill();
  expect(await tallyOf(times(200, () => nobody.get('/me')))).toEqual({signed_out: 200});
  expect(await outcomeOf(nobody.get('/health'))).toBe(200);
  disk.free();
  await nobody.get('/requests/mine');
  await expect.poll(() => fs.readFileSync(log, 'utf8')).toContain('"route":"/requests/mine"');

  disk.fill();
  await tallyOf(times(50, () => nobody.get('/me')));
  expect(await server.stop('SIGTERM')).toMatchObject({exitCode: 0, stderr: ''});
});
