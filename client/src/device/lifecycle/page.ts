/** A browser page's own needs. A phone app has no page. */
export function syncPage(_language: string): () => void {
  return () => undefined;
}

export function recover(retry: () => void): void {
  retry();
}

export function replaceFirstPage(_prepare: () => Promise<void>, render: () => void): void {
  render();
}

export function keepAppOffline(): void {}
