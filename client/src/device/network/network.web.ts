// Not NetInfo: in Chromium it listens to `navigator.connection` and misses these two events.
export function watchNetwork(handler: (online: boolean) => void): () => void {
  const report = (): void => handler(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}

/** A browser needs no probe. */
export function configureNetworkProbe(_url: string): void {}

export function reportCall(_answered: boolean): void {}
