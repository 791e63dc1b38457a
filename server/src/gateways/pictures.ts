import {fieldError, longestImageSide} from '@covid-health/domain';
import pLimit from 'p-limit';
import sharp, {type Metadata} from 'sharp';

import {HttpError, tryAgainIn} from '../httpError';

const maxSide = 65_535;
const maxWaiting = 40;

// Only what cameras and screenshots make is read. SVG above all is a program, not a picture.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map(kind => `VipsForeignLoad${kind}Buffer`),
});
sharp.cache(false);

// A small file can take hundreds of megabytes to decode, so they take turns.
const decodeQueue = pLimit(1);

/** What cameras make is decoded a strip at a time. The other kinds are held whole in memory. */
function refuseIfTooBig({width, height, format, isProgressive}: Metadata): void {
  const megapixels = ['jpeg', 'png'].includes(format) && !isProgressive ? 120 : 25;
  const errors = [fieldError('file', 'too_many_pixels')];
  if (width * height > megapixels * 1e6) {
    throw new HttpError('too_large', {
      detail: `Choose a picture of ${megapixels} megapixels or fewer.`,
      errors,
    });
  }
  if (Math.max(width, height) > maxSide) {
    throw new HttpError('too_large', {
      detail: 'Choose a picture that is less long and thin.',
      errors,
    });
  }
}

/** An upright, smaller JPEG with none of the original's metadata, such as where it was taken. */
export async function reducedPicture(upload: Buffer): Promise<Buffer> {
  try {
    const picture = sharp(upload, {limitInputPixels: false, failOn: 'error'});
    refuseIfTooBig(await picture.metadata());
    const waiting = decodeQueue.activeCount + decodeQueue.pendingCount;
    if (waiting >= maxWaiting) throw tryAgainIn('slow_down', 10_000);
    return await decodeQueue(() =>
      picture
        .autoOrient()
        .resize(longestImageSide, longestImageSide, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg()
        .toBuffer(),
    );
  } catch (error) {
    throw error instanceof HttpError ? error : new HttpError('not_an_image');
  }
}
