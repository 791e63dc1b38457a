import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

import {root, runExpo} from './lib/commands.mjs';
import {installIfNeeded} from './lib/install.mjs';

const MAX_BUNDLE_BYTES = 5_500_000;
const folder = join(root, 'dist/phones');

installIfNeeded();

// With source maps, Hermes leaves its debugging tables out of the bundle, as in a Gradle release build.
runExpo(['export', '-p', 'android', '-p', 'ios', '--source-maps', '--output-dir', folder], {
  env: {EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://covid.example'},
});

const {fileMetadata} = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios']) {
  const {size} = statSync(join(folder, fileMetadata[platform].bundle));
  console.log(`The ${platform} bundle is ${(size / 1e6).toFixed(2)} MB.`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `That is over the limit of ${MAX_BUNDLE_BYTES / 1e6} MB.`);
}

await import('./checkPrebuild.mjs');
