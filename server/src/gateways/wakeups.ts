import {sql} from 'drizzle-orm';
import type {Logger} from 'pino';

import type {Database, Db} from '../db/database';

/** Tells held polls, on every server, that an account has something new. */
export interface Wakeups {
  announce: (userIds: string[]) => void;
  /** Calls `wake` at each change to the account, until the returned function is called. */
  subscribe: (userId: string, wake: () => void) => () => void;
  /** For longer than any read can take, so that a poll can subscribe after its read. */
  wasWokenLately: (userId: string) => boolean;
  /** Ends all holding, now and from now on, so that the server can stop. */
  release: () => void;
  isReleased: () => boolean;
  flush: () => Promise<void>;
}

const channel = 'account_changed';
const batchMs = 15;
const retryMs = 500;
const rememberMs = 15_000;
const everyone = '*';
// A payload holds 8,000 bytes.
const idsPerPayload = 200;

function notify(db: Db, payloads: string[]): Promise<unknown> {
  return db.execute(
    sql`select pg_notify(${channel}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}

function payloadsOf(userIds: string[]): string[] {
  return Array.from({length: Math.ceil(userIds.length / idsPerPayload)}, (_, index) =>
    userIds.slice(index * idsPerPayload, (index + 1) * idsPerPayload).join(),
  );
}

/** Two sets take turns, so that each id is kept for at least `rememberMs`. */
function recentSet(): {add: (ids: string[]) => void; has: (id: string) => boolean} {
  let [newer, older, turnStartMs] = [new Set<string>(), new Set<string>(), performance.now()];
  const current = (): Set<string> => {
    if (performance.now() - turnStartMs > rememberMs)
      [newer, older, turnStartMs] = [new Set(), newer, performance.now()];
    return newer;
  };
  return {
    add: ids => ids.forEach(id => current().add(id)),
    has: id => current().has(id) || older.has(id),
  };
}

/** NOTIFY is sent after the commit and in batches: inside each write it costs a third of them. */
export async function startWakeups(database: Database, log: Logger): Promise<Wakeups> {
  const subscribers = new Map<string, Set<() => void>>();
  const unsent = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let flushedAtMs = -Infinity;
  let released = false;

  const lately = recentSet();
  const wake = (userIds: Iterable<string>): void => {
    for (const userId of userIds) subscribers.get(userId)?.forEach(subscriber => subscriber());
  };
  const sendLater = (userIds: string[], delayMs: number): void => {
    for (const userId of userIds) unsent.add(userId);
    if (!released) timer ??= setTimeout(() => void flush(), delayMs);
  };
  const flush = async (): Promise<void> => {
    clearTimeout(timer);
    timer = undefined;
    const userIds = [...unsent];
    unsent.clear();
    if (userIds.length === 0) return;
    flushedAtMs = performance.now();
    await notify(database.db, payloadsOf(userIds)).catch((error: unknown) => {
      log.warn({error}, 'Held polls could not be woken');
      sendLater(userIds, retryMs);
    });
  };

  await database.listen(channel, {
    onMessage: payload => {
      const userIds = payload.split(',');
      lately.add(userIds);
      wake(userIds);
    },
    onLost: () => log.warn('The connection that wakes held polls was lost, and is being replaced'),
    onReconnect: () => {
      lately.add([everyone]);
      wake(subscribers.keys());
    },
  });
  return {
    announce: userIds => sendLater(userIds, Math.max(0, flushedAtMs + batchMs - performance.now())),
    subscribe: (userId, subscriber) => {
      const ofAccount = subscribers.get(userId) ?? new Set();
      subscribers.set(userId, ofAccount.add(subscriber));
      return () => {
        ofAccount.delete(subscriber);
        if (ofAccount.size === 0) subscribers.delete(userId);
      };
    },
    wasWokenLately: userId => lately.has(userId) || lately.has(everyone),
    release: () => {
      released = true;
      wake(subscribers.keys());
    },
    isReleased: () => released,
    flush,
  };
}
