import {readFileSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

import {root} from './commands.mjs';
import unusedSentryPackages from '../../client/tools/unusedSentryPackages.js';

/** @typedef {import('esbuild').Plugin} Plugin */

const client = join(root, 'client');
const ICON_FONT_FILE = /^\.\/vendor\/.*\/(MaterialCommunityIcons\.(?:ttf|json))$/;

/** @type {Plugin} */
export const cutIconFont = {
  name: 'cut-icon-font',
  setup(build) {
    build.onResolve({filter: ICON_FONT_FILE}, ({path}) => ({
      path: join(client, 'generated', path.replace(ICON_FONT_FILE, '$1')),
    }));
  },
};

const UNUSED_MODULES = [
  unusedSentryPackages,
  // For expo-font's rendering on a server.
  /^node:async_hooks$/,
  // Only the server turns zod's schemas into JSON Schema, or reads limits such as `maxLength` off them.
  /^\.\.\/core\/(json-schema-processors|to-json-schema)\.js$/,
  // Our lists and our header are our own.
  /^\.\/components\/Animated(Flat|Section)List$/,
  /^\.\/Header\/Header(BackButton)?\.js$/,
];

/**
 * Libraries import these whether or not they are used.
 * @type {Plugin}
 */
export const dropUnusedModules = {
  name: 'drop-unused-modules',
  setup(build) {
    for (const filter of UNUSED_MODULES) {
      build.onResolve({filter}, ({path}) => ({path, namespace: 'empty'}));
    }
    build.onLoad({filter: /./, namespace: 'empty'}, () => ({contents: 'module.exports = {};'}));
    // The tab bar alone needs a FlatList, and so brings it along.
    build.onLoad(
      {filter: /react-native-tab-view.*TabBar\.js$/, namespace: 'file'},
      async ({path}) => {
        const source = (await readFile(path, 'utf8')).replace('Animated.FlatList', 'TabList');
        const list =
          'react-native-web/dist/vendor/react-native/Animated/components/AnimatedFlatList';
        return {contents: `import TabList from '${list}';${source}`};
      },
    );
  },
};

const INDEXES = {
  'react-native': join(root, 'node_modules/react-native-web/dist/index.js'),
  '@react-navigation/elements': join(
    root,
    'node_modules/@react-navigation/elements/lib/module/index.js',
  ),
  '@covid-health/domain': join(root, 'domain/src/index.ts'),
};

/**
 * Each line of an index, with the names that it exports.
 * @param {string} index
 */
function exportsOf(index) {
  return readFileSync(index, 'utf8')
    .split('\n')
    .map(line => {
      const file = /^export \* from '(.*)'/.exec(line)?.[1];
      const source = file ? readFileSync(join(index, '..', `${file}.ts`), 'utf8') : line;
      const names = source.matchAll(/^export (?:const|function|class|\{(?: default as)?) (\w+)/gm);
      return {line, names: [...names].map(([, name = '']) => name)};
    });
}

/**
 * Shows each importer only the lines of an index that it names. Otherwise whatever any screen takes
 * from that index goes into the first download.
 * @type {Plugin}
 */
export const narrowIndexes = {
  name: 'narrow-indexes',
  setup(build) {
    for (const [name, index] of Object.entries(INDEXES)) {
      const lines = exportsOf(index);
      build.onResolve({filter: new RegExp(`^${name}$`)}, ({importer}) => ({
        path: importer,
        namespace: name,
        sideEffects: false,
      }));
      build.onLoad({filter: /./, namespace: name}, async ({path: importer}) => {
        const words = new Set((await readFile(importer, 'utf8')).match(/\w+/g));
        const used = lines.filter(({names}) => names.some(word => words.has(word)));
        const contents = ['export {};', ...used.map(({line}) => line)].join('\n');
        return {contents, resolveDir: join(index, '..')};
      });
    }
  },
};

/**
 * Tells esbuild that later parts always follow the first, which then stays one file and compresses
 * better. Such a part has named exports only.
 * @type {Plugin}
 */
export const keepFirstPartWhole = {
  name: 'keep-first-part-whole',
  setup(build) {
    build.onResolve({filter: /^\./}, ({kind, path, resolveDir}) =>
      kind === 'dynamic-import' && !path.endsWith('.json')
        ? {path: join(resolveDir, path), namespace: 'later'}
        : null,
    );
    build.onLoad({filter: /./, namespace: 'later'}, ({path}) => ({
      contents: `import './index'; export * from ${JSON.stringify(path)};`,
      resolveDir: client,
    }));
  },
};
