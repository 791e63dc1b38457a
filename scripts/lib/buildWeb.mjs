import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, gzip} from 'node:zlib';

import {buildServiceWorker} from './buildServiceWorker.mjs';
import {bundleWeb} from './bundleWeb.mjs';
import {runTool} from './commands.mjs';

const COMPRESSIBLE = /\.(html|js|json|svg|ttf)$/;

/** @param {string} file */
async function precompress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, {level: 9}));
}

/** @param {string} folder */
export async function buildWeb(folder) {
  const web = join(folder, 'web');
  runTool('tsx', ['client/tools/cutIconFont.mts']);
  const scripts = (await bundleWeb(web)).map(name => `/app/static/${name}`);
  runTool('tsx', ['client/tools/writeWebPage.mts', web, ...scripts]);
  await buildServiceWorker(web);
  const files = await readdir(web, {recursive: true});
  await Promise.all(
    files.filter(file => COMPRESSIBLE.test(file)).map(file => precompress(join(web, file))),
  );
}
