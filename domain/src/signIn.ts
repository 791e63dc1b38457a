import {codeLifeMs, type Role} from './account';
import {dayMs, minuteMs} from './calendar';

export const signInCallsPerMinute = 600;

const sendsAllowed = 4;
const sendWindowMs = 15 * minuteMs;
const wrongTryLimits = [
  {tries: 5, windowMs: 15 * minuteMs},
  {tries: 20, windowMs: dayMs},
];

/** After this long without a call, a number's history decides nothing. */
export const signInMemoryMs = dayMs;

export interface SentCode {
  digest: string;
  atMs: number;
}

/** One number's recent codes and wrong tries. */
export interface SignInHistory {
  sent: SentCode[];
  wrongAtMs: number[];
}

export interface SignInError {
  code: 'resend_limit' | 'slow_down' | 'wrong_code';
  waitMs?: number;
}

export interface SignInResult {
  history: SignInHistory;
  error: SignInError | null;
}

function waitForRoom(timesMs: number[], allowed: number, windowMs: number, nowMs: number): number {
  const oldestThatCounts = [...timesMs].sort((one, other) => other - one)[allowed - 1];
  return oldestThatCounts === undefined ? 0 : Math.max(0, oldestThatCounts + windowMs - nowMs);
}

function lockOf({wrongAtMs}: SignInHistory, nowMs: number): SignInError | null {
  const waitMs = Math.max(
    ...wrongTryLimits.map(({tries, windowMs}) => waitForRoom(wrongAtMs, tries, windowMs, nowMs)),
  );
  return waitMs > 0 ? {code: 'slow_down', waitMs} : null;
}

export function afterSending(history: SignInHistory, code: SentCode): SignInResult {
  const recent = history.sent.filter(({atMs}) => code.atMs - atMs < sendWindowMs);
  const sentAtMs = recent.map(({atMs}) => atMs);
  const waitMs = waitForRoom(sentAtMs, sendsAllowed, sendWindowMs, code.atMs);
  const error: SignInError | null =
    lockOf(history, code.atMs) ?? (waitMs > 0 ? {code: 'resend_limit', waitMs} : null);
  return {history: error ? history : {...history, sent: [...recent, code]}, error};
}

export function resendsLeftIn({sent}: SignInHistory): number {
  return sendsAllowed - sent.length;
}

/** A code that could not be sent uses up no resend. */
export function afterFailedSend(history: SignInHistory, code: SentCode): SignInHistory {
  const sent = history.sent.filter(
    ({digest, atMs}) => digest !== code.digest || atMs !== code.atMs,
  );
  return {...history, sent};
}

/** Each code is good for its own five minutes, because texts arrive late and out of order. */
export function afterTrying(history: SignInHistory, digest: string, nowMs: number): SignInResult {
  const lock = lockOf(history, nowMs);
  if (lock) return {history, error: lock};
  if (history.sent.some(code => code.digest === digest && nowMs - code.atMs <= codeLifeMs)) {
    return {history: {...history, sent: []}, error: null};
  }
  const wrongAtMs = [...history.wrongAtMs.filter(atMs => nowMs - atMs < signInMemoryMs), nowMs];
  return {history: {...history, wrongAtMs}, error: {code: 'wrong_code'}};
}

export function sessionLifeMs(role: Role): number {
  return role === 'citizen' ? 30 * dayMs : dayMs;
}
