import {storageKeys} from './storageKeys';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(storageKeys.token);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(storageKeys.token, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(storageKeys.token);
}

export function onTokenChangedElsewhere(handler: () => void): () => void {
  const listener = ({key}: StorageEvent): void => {
    const everythingCleared = key === null;
    if (everythingCleared || key === storageKeys.token) handler();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
