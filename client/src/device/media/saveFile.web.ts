import type {FileToSave} from './saveFile';

const objectUrls: string[] = [];

export async function saveFile({name, mimeType, bytes}: FileToSave): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: mimeType}));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

export async function eraseSavedFiles(): Promise<void> {
  for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
}
