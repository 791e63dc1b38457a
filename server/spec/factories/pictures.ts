import {crc32} from 'node:zlib';
import sharp from 'sharp';

export function aPicture(width = 40, height = 20) {
  return sharp({create: {width, height, channels: 3, background: 'teal'}, limitInputPixels: false});
}

/** A tiny PNG whose heading claims a size that would take gigabytes to decode. */
export async function aPngClaiming(width: number, height: number, progressive = false) {
  const png = await aPicture().png({progressive}).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}
