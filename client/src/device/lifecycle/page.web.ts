import {onTokenChangedElsewhere} from '../storage/tokenStore';

/** Tabs share one storage, so a sign-in or sign-out in another starts this one afresh. */
export function syncPage(language: string): () => void {
  document.documentElement.lang = language;
  return onTokenChangedElsewhere(() => location.reload());
}

/** Only a reload fetches a part of the app whose download failed. */
export function recover(): void {
  location.reload();
}
