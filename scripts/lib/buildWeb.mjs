import {readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

import {runExpo} from './commands.mjs';

const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;

/** @param {string} file */
async function precompress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, {level: 9}));
}

/** @param {string} folder */
export async function buildWeb(folder) {
  const web = join(folder, 'web');
  runExpo(['export', '--platform', 'web', '--output-dir', web]);
  await rm(join(web, 'metadata.json'));
  const files = await readdir(web, {recursive: true});
  await Promise.all(
    files.filter(file => COMPRESSIBLE.test(file)).map(file => precompress(join(web, file))),
  );
}
