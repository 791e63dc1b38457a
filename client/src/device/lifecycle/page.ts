/** A browser page's own needs. A phone app has no page. */
export function syncPage(_language: string): () => void {
  return () => undefined;
}

export function recover(retry: () => void): void {
  retry();
}
