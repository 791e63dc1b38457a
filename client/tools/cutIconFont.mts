import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';

const require = createRequire(import.meta.url);
const subsetFont: (font: Buffer, text: string) => Promise<Buffer> = require('subset-font');

const {iconNames}: {iconNames: string[]} = require('../src/device/icons/iconNames');

const vendor = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const folder = join(import.meta.dirname, '../generated');

// Another build may be reading the file.
async function replaceFile(name: string, content: Buffer | string): Promise<void> {
  const draft = join(folder, `${name}.${process.pid}`);
  await writeFile(draft, content);
  await rename(draft, join(folder, name));
}

const allGlyphs: Record<string, number> = require(
  `${vendor}/glyphmaps/MaterialCommunityIcons.json`,
);
const glyphs = iconNames.map(name => {
  const codePoint = allGlyphs[name];
  if (!codePoint) throw new Error(`iconNames.ts lists "${name}", which the icon font lacks.`);
  return [name, codePoint] as const;
});
const font = await subsetFont(
  await readFile(require.resolve(`${vendor}/Fonts/MaterialCommunityIcons.ttf`)),
  String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
);

await mkdir(folder, {recursive: true});
await replaceFile('MaterialCommunityIcons.ttf', font);
await replaceFile('MaterialCommunityIcons.json', JSON.stringify(Object.fromEntries(glyphs)));
