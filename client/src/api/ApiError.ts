import type {Problem} from '@covid-health/domain';

import {reportCrash} from '../device/crashReports/crashReports';

/** `superseded` is a reply that came after its account signed out, and is dropped unseen. */
const noReplyCodes = [
  'offline',
  'unreachable',
  'timeout',
  'superseded',
  'photoGone',
  'bug',
] as const;

type NoReplyError = {code: (typeof noReplyCodes)[number]};

export type ApiError = Problem | NoReplyError;

export function createApiError(code: NoReplyError['code']): Error {
  return Object.assign(new Error(code), {code});
}

/** Every failure of the network or the server has a code, so anything else is a bug of ours. */
export function toApiError(thrown: unknown): ApiError {
  const {code, status, name} = Object(thrown) as Record<string, unknown>;
  if (code && (status || noReplyCodes.some(known => known === code))) return thrown as ApiError;
  // RTK Query aborts its calls when the account changes.
  return {code: name === 'AbortError' ? 'superseded' : 'bug'};
}

/** For a `catch`: as `toApiError`, and a bug goes to the crash reports. */
export function caught(thrown: unknown): ApiError {
  const error = toApiError(thrown);
  if (error.code === 'bug' && error !== thrown) reportCrash(thrown);
  return error;
}

/** The server said no. After any other error, the call may or may not have taken effect. */
export function isClientError(error: ApiError): error is Problem {
  return 'status' in error && error.status < 500;
}
