// Redraws the PNGs in assets/ from mark.svg: npx tsx client/tools/drawIcons.mts
import {join} from 'node:path';
import sharp from 'sharp';

const ACCENT = '#1F3A8A';
const CLEAR = '#00000000';
const assets = join(import.meta.dirname, '../assets');

const icons = [
  {name: 'icon', size: 1024, markSize: 720, background: ACCENT},
  // Android's launchers may mask all but the middle 61%.
  {name: 'adaptive-icon', size: 432, markSize: 224, background: CLEAR},
  {name: 'splash', size: 512, markSize: 512, background: CLEAR},
  {name: 'notification-icon', size: 96, markSize: 96, background: CLEAR},
  {name: 'favicon', size: 48, markSize: 44, background: ACCENT},
];

for (const {name, size, markSize, background} of icons) {
  const mark = await sharp(join(assets, 'mark.svg')).resize(markSize).toBuffer();
  await sharp({create: {width: size, height: size, channels: 4, background}})
    .composite([{input: mark}])
    .png({palette: true})
    .toFile(join(assets, `${name}.png`));
}
