import {longestImageSide} from '@covid-health/domain';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ImagePickerAsset} from 'expo-image-picker';

/**
 * The picker hands over the camera's own file, which may be HEIC or many megabytes. Resolves to the
 * address of a copy that the server can read, no larger than it would keep.
 */
export async function reducedCopy({uri, mimeType}: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds tens of megabytes that JavaScript's collector does not see.
  const held: {release: () => void}[] = [context];
  try {
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > longestImageSide) {
      const side = image.width > image.height ? 'width' : 'height';
      image = await context.resize({[side]: longestImageSide}).renderAsync();
      held.push(image);
    }
    // As a JPEG, a drawing's clear background would turn black.
    const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await image.saveAsync({format, compress: 0.8})).uri;
  } finally {
    for (const each of held) each.release();
  }
}
