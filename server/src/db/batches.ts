import type {Db} from './database';
import {isOutage} from './failures';

/** Gives one result for each call, in their order. It must do all of its work or none. */
type RunTogether<Call, Result> = (db: Db, calls: Call[]) => Promise<Result[]>;

interface Waiting<Call, Result> {
  call: Call;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

const maxBatchSize = 100;
const batchesAtOnce = 2;

function queueOn<Call, Result>(
  db: Db,
  run: RunTogether<Call, Result>,
): (call: Call) => Promise<Result> {
  let waiting: Waiting<Call, Result>[] = [];
  let running = 0;

  const settle = async (batch: Waiting<Call, Result>[]): Promise<void> => {
    try {
      const calls = batch.map(({call}) => call);
      const results = await run(db, calls);
      batch.forEach(({resolve}, index) => resolve(results[index] as Result));
    } catch (error) {
      if (batch.length === 1 || isOutage(error)) batch.forEach(({reject}) => reject(error));
      // The fault may be one call's, and must not fail the others.
      else await Promise.all(batch.map(one => settle([one])));
    }
  };
  const send = async (): Promise<void> => {
    const batch = waiting;
    waiting = [];
    running++;
    await settle(batch);
    running--;
    setImmediate(sendIfRoom);
  };
  const sendIfRoom = (): void => {
    if (waiting.length > 0 && running < batchesAtOnce) void send();
  };

  return call =>
    new Promise((resolve, reject) => {
      const count = waiting.push({call, resolve, reject});
      if (count === 1) setImmediate(sendIfRoom);
      if (count === maxBatchSize) void send();
    });
}

/**
 * Lets calls that arrive together share one statement, which costs far less than one each. No call
 * joins a statement that has already been sent, so each sees all that was committed before it came.
 */
export function batched<Call, Result>(
  run: RunTogether<Call, Result>,
): (db: Db, call: Call) => Promise<Result> {
  const queues = new WeakMap<Db, (call: Call) => Promise<Result>>();
  return (db, call) => {
    const queue = queues.get(db) ?? queueOn(db, run);
    queues.set(db, queue);
    return queue(call);
  };
}
