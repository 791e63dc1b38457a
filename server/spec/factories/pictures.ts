import sharp from 'sharp';

export function aPicture(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}, limitInputPixels: false});
}
