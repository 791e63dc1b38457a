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

export const asyncStorage = {
  getItem: async key => phone.storage.get(key) ?? null,
  setItem: async (key, value) => void phone.storage.set(key, value),
  removeItem: async key => void phone.storage.delete(key),
  getAllKeys: async () => [...phone.storage.keys()],
  multiGet: async keys => keys.map(key => [key, phone.storage.get(key) ?? null]),
  multiSet: async pairs => pairs.forEach(([key, value]) => phone.storage.set(key, value)),
  multiRemove: async keys => keys.forEach(key => phone.storage.delete(key)),
  clear: async () => phone.storage.clear(),
};
