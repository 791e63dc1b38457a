import * as SecureStore from 'expo-secure-store';

import {storageKeys} from './storageKeys';

// The background task reads the token while an iPhone is locked.
const options = {keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

/** Rejects when the store can't be read, which is not a sign-out. */
export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(storageKeys.token, options);
}

export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(storageKeys.token, token, options);
}

export function eraseToken(): Promise<void> {
  return SecureStore.deleteItemAsync(storageKeys.token, options);
}

/** Never fires on a phone, which runs one copy of the app. */
export function onTokenChangedElsewhere(_handler: () => void): () => void {
  return () => {};
}
