import {addDays} from '@covid-health/domain';
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';

import {aState} from '../factories/state';
import {outcomeOf} from '../support/client';
import {onceServing, runProgram} from '../support/processes';

const checkout = path.resolve(import.meta.dirname, '../../..');

/** As from a shell, without what npm and Vitest have told this process. */
function npm(cwd: string, ...args: string[]) {
  const isOurs = /^(NODE_ENV|npm_(package|lifecycle|config_(local_prefix|workspace)))/;
  const env = Object.entries(process.env).filter(([name]) => !isOurs.test(name));
  return promisify(execFile)('npm', args, {cwd, env: Object.fromEntries(env)});
}

const sources = {
  tarball: async (folder: string) => {
    await npm(checkout, 'pack', '--pack-destination', folder);
    return fs.readdirSync(folder).map(file => path.join(folder, file));
  },
  // This one holds what is committed, not what is in the working tree.
  git: async () => [`git+${pathToFileURL(checkout).href}`],
};

test.each(['tarball', 'git'] as const)('installed from %s, it does the main job', async source => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'covid-health-package-'));
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  const wanted = await sources[source](folder);
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  const {stderr} = await npm(folder, 'install', '--no-audit', '--prefer-offline', ...wanted);
  expect(stderr).not.toContain('EBADENGINE');
  const installed = fs.readdirSync(path.join(folder, 'node_modules'));
  expect(installed.filter(name => /expo|react|metro|esbuild/.test(name))).toEqual([]);

  const command = path.join(folder, 'node_modules/.bin/covid-health-services');
  const run = (...args: string[]) => runProgram(command, args, {}, folder);
  const server = await onceServing(run());
  const {citizen, submit, move} = await aState(server.url);
  const preferredDate = addDays((await citizen.read('/health')).today, 1);
  const {cursor} = await citizen.read('/requests/mine');
  const {ref} = await move(await submit('test', {preferredDate}), 'scheduled');
  expect((await citizen.read(`/requests/mine?since=${cursor}`)).pushes).toMatchObject([
    {ref, to: 'scheduled', slotDate: preferredDate},
  ]);

  const page: string = await citizen.read('/app/');
  const scripts = await Promise.all(page.match(/\/app\/[^"]+\.js(?=")/g)?.map(citizen.read) ?? []);
  const assets = scripts.join().match(/\/app\/[^"]+\.(js|ttf|png)(?=")/g) ?? [];
  expect(assets).not.toEqual([]);
  for (const asset of assets)
    expect([asset, await outcomeOf(citizen.get(asset))]).toEqual([asset, 200]);

  const viaKannelModule = {
    SMS_GATEWAY_URL: `${server.url}/health`,
    SMS_GATEWAY_MODULE: 'node_modules/covid-health-services/deploy/kannel.mjs',
  };
  const testText = runProgram(command, ['test-text', '9876500000'], viaKannelModule, folder);
  // The module's GET finds the health check, whose 200 is not Kannel's 202.
  expect((await testText.ended).stdout).toContain('It was not sent (status 200');

  expect(await run('backup', 'pilot.backup').ended).toMatchObject({exitCode: 0});
  expect(await server.stop('SIGTERM')).toMatchObject({exitCode: 0, stderr: ''});
  const modeOf = (name: string) => fs.statSync(path.join(folder, name)).mode & 0o777;
  expect([modeOf('data'), modeOf('pilot.backup')]).toEqual([0o700, 0o600]);
});
