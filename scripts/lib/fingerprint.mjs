import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {root} from './commands.mjs';

const NOT_AN_INPUT = /^(node_modules|\.expo|android|ios|generated|spec)$|\.test\.tsx?$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function inputFiles(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter(name => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap(name => inputFiles(join(path, name)));
}

/**
 * @param {string[]} paths Files and folders, from the repository's root.
 * @param {string} [setting] Anything else that the result depends on.
 */
export function fingerprint(paths, setting = '') {
  const hash = createHash('sha256').update(setting);
  for (const file of paths.flatMap(inputFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}
