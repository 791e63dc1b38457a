import {codeLifeMs, type Role} from './account';
import {dayMs, minuteMs} from './calendar';

export const signInCallsPerMinute = 600;

/** After this long without a call, a number's history decides nothing. */
export const signInMemoryMs = dayMs;

interface Limit {
  allowed: number;
  windowMs: number;
}

const sendLimit: Limit = {allowed: 4, windowMs: 15 * minuteMs};
const textLimit: Limit = {allowed: 30, windowMs: dayMs};
const wrongTryLimits: Limit[] = [
  {allowed: 5, windowMs: 15 * minuteMs},
  {allowed: 20, windowMs: dayMs},
];
const devicesRemembered = 3;

export interface SentCode {
  digest: string;
  atMs: number;
  /** The device that signed in with it, which may again if the reply was lost. */
  spentBy?: string;
}

interface Quota {
  /** Since the last sign-in. */
  sentAtMs: number[];
  /** Real texts, which a sign-in does not clear. */
  textedAtMs: number[];
  wrongAtMs: number[];
}

/** A number's own devices spend the `known` quota, and all other callers the `shared` one. */
export type QuotaName = 'known' | 'shared';

export interface SignInHistory extends Record<QuotaName, Quota> {
  codes: SentCode[];
}

const unusedQuota: Quota = {sentAtMs: [], textedAtMs: [], wrongAtMs: []};
export const emptySignInHistory: SignInHistory = {
  codes: [],
  known: unusedQuota,
  shared: unusedQuota,
};

/** A code that a caller is sent, or tries. */
export interface CodeUse {
  digest: string;
  atMs: number;
  quota: QuotaName;
  device?: string;
}

export interface SignInError {
  code: 'resend_limit' | 'slow_down' | 'wrong_code';
  waitMs?: number;
}

export interface SignInResult {
  history: SignInHistory;
  error: SignInError | null;
}

export function quotaOf(knownDevices: string[], device: string | undefined): QuotaName {
  return device && knownDevices.includes(device) ? 'known' : 'shared';
}

export function withDevice(knownDevices: string[], device: string): string[] {
  return [device, ...knownDevices.filter(known => known !== device)].slice(0, devicesRemembered);
}

function within(timesMs: number[], windowMs: number, nowMs: number): number[] {
  return timesMs.filter(atMs => nowMs - atMs < windowMs);
}

function waitForRoom(timesMs: number[], {allowed, windowMs}: Limit, nowMs: number): number {
  const oldestThatCounts = [...timesMs].sort((one, other) => other - one)[allowed - 1];
  return oldestThatCounts === undefined ? 0 : Math.max(0, oldestThatCounts + windowMs - nowMs);
}

function lockOf({wrongAtMs}: Quota, nowMs: number): SignInError | null {
  const waitMs = Math.max(...wrongTryLimits.map(limit => waitForRoom(wrongAtMs, limit, nowMs)));
  return waitMs > 0 ? {code: 'slow_down', waitMs} : null;
}

function unexpiredCodes({codes}: SignInHistory, nowMs: number): SentCode[] {
  return codes.filter(({atMs}) => nowMs - atMs <= codeLifeMs);
}

export function afterSending(
  history: SignInHistory,
  {digest, atMs, quota: name}: CodeUse,
  {isTexted}: {isTexted: boolean},
): SignInResult {
  const quota = history[name];
  const waitMs = Math.max(
    waitForRoom(quota.sentAtMs, sendLimit, atMs),
    waitForRoom(quota.textedAtMs, textLimit, atMs),
  );
  const error: SignInError | null =
    lockOf(quota, atMs) ?? (waitMs > 0 ? {code: 'resend_limit', waitMs} : null);
  if (error) return {history, error};
  const spent: Quota = {
    ...quota,
    sentAtMs: [...within(quota.sentAtMs, sendLimit.windowMs, atMs), atMs],
    textedAtMs: within(quota.textedAtMs, textLimit.windowMs, atMs).concat(isTexted ? atMs : []),
  };
  const codes = [...unexpiredCodes(history, atMs), {digest, atMs}];
  return {history: {...history, codes, [name]: spent}, error};
}

/** For a quota that has just had a send. */
export function resendsLeftIn({sentAtMs, textedAtMs}: Quota): number {
  return Math.min(sendLimit.allowed - sentAtMs.length, textLimit.allowed - textedAtMs.length);
}

/** For a quota that has just had a send. */
export function isResend({sentAtMs}: Quota): boolean {
  return sentAtMs.length > 1;
}

/** A code that certainly was not sent does not work, and uses up nothing. */
export function afterRefusedSend(history: SignInHistory, send: CodeUse): SignInHistory {
  const withoutSend = (timesMs: number[]): number[] =>
    timesMs.filter((_, index) => index !== timesMs.indexOf(send.atMs));
  const {sentAtMs, textedAtMs, wrongAtMs} = history[send.quota];
  return {
    ...history,
    codes: history.codes.filter(({digest, atMs}) => digest !== send.digest || atMs !== send.atMs),
    [send.quota]: {sentAtMs: withoutSend(sentAtMs), textedAtMs: withoutSend(textedAtMs), wrongAtMs},
  };
}

/** Each code is good for its own five minutes, because texts arrive late and out of order. */
export function afterTrying(
  history: SignInHistory,
  {digest, atMs, quota: name, device}: CodeUse,
): SignInResult {
  const quota = history[name];
  const lock = lockOf(quota, atMs);
  if (lock) return {history, error: lock};

  const unexpired = unexpiredCodes(history, atMs);
  const live = unexpired.filter(({spentBy}) => !spentBy || spentBy === device);
  const match = live.filter(code => code.digest === digest).pop();
  if (match) {
    const spentEarlier = unexpired.filter(code => code.spentBy && code !== match);
    const codes = spentEarlier.concat(device ? {...match, spentBy: device} : []);
    const cleared: Quota = {...quota, sentAtMs: [], wrongAtMs: []};
    return {history: {...history, codes, [name]: cleared}, error: null};
  }
  // A try that could not have been right tells a guesser nothing, so it counts against nobody.
  if (live.length === 0) return {history, error: {code: 'wrong_code'}};
  const wrongAtMs = [...within(quota.wrongAtMs, signInMemoryMs, atMs), atMs];
  return {history: {...history, [name]: {...quota, wrongAtMs}}, error: {code: 'wrong_code'}};
}

/** A fixed code is always live, so every wrong try at it counts. No other code works. */
export function afterTryingFixed(
  history: SignInHistory,
  attempt: CodeUse,
  digest: string,
): SignInResult {
  const result = afterTrying({...history, codes: [{digest, atMs: attempt.atMs}]}, attempt);
  return {...result, history: {...result.history, codes: []}};
}

export function afterSigningOut(history: SignInHistory): SignInHistory {
  return {...history, codes: history.codes.filter(({spentBy}) => !spentBy)};
}

export function sessionLifeMs(role: Role): number {
  return role === 'citizen' ? 30 * dayMs : dayMs;
}
