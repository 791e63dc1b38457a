import {phone} from '../phone';

function unlockedStore() {
  if (phone.secureStoreLocked) throw new Error('User interaction is not allowed.');
  return phone.secureStore;
}

export const secureStore = {
  getItemAsync: async key => unlockedStore().get(key) ?? null,
  setItemAsync: async (key, value) => void unlockedStore().set(key, value),
  deleteItemAsync: async key => void unlockedStore().delete(key),
};

/** With Android's limit, and through UTF-8 as on both platforms. */
function read(key) {
  if (!phone.storage.has(key)) return null;
  const bytes = Buffer.from(phone.storage.get(key));
  if (bytes.length > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
  return bytes.toString();
}

export const asyncStorage = {
  getItem: async key => read(key),
  setItem: async (key, value) => void phone.storage.set(key, value),
  removeItem: async key => void phone.storage.delete(key),
  getAllKeys: async () => [...phone.storage.keys()],
  multiGet: async keys => keys.map(key => [key, read(key)]),
  multiSet: async pairs => pairs.forEach(([key, value]) => phone.storage.set(key, value)),
  multiRemove: async keys => keys.forEach(key => phone.storage.delete(key)),
  clear: async () => phone.storage.clear(),
};
