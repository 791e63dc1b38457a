import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const root = join(import.meta.dirname, '../..');

/** @typedef {{cwd?: string, env?: Record<string, string>}} Options */

/** @param {string} path From the repository's root. */
export function readJson(path) {
  return JSON.parse(readFileSync(join(root, path), 'utf8'));
}

/**
 * Ends this process if the command fails; the command has already said why.
 * @param {string} command
 * @param {string[]} args
 * @param {Options & {shell?: boolean}} [options]
 */
export function run(command, args, {cwd = root, env, shell} = {}) {
  const {status, error} = spawnSync(command, args, {
    cwd,
    env: {...process.env, ...env},
    shell,
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} packageName */
export function scriptOf(packageName) {
  const folder = join('node_modules', packageName);
  const {bin} = readJson(join(folder, 'package.json'));
  return join(root, folder, typeof bin === 'string' ? bin : Object.values(bin)[0]);
}

/**
 * Runs an installed package's command, whether or not npm has put it on the PATH.
 * @param {string} packageName
 * @param {string[]} args
 * @param {Options} [options]
 */
export function runTool(packageName, args, options) {
  run(process.execPath, [scriptOf(packageName), ...args], options);
}

export const expoEnv = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'};

/**
 * @param {string[]} args
 * @param {Options} [options]
 */
export function runExpo(args, {cwd = join(root, 'client'), env} = {}) {
  runTool('expo', args, {
    cwd,
    env: {CI: '1', ...expoEnv, NODE_ENV: 'production', ...env},
  });
}
