import {launchImageLibraryAsync} from 'expo-image-picker';

import type {PickedPhoto} from './photoPicker';

const filesByUri = new Map<string, File>();

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const {assets} = await launchImageLibraryAsync({mediaTypes: 'images'});
  if (!assets?.[0]?.file) return null;
  const {uri, file} = assets[0];
  filesByUri.set(uri, file);
  return {uri, size: file.size};
}

/** Rejects after a reload: a page keeps no hold on a picked file. */
export async function photoPart({uri}: PickedPhoto): Promise<Blob> {
  const file = filesByUri.get(uri);
  if (!file) throw new Error('The picked photo is gone.');
  return file;
}

export async function erasePickedPhotos(): Promise<void> {
  for (const uri of filesByUri.keys()) URL.revokeObjectURL(uri);
  filesByUri.clear();
}

/** A page starts with none. */
export async function eraseUnusedPhotos(_inUse: string): Promise<void> {}
