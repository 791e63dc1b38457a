import {onForeground} from './foreground';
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

/** The page as it was served stays until the app has its words, and for good if they fail to come. */
export function replaceFirstPage(prepare: () => Promise<void>, render: () => void): void {
  void prepare().then(render);
}

let isKept = false;

/** Starts the service worker. A page without HTTPS has none, and works online. */
export function keepAppOffline(): void {
  if (isKept || __DEV__ || !('serviceWorker' in navigator)) return;
  isKept = true;
  const install = (): void =>
    void navigator.serviceWorker
      .register('/app/service-worker.js', {scope: '/'})
      .then(registration => registration.update())
      .catch(() => undefined);
  install();
  // These retry an install that was cut off, and find a new release while the page stays open.
  onForeground(install);
  window.addEventListener('online', install);
}
