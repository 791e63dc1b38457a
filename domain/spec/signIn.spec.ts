import fc from 'fast-check';
import {expect, test} from 'vitest';

import {holds} from './support';
import {
  afterRefusedSend,
  afterSending,
  afterSigningOut,
  afterTrying,
  dayMs,
  emptySignInHistory as empty,
  isLoopbackUrl,
  minuteMs,
  quotaOf,
  resendsLeftIn,
  withDevice,
  type CodeUse,
  type SignInHistory,
} from '../src';

const aCode = (digest: string, atMs: number, caller: Partial<CodeUse> = {}): CodeUse => ({
  digest,
  atMs,
  quota: 'shared',
  ...caller,
});
const ownPhone = {quota: 'known', device: 'own'} as const;
const send = (history: SignInHistory, code: CodeUse, isTexted = false) =>
  afterSending(history, code, {isTexted});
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
        const sendAt = (atMs: number) => send(history, aCode('code', atMs));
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
          send(history, aCode('code', nowMs)).history,
          aCode('guess', nowMs),
        );
        const isLocked =
          within(guessedAtMs, 15 * minuteMs, nowMs) >= 5 || within(guessedAtMs, dayMs, nowMs) >= 20;
        const isLive = step.history.codes.some(({atMs}) => nowMs - atMs <= 5 * minuteMs);
        expect(step.error?.code).toBe(isLocked ? 'slow_down' : 'wrong_code');
        if (!isLocked && isLive) guessedAtMs.push(nowMs);
        history = step.history;
      }
    }),
  );
});

test('each code has its own five minutes, a sign-in uses them all up, and a refused send never counted', () => {
  const [first, second] = [aCode('first', 0), aCode('second', minuteMs)];
  const afterFirst = send(empty, first, true).history;
  const {history} = send(afterFirst, second, true);
  expect(afterTrying(history, aCode('first', 301_000)).error?.code).toBe('wrong_code');
  expect(afterTrying(history, aCode('second', 301_000)).error).toBeNull();
  expect(afterTrying(history, aCode('first', 299_000))).toMatchObject({
    history: {codes: []},
    error: null,
  });
  expect(afterRefusedSend(history, second)).toEqual(afterFirst);
});

test('whatever strangers do, a known device is sent a code and signs in, and clears none of their tries', () => {
  const acts = fc.array(fc.tuple(fc.constantFrom('send', 'guess', 'guess'), fc.nat(4 * minuteMs)), {
    maxLength: 120,
    size: 'max',
  });
  holds(
    fc.property(acts, acts, (earlier, meanwhile) => {
      let [history, nowMs] = [empty, 0];
      const strangerDoes = (act: string) => {
        const call = aCode(act, nowMs, {device: 'other'});
        ({history} = act === 'send' ? send(history, call, true) : afterTrying(history, call));
      };
      for (const [act, wait] of earlier) {
        nowMs += wait;
        strangerDoes(act);
      }
      history = send(history, aCode('code', nowMs, ownPhone), true).history;
      expect(resendsLeftIn(history.known)).toBe(3);
      for (const [act] of meanwhile) strangerDoes(act);
      expect(afterTrying(history, aCode('code', nowMs, ownPhone))).toMatchObject({
        error: null,
        history: {shared: history.shared},
      });
    }),
  );
});

test('a text is refused exactly when its quota had thirty in the last day, sign-ins or not', () => {
  const calls = fc.array(fc.tuple(fc.constantFrom('known', 'shared'), fc.nat(30 * minuteMs)), {
    minLength: 90,
    maxLength: 120,
  });
  holds(
    fc.property(calls, quotas => {
      let [history, nowMs] = [empty, 0];
      const textedAtMs = {known: [] as number[], shared: [] as number[]};
      for (const [quota, wait] of quotas) {
        nowMs += wait;
        const code = aCode('code', nowMs, {quota});
        const sent = send(history, code, true);
        expect(sent.error !== null).toBe(within(textedAtMs[quota], dayMs, nowMs) === 30);
        if (sent.error) continue;
        textedAtMs[quota].push(nowMs);
        history = afterTrying(sent.history, code).history;
      }
    }),
  );
});

test('a spent code works again only on its device, in its five minutes, before a sign-out', () => {
  const device = fc.constantFrom('own', 'other', undefined);
  const atMs = fc.constantFrom(1, 5 * minuteMs, 5 * minuteMs + 1);
  holds(
    fc.property(device, device, atMs, fc.boolean(), (first, second, againAtMs, signsOut) => {
      const spent = afterTrying(
        send(empty, aCode('code', 0)).history,
        aCode('code', 0, {device: first}),
      ).history;
      const history = signsOut ? afterSigningOut(spent) : spent;
      const works = Boolean(first) && first === second && againAtMs <= 5 * minuteMs && !signsOut;
      const tryIt = (digest: string) =>
        afterTrying(history, aCode(digest, againAtMs, {device: second}));
      expect(tryIt('code').error === null).toBe(works);
      // Whoever could have been right is counted, and nobody else.
      expect(tryIt('guess').history.shared.wrongAtMs).toHaveLength(works ? 1 : 0);
    }),
  );
});

test('a number knows exactly its three latest devices', () => {
  const devices = [...'abcde'];
  holds(
    fc.property(fc.array(fc.constantFrom(...devices)), signIns => {
      const known = signIns.reduce(withDevice, []);
      const latest = [...new Set([...signIns].reverse())].slice(0, 3);
      expect(devices.filter(device => quotaOf(known, device) === 'known')).toEqual(latest.sort());
    }),
  );
});

test.each([
  ['http://localhost', true],
  ['http://127.0.0.1:3000/app/sign-in', true],
  ['http://[::1]:3000', true],
  ['https://covid.example/localhost', false],
  ['http://localhost.example', false],
  ['http://127.0.0.1:80@covid.example', false],
  ['http://192.168.1.5:3000', false],
])('%s is loopback: %s', (url, expected) => {
  expect(isLoopbackUrl(url)).toBe(expected);
});
