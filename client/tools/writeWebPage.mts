// The web build's page, manifest and icons: writeWebPage.mts <folder> <entry> <its imports>...
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';

import {firstPage, webManifest} from './firstPage.mjs';

const [folder = '', entry, ...imports] = process.argv.slice(2);
const client = join(import.meta.dirname, '..');

async function drawIcon(source: string, size: number): Promise<string> {
  const name = `icon-${size}.png`;
  await sharp(join(client, 'assets', source))
    .resize(size)
    .png({colours: 16})
    .toFile(join(folder, name));
  return `/app/${name}`;
}

const icons = await Promise.all(
  [192, 512].map(async size => ({
    src: await drawIcon('icon.png', size),
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
);
await writeFile(join(folder, 'manifest.json'), JSON.stringify(webManifest(icons)));

const links = [
  `<link rel="icon" href="${await drawIcon('favicon.png', 48)}" />`,
  '<link rel="apple-touch-icon" href="/app/icon-192.png" />',
  '<link rel="manifest" href="/app/manifest.json" />',
];
const scripts = [
  ...imports.map(address => `<link rel="modulepreload" href="${address}" />`),
  `<script type="module" src="${entry}"></script>`,
];
const template = await readFile(join(client, 'public/index.html'), 'utf8');
await writeFile(join(folder, 'index.html'), firstPage(template, links, scripts));
