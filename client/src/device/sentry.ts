import {init} from '@sentry/react-native';

import {allowedReport, type CrashUser} from './crashAllowList';

export {captureException} from '@sentry/react-native';

export function startSentry(dsn: string, currentUser: () => CrashUser | null): void {
  init({
    dsn,
    // The native SDKs send their own events, which never pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: event => allowedReport(event, currentUser()),
  });
}
