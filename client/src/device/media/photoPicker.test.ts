import {erasePickedPhotos, photoPart, pickPhoto} from './photoPicker';
import {device} from '../../../spec/support/device';

test('a picked photo is kept out of the cache, with its size, until it is erased', async () => {
  device.setPhotoToPick(new Uint8Array(1234));
  const photo = await pickPhoto();
  expect(photo).toEqual({uri: expect.stringMatching('^file:///documents/'), size: 1234});
  await erasePickedPhotos();
  expect(device.files().size).toBe(0);
  await expect(photoPart(photo)).rejects.toThrow('gone');
});

test('closing the picker gives null', async () => {
  expect(await pickPhoto()).toBeNull();
});
