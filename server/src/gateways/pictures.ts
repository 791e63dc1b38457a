import sharp from 'sharp';

import {Refusal} from '../refusal';

const maxPixels = 120_000_000;
const longestSide = 1600;

// Only what cameras and screenshots make is read. SVG above all is a program, not a picture.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map(kind => `VipsForeignLoad${kind}Buffer`),
});
sharp.cache(false);

let lastInLine: Promise<unknown> = Promise.resolve();

/** A small file can take hundreds of megabytes to decode, so they take turns. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastInLine.then(work, work);
  lastInLine = result;
  return result;
}

/** An upright, smaller JPEG with none of the original's metadata, such as where it was taken. */
export async function reducedPicture(upload: Buffer): Promise<Buffer> {
  try {
    const picture = sharp(upload, {limitInputPixels: false, failOn: 'error'});
    const {width, height} = await picture.metadata();
    if (width * height > maxPixels) {
      throw new Refusal('too_large', {detail: 'Choose a picture of 120 megapixels or fewer.'});
    }
    return await inTurn(() =>
      picture
        .autoOrient()
        .resize(longestSide, longestSide, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg()
        .toBuffer(),
    );
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('not_an_image');
  }
}
