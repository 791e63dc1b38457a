import {cpSync} from 'node:fs';
import {join} from 'node:path';

import {readJson, root} from './commands.mjs';

/** @param {string} folder */
export async function buildServer(folder) {
  const {build} = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts'],
    outfile: join(folder, 'server.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The server workspace's own dependencies are bundled. @fastify/static is one, because only
    // our override keeps it on packages that accept Node 20, and overrides do not reach an install.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    external: Object.keys(readJson('package.json').dependencies),
  });
  cpSync(join(root, 'server/migrations'), join(folder, 'migrations'), {recursive: true});
}
