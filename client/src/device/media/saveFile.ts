import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

export type FileToSave = {name: string; mimeType: string; bytes: Uint8Array};

const folder = new Directory(Paths.cache, 'saved-files');

export async function saveFile({name, mimeType, bytes}: FileToSave): Promise<void> {
  const file = new File(folder, name);
  file.create({intermediates: true, overwrite: true});
  file.write(bytes);
  // The file stays, since the receiving app may read it after the sheet has closed.
  await shareAsync(file.uri, {mimeType});
}

export async function eraseSavedFiles(): Promise<void> {
  if (folder.exists) folder.delete();
}
