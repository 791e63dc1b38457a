import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {
  afterFailedSend,
  afterSending,
  afterTrying,
  dayMs,
  minuteMs,
  type SignInHistory,
} from '../src';

const empty: SignInHistory = {sent: [], wrongAtMs: []};
const gaps = fc.array(fc.constantFrom(0, 1, minuteMs, 5 * minuteMs, 15 * minuteMs), {
  minLength: 40,
  maxLength: 60,
});
const within = (timesMs: number[], windowMs: number, nowMs: number) =>
  timesMs.filter(atMs => nowMs - atMs < windowMs).length;

test('a send is refused exactly when four went in the last 15 minutes, and the wait given is exact', () => {
  holds(
    fc.property(gaps, waits => {
      let [history, nowMs] = [empty, 0];
      const sentAtMs: number[] = [];
      for (const wait of waits) {
        nowMs += wait;
        const sendAt = (atMs: number) => afterSending(history, {digest: 'code', atMs});
        const {error, history: next} = sendAt(nowMs);
        expect(error !== null).toBe(within(sentAtMs, 15 * minuteMs, nowMs) === 4);
        if (error) {
          const openAtMs = nowMs + (error.waitMs ?? 0);
          expect([sendAt(openAtMs - 1).error?.code, sendAt(openAtMs).error]).toEqual([
            'resend_limit',
            null,
          ]);
        } else sentAtMs.push(nowMs);
        history = next;
      }
    }),
  );
});

test('a guesser gets five tries in 15 minutes and twenty in a day, however often they resend', () => {
  holds(
    fc.property(gaps, waits => {
      let [history, nowMs] = [empty, 0];
      const guessedAtMs: number[] = [];
      for (const wait of waits) {
        nowMs += wait;
        const step = afterTrying(
          afterSending(history, {digest: 'code', atMs: nowMs}).history,
          'guess',
          nowMs,
        );
        const isLocked =
          within(guessedAtMs, 15 * minuteMs, nowMs) >= 5 || within(guessedAtMs, dayMs, nowMs) >= 20;
        expect(step.error?.code).toBe(isLocked ? 'slow_down' : 'wrong_code');
        if (!isLocked) guessedAtMs.push(nowMs);
        history = step.history;
      }
    }),
  );
});

test('each code has its own five minutes, a sign-in uses them all up, and a failed send never counted', () => {
  const [first, second] = [
    {digest: 'first', atMs: 0},
    {digest: 'second', atMs: minuteMs},
  ];
  const afterFirst = afterSending(empty, first).history;
  const {history} = afterSending(afterFirst, second);
  expect(afterTrying(history, 'first', 301_000).error?.code).toBe('wrong_code');
  expect(afterTrying(history, 'second', 301_000).error).toBeNull();
  expect(afterTrying(history, 'first', 299_000)).toEqual({history: empty, error: null});
  expect(afterFailedSend(history, second)).toEqual(afterFirst);
});
