import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';

import {buildServer} from './buildServer.mjs';
import {buildWeb} from './buildWeb.mjs';
import {root} from './commands.mjs';
import {fingerprint} from './fingerprint.mjs';

const dist = join(root, 'dist');
const SHARED_INPUTS = ['domain/src', 'package-lock.json', 'scripts/lib', 'tsconfig.base.json'];

const targets = {
  server: {
    title: 'the server',
    inputs: ['server/src', 'server/migrations', 'server/folders.ts'],
    setting: undefined,
    outputs: ['migrations', 'server.js'],
    build: buildServer,
  },
  web: {
    title: 'the web app',
    inputs: ['client'],
    setting: process.env.EXPO_PUBLIC_SENTRY_DSN,
    outputs: ['web'],
    build: buildWeb,
  },
};

/**
 * By renaming, so that a running server or another build never meets half an output.
 * @param {string} draftFolder
 * @param {string} output
 */
function publish(draftFolder, output) {
  const place = join(dist, output);
  if (statSync(place, {throwIfNoEntry: false})?.isDirectory()) {
    renameSync(place, join(draftFolder, `${output}.old`));
  }
  renameSync(join(draftFolder, output), place);
}

/** @param {keyof typeof targets} name */
export async function buildIfNeeded(name) {
  const {title, inputs, setting, outputs, build} = targets[name];
  const stamp = join(dist, `.${name}-fingerprint`);
  const wanted = fingerprint([...SHARED_INPUTS, ...inputs], setting);
  const complete = [stamp, ...outputs.map(output => join(dist, output))].every(existsSync);
  if (complete && readFileSync(stamp, 'utf8') === wanted) return;

  console.log(`Building ${title}.`);
  mkdirSync(dist, {recursive: true});
  const draftFolder = mkdtempSync(join(dist, '.draft-'));
  const removeDraft = () => rmSync(draftFolder, {recursive: true, force: true});
  process.once('exit', removeDraft);
  await build(draftFolder);
  for (const output of outputs) publish(draftFolder, output);
  writeFileSync(stamp, wanted);
  removeDraft();
}
