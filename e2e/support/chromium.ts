import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = names.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  const chromium = process.env.CHROMIUM_PATH ?? onPath;
  if (!chromium) throw new Error('Put Chromium on the PATH, or name it in CHROMIUM_PATH.');
  return chromium;
}
