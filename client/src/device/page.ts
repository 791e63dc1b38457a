/** A browser page's own needs. A phone app has no page. */
export function keepPageInStep(_language: string): () => void {
  return () => undefined;
}

export function recover(retry: () => void): void {
  retry();
}
