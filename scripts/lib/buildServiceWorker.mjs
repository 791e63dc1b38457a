import {createHash} from 'node:crypto';
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {browsers} from './bundleWeb.mjs';
import {root} from './commands.mjs';

// Crash reports are large, and of no use without a network.
const NOT_KEPT = /^sentry-|^page-|\.(br|gz)$/;

/** @param {string} web The folder of a finished web build. */
export async function buildServiceWorker(web) {
  const {build} = await import('esbuild');
  const page = await readFile(join(web, 'index.html'));
  const names = (await readdir(join(web, 'static'))).filter(name => !NOT_KEPT.test(name)).sort();
  const id = createHash('sha256').update(page).update(names.join()).digest('hex').slice(0, 16);
  // Under a name of its own, so that a server still on another release cannot answer with its page.
  const pageName = `page-${id}.html`;
  await writeFile(join(web, 'static', pageName), page);
  const addressOf = (/** @type {string} */ name) => `/app/static/${name}`;
  await build({
    absWorkingDir: root,
    entryPoints: ['client/serviceWorker/index.ts'],
    outfile: join(web, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: browsers,
    define: {
      'process.env.NODE_ENV': '"production"',
      RELEASE: JSON.stringify({id, page: addressOf(pageName), files: names.map(addressOf)}),
    },
  });
}
