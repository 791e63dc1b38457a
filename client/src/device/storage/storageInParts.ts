import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a value over 2 MB, and a Hindi letter takes three bytes.
const partLength = 500_000;
const partKey = (key: string, index: number): string => `${key}#${index}`;

function partsOf(text: string): string[] {
  if (text.length <= partLength) return [text];
  const cutsAnEmoji = (text.codePointAt(partLength - 1) ?? 0) > 0xffff;
  const cut = partLength + Number(cutsAnEmoji);
  return [text.slice(0, cut), ...partsOf(text.slice(cut))];
}

/** For a value of any size. Its key holds the number of parts. Parts once used are not erased. */
export const storageInParts = {
  async getItem(key: string): Promise<string | null> {
    const length = Number(await AsyncStorage.getItem(key));
    if (!length) return null;
    const parts = await Promise.all(
      Array.from({length}, (_, index) => AsyncStorage.getItem(partKey(key, index))),
    );
    return parts.join('');
  },
  setItem(key: string, text: string): Promise<void> {
    const parts = partsOf(text);
    return AsyncStorage.multiSet([
      ...parts.map((part, index): [string, string] => [partKey(key, index), part]),
      [key, String(parts.length)],
    ]);
  },
  removeItem: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
