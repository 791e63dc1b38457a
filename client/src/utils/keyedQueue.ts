import pLimit, {type LimitFunction} from 'p-limit';

export type KeyedQueue = (key: string, work: () => Promise<void>) => Promise<void>;

/**
 * Runs work of one key one at a time. Those who call while it runs share one further run, since
 * the run under way may have started before the change that they want to see.
 */
export function createKeyedQueue(): KeyedQueue {
  const limits = new Map<string, LimitFunction>();
  const waiting = new Map<string, Promise<void>>();
  return (key, work) => {
    const limit = limits.get(key) ?? pLimit(1);
    limits.set(key, limit);
    const run =
      waiting.get(key) ??
      limit(() => {
        waiting.delete(key);
        return work();
      });
    waiting.set(key, run);
    return run;
  };
}
