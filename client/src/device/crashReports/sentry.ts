import {captureException, init} from '@sentry/react-native';

import {allowedReport, type CrashUser} from './crashAllowList';

/** Returns the function that reports an error. */
export function startSentry(
  dsn: string | undefined,
  currentUser: () => CrashUser | null,
): (error: unknown) => void {
  init({
    dsn,
    // The native SDKs send their own events, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: event => allowedReport(event, currentUser()),
  });
  return captureException;
}
