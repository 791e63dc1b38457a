import {defineConfig, globalIgnores} from 'eslint/config';
import universe from 'eslint-config-universe/flat/native.js';
import promise from 'eslint-plugin-promise';
import reactNative from 'eslint-plugin-react-native';
import accessibility from 'eslint-plugin-react-native-a11y';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const root = import.meta.dirname;
const source = ['{domain,server,client}/src/**/*.{ts,tsx}', 'client/{App.tsx,index.ts}'];
const tests = ['**/*.{test,spec}.{ts,tsx}', '**/spec/**', 'e2e/**'];

/** Each layer may import the ones after it, and none before it. */
function oneWay(base, layers) {
  const paths = layers.map(layer => layer.map(folder => `${base}/${folder}`));
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1).flat(),
    message: `Imports run ${layers.map(layer => layer.join(', ')).join(' → ')}.`,
  }));
}

const importZones = [
  ...oneWay('server/src', [
    ['cli.ts', 'server.ts', 'app.ts'],
    ['controllers', 'jobs', 'demo', 'backup'],
    ['http'],
    ['services'],
    ['models', 'gateways'],
    ['db'],
  ]),
  ...oneWay('client/src', [
    ['app'],
    ['features'],
    ['components'],
    ['api'],
    ['utils'],
    ['device'],
    ['locales'],
  ]),
  {target: 'client', from: 'server', message: 'The app and the server share only the domain.'},
  {target: 'server', from: 'client', message: 'The app and the server share only the domain.'},
  {target: 'domain', from: ['client', 'server'], message: 'The domain stands alone.'},
];

function forbidImports(files, regex, message) {
  return {
    files: [files],
    ignores: tests,
    rules: {'no-restricted-imports': ['error', {patterns: [{regex, message}]}]},
  };
}

// Node and browsers have these, so no test would notice that the phones' engine does not.
const notInHermes = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|ListFormat|RelativeTimeFormat|Segmenter)$/]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
].map(selector => ({selector, message: 'Hermes, which runs the phone app, lacks this.'}));

export default defineConfig(
  globalIgnores(['**/{dist,.expo}/', '{data,test-results}/', 'client/{android,ios,generated}/']),
  universe,
  promise.configs['flat/recommended'],
  {
    languageOptions: {ecmaVersion: 'latest'},
    settings: {react: {version: '19.2'}, 'import/ignore': ['node_modules']},
    rules: {
      // `void` marks a promise that is not awaited on purpose.
      'no-void': 'off',
      'promise/always-return': ['error', {ignoreLastCallback: true}],
      // Takes any function whose first parameter is `error` for a Node callback.
      'promise/no-promise-in-callback': 'off',
      // TypeScript checks these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {files: ['**/*.{ts,tsx}'], rules: {'@typescript-eslint/no-explicit-any': 'error'}},
  {files: ['**/*.mts'], extends: [tseslint.configs.recommended]},
  {
    files: source,
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', {basePath: root, zones: importZones}],
      'no-console': 'error',
    },
  },
  forbidImports(
    'server/src/controllers/**',
    '^(drizzle-orm|pg)(/|$)|/(models|db)/',
    'A controller calls a service.',
  ),
  forbidImports(
    'server/src/services/**',
    '^(drizzle-orm|pg|@?fastify)(/|$)',
    'SQL belongs in a model, and HTTP in a controller.',
  ),
  forbidImports(
    'server/src/models/**',
    '^@?fastify|/httpError$',
    'A model refuses nobody. A service does.',
  ),
  forbidImports('domain/src/**', '^(?!\\.|zod$)', 'The domain imports nothing but zod.'),
  {
    files: ['client/src/**/*.ts', 'client/index.ts'],
    ignores: tests,
    rules: {'no-restricted-syntax': ['error', ...notInHermes]},
  },
  {
    files: ['domain/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...notInHermes,
        {
          selector: [
            'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="Date"]',
          ].join(),
          message: 'The domain has no clock. Take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    plugins: {'react-native': reactNative, 'react-native-a11y': accessibility},
    rules: {
      ...accessibility.configs.basic.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['client/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...notInHermes,
        {
          selector: [
            'JSXText[value=/[A-Za-z]/]',
            'JSXAttribute[name.name=/^(title|placeholder)$|[lL]abel$|^accessibilityHint$/] > Literal[value=/[A-Za-z]/]',
          ].join(),
          message: 'Text that people read comes from the translations.',
        },
      ],
    },
  },
  {files: tests, rules: {'@typescript-eslint/no-explicit-any': 'off'}},
);
