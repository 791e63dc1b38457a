import {maxImageBytes} from '@covid-health/domain';
import {randomBytes} from 'node:crypto';

import {erasePickedPhotos, photoPart, pickPhoto} from './photoPicker';
import {device} from '../../../spec/support/device';

const sharp = hostNode.sharp();
const aPicture = (width, height, background = 'teal') =>
  sharp({create: {width, height, channels: 4, background}});

async function pick(bytes) {
  device.setPhotoToPick(bytes);
  const photo = await pickPhoto();
  return {photo, kept: await sharp(device.files().get(photo.uri)).metadata()};
}

test('only the copy that will be sent is kept, out of the cache, until it is erased', async () => {
  const {photo, kept} = await pick(await aPicture(40, 30).jpeg().toBuffer());
  expect(photo).toEqual({uri: expect.stringMatching('^file:///documents/'), size: kept.size});
  expect(kept).toMatchObject({width: 40, height: 30});
  expect([...device.files().keys()]).toEqual([photo.uri]);
  await erasePickedPhotos();
  expect(device.files().size).toBe(0);
  await expect(photoPart(photo)).rejects.toThrow('gone');
});

test('a large camera photo of a kind that the server cannot read becomes a small, upright JPEG', async () => {
  // TIFF stands in for HEIC, which nothing here can write.
  const raw = {width: 2000, height: 1000, channels: 3};
  const original = await sharp(randomBytes(6e6), {raw})
    .withMetadata({orientation: 6})
    .tiff({compression: 'none'})
    .toBuffer();
  expect(original.length).toBeGreaterThan(maxImageBytes);
  const {photo, kept} = await pick(original);
  expect(kept).toMatchObject({format: 'jpeg', width: 800, height: 1600});
  expect(photo.size).toBeLessThan(maxImageBytes);
});

test('a drawing keeps its clear background', async () => {
  const {kept} = await pick(await aPicture(3200, 100, 'transparent').png().toBuffer());
  expect(kept).toMatchObject({format: 'png', hasAlpha: true, width: 1600, height: 50});
});

test('a file that is no picture is refused, and no copy is left', async () => {
  device.setPhotoToPick(Buffer.from('no picture'));
  await expect(pickPhoto()).rejects.toThrow();
  expect(device.files().size).toBe(0);
});

test('closing the picker gives null', async () => {
  expect(await pickPhoto()).toBeNull();
});
