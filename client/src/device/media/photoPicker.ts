import {Directory, File, Paths} from 'expo-file-system';
import {launchImageLibraryAsync} from 'expo-image-picker';

import {reducedCopy} from './reducedCopy';

/** `key` is what a form has it stored under, so that its own upload is known from a colleague's. */
export type PickedPhoto = {uri: string; size: number; key?: string};

// The libraries leave their copies in the cache, which the system may empty under a draft.
const folder = new Directory(Paths.document, 'picked-photos');

export async function pickPhoto(): Promise<PickedPhoto | null> {
  const {assets} = await launchImageLibraryAsync({mediaTypes: 'images'});
  const original = assets?.[0];
  if (!original) return null;
  const picked = new File(
    await reducedCopy(original).finally(() => new File(original.uri).delete()),
  );
  const kept = new File(folder, picked.name);
  folder.create({idempotent: true});
  await picked.move(kept, {overwrite: true});
  return {uri: kept.uri, size: kept.size};
}

/** Rejects when the photo is gone, and must be picked again. */
export async function photoPart({uri}: PickedPhoto): Promise<Blob> {
  // Found by name, because an iOS update moves the app's folders.
  const file = new File(folder, Paths.basename(uri));
  if (!file.exists) throw new Error('The picked photo is gone.');
  return file;
}

export async function erasePickedPhotos(): Promise<void> {
  if (folder.exists) folder.delete();
}

/** Erases the photos that were sent, refused or removed. `inUse` is any text that names the rest. */
export async function eraseUnusedPhotos(inUse: string): Promise<void> {
  if (!folder.exists) return;
  for (const file of folder.list()) {
    if (!inUse.includes(Paths.basename(file.uri))) file.delete();
  }
}
