import type {ErrorReporting} from './uncaughtErrors';

/** Sentry is a large download, so it waits for the first error. It drops repeats by itself. */
export function reportUncaughtErrors({report}: ErrorReporting): void {
  window.addEventListener('error', event => report(event.error));
  window.addEventListener('unhandledrejection', event => report(event.reason));
}
