export type ErrorReporting = {load: () => Promise<unknown>; report: (error: unknown) => void};

/** Sentry is in the app's bundle, and sets its own handlers as it loads. */
export function reportUncaughtErrors({load}: ErrorReporting): void {
  void load();
}
