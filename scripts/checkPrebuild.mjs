import {strFromU8, unzipSync} from 'fflate';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sharp from 'sharp';

import {readJson, root, runExpo} from './lib/commands.mjs';

// docs/phone-builds.md says what each is for.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
];
const IOS_PERMISSIONS = ['LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'];

/** Gradle merges these into the app's own manifest. */
function libraryManifests() {
  const fromSource = Object.keys(readJson('package-lock.json').packages)
    .filter(path => path.includes('node_modules/'))
    .map(path => join(root, path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(file => readFileSync(file, 'utf8'));
  const notifeeLibs = join(root, 'node_modules/@notifee/react-native/android/libs');
  const fromArchives = readdirSync(notifeeLibs, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.aar'))
    .map(file => unzipSync(readFileSync(join(notifeeLibs, file)))['AndroidManifest.xml'])
    .map(bytes => strFromU8(bytes ?? assert.fail("Notifee's archive has no manifest.")));
  return [...fromSource, ...fromArchives];
}

/** @param {string[]} manifests */
function mergedPermissions(manifests) {
  const tags = manifests.join('').match(/<uses-permission[^>]*>/g) ?? [];
  const nameOf = (/** @type {string} */ tag) =>
    /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1];
  const removed = tags.filter(tag => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter(name => !removed.includes(name)).sort();
}

/**
 * @param {string} generated
 * @param {string} asset
 */
async function assertDrawnFrom(generated, asset) {
  const thumbnail = (/** @type {string} */ file) =>
    sharp(file).flatten().resize(16, 16).removeAlpha().raw().toBuffer();
  const theirs = await thumbnail(generated);
  const ours = await thumbnail(join(root, 'client/assets', asset));
  const difference = ours.reduce((sum, value, at) => sum + Math.abs(value - (theirs[at] ?? 0)), 0);
  assert.ok(difference / ours.length < 4, `${generated} does not look like ${asset}.`);
}

const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
process.once('exit', () => rmSync(copy, {recursive: true}));
const client = join(copy, 'client');
symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
for (const input of ['app.config.ts', 'package.json', 'assets', 'tools']) {
  cpSync(join(root, 'client', input), join(client, input), {recursive: true});
}
// In a process of its own, as Gradle reads it for each build.
const readConfig = "require('expo/config').getConfig(process.cwd()).exp.extra.hasAndroidMapsKey";
const showsMap = () =>
  JSON.parse(
    String(execFileSync(process.execPath, ['-p', `JSON.stringify(${readConfig})`], {cwd: client})),
  );
process.env.ANDROID_MAPS_KEY = 'not-a-real-key';
assert.equal(showsMap(), false, 'The map would show before its key is in the manifest.');
runExpo(['prebuild', '--no-install'], {cwd: client, env: {BUILD_NUMBER: '42'}});
assert.equal(showsMap(), true, 'The map would not show though its key is in the manifest.');

const android = join(client, 'android/app/src/main');
const manifest = readFileSync(join(android, 'AndroidManifest.xml'), 'utf8');
assert.deepEqual(mergedPermissions([manifest, ...libraryManifests()]), ANDROID_PERMISSIONS);
assert.match(readFileSync(join(android, '../../build.gradle'), 'utf8'), /versionCode 42\n/);
assert.match(manifest, /android:allowBackup="false"/);
const [application] = readdirSync(android, {recursive: true, encoding: 'utf8'}).filter(file =>
  file.endsWith('MainApplication.kt'),
);
assert.match(
  readFileSync(
    join(android, application ?? assert.fail('There is no MainApplication.kt.')),
    'utf8',
  ),
  /setOkHttpClientFactory[^]*HTTP_1_1[^]*loadReactNative\(this\)/,
);
for (const [generated, asset] of Object.entries({
  'mipmap-xxxhdpi/ic_launcher_foreground.webp': 'adaptive-icon.png',
  'drawable-xxxhdpi/notification_icon.png': 'notification-icon.png',
})) {
  await assertDrawnFrom(join(android, 'res', generated), asset);
}

const ios = join(client, 'ios/CovidHealthServices');
const usages = readFileSync(join(ios, 'Info.plist'), 'utf8').match(
  /(?<=NS)\w+(?=UsageDescription)/g,
);
assert.match(readFileSync(join(ios, 'Info.plist'), 'utf8'), /CFBundleVersion<\/key>\s*<string>42</);
assert.deepEqual(usages?.sort(), IOS_PERMISSIONS);
await assertDrawnFrom(
  join(ios, 'Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
  'icon.png',
);

console.log(
  'The native projects have only our permissions, no Android backup, our icons and the build number.',
);
