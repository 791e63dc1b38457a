import type {Problem} from '@covid-health/domain';

/** `superseded` is a reply that came after its account signed out, and is dropped unseen. */
type NoReplyError = {code: 'offline' | 'unreachable' | 'timeout' | 'superseded' | 'photoGone'};

export type ApiError = Problem | NoReplyError;

export function createApiError(code: NoReplyError['code']): Error {
  return Object.assign(new Error(code), {code});
}

/** Anything else that a call throws means that no usable reply came. */
export function toApiError(thrown: unknown): ApiError {
  const hasCode = typeof thrown === 'object' && thrown !== null && 'code' in thrown;
  return hasCode ? (thrown as ApiError) : {code: 'unreachable'};
}

/** The server said no. After any other error, the call may or may not have taken effect. */
export function isClientError(error: ApiError): error is Problem {
  return 'status' in error && error.status < 500;
}
