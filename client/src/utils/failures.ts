import type {Problem} from '@covid-health/domain';

/** `superseded` is a reply that came after its account signed out, and is dropped unseen. */
type Unanswered = {code: 'offline' | 'unreachable' | 'timeout' | 'superseded' | 'photoGone'};

export type Failure = Problem | Unanswered;

export function failureError(code: Unanswered['code']): Error {
  return Object.assign(new Error(code), {code});
}

/** Anything else that a call throws means that no usable reply came. */
export function asFailure(thrown: unknown): Failure {
  const hasCode = typeof thrown === 'object' && thrown !== null && 'code' in thrown;
  return hasCode ? (thrown as Failure) : {code: 'unreachable'};
}

/** The server said no. After any other failure, the call may or may not have taken effect. */
export function isRefusal(failure: Failure): failure is Problem {
  return 'status' in failure && failure.status < 500;
}
