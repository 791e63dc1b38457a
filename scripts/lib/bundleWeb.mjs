import {basename, join} from 'node:path';

import {root} from './commands.mjs';
import {cutIconFont, dropUnusedModules, keepFirstPartWhole, narrowIndexes} from './webPlugins.mjs';

const client = join(root, 'client');
export const browsers = ['chrome80', 'firefox78', 'safari15'];
const SOURCES = ['.tsx', '.ts', '.mjs', '.jsx', '.js'];

/**
 * With esbuild and not Metro, which keeps a library's unused exports, and puts whatever two later
 * downloads share into the first. Returns the names of the entry file and of those that it imports.
 * @param {string} folder
 */
export async function bundleWeb(folder) {
  const {build} = await import('esbuild');
  const {metafile} = await build({
    absWorkingDir: client,
    entryPoints: ['index.ts'],
    outdir: join(folder, 'static'),
    publicPath: '/app/static',
    entryNames: '[name]-[hash]',
    bundle: true,
    splitting: true,
    format: 'esm',
    target: browsers,
    charset: 'utf8',
    minify: true,
    legalComments: 'eof',
    metafile: true,
    jsx: 'automatic',
    mainFields: ['browser', 'module', 'main'],
    resolveExtensions: [...SOURCES.map(ending => `.web${ending}`), ...SOURCES, '.json'],
    loader: {'.js': 'jsx', '.png': 'file', '.ttf': 'file'},
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
      'process.env.EXPO_PUBLIC_SENTRY_DSN': JSON.stringify(
        process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
      ),
    },
    plugins: [cutIconFont, dropUnusedModules, narrowIndexes, keepFirstPartWhole],
  });
  return Object.entries(metafile.outputs)
    .filter(([, {entryPoint}]) => entryPoint === 'index.ts')
    .flatMap(([file, {imports}]) => [
      file,
      ...imports.filter(({kind}) => kind === 'import-statement').map(({path}) => path),
    ])
    .map(file => basename(file));
}
