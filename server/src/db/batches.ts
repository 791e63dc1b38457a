import DataLoader from 'dataloader';
import {setImmediate as nextTurn, setTimeout as sleep} from 'node:timers/promises';

import type {Db} from './database';
import {isOutage} from './errors';
import {perDatabase} from './statements';

const longestGatherMs = 3;

/** Gives one result for each call, in their order. It must do all of its work or none. */
type RunBatch<Call, Result> = (db: Db, calls: Call[]) => Promise<Result[]>;

/**
 * Lets calls that arrive together share one statement, which costs far less than one each. No call
 * joins a statement that has already been sent, so each sees all that was committed before it came.
 */
export function batched<Call, Result>(
  run: RunBatch<Call, Result>,
): (db: Db, call: Call) => Promise<Result> {
  const runIsolated = async (db: Db, calls: Call[]): Promise<(Result | Error)[]> => {
    try {
      return await run(db, calls);
    } catch (error) {
      if (calls.length === 1 || isOutage(error)) return calls.map(() => error as Error);
      // The error may be one call's, and must not fail the others.
      return (await Promise.all(calls.map(call => runIsolated(db, [call])))).flat();
    }
  };
  const loaderOf = perDatabase((db: Db) => {
    let latest: Promise<unknown> = Promise.resolve();
    return new DataLoader<Call, Result>(calls => (latest = runIsolated(db, [...calls])), {
      cache: false,
      maxBatchSize: 100,
      // Calls gather while the last batch runs, but a slow one does not hold them for long.
      batchScheduleFn: dispatch =>
        void Promise.race([latest, sleep(longestGatherMs)])
          .then(() => nextTurn())
          .then(dispatch),
    });
  });
  return (db, call) => loaderOf(db).load(call);
}

/** A batched look-up: `read` finds the rows of many keys, and each caller gets those of its own. */
export function batchedLookup<Row>(
  read: (db: Db, values: {keys: string[]}) => Promise<Row[]>,
  keyOf: (row: Row) => string | null,
): (db: Db, key: string) => Promise<Row[]> {
  return batched(async (db, keys: string[]) => {
    const byKey = new Map<string | null, Row[]>(keys.map(key => [key, []]));
    for (const row of await read(db, {keys: [...new Set(keys)]})) byKey.get(keyOf(row))?.push(row);
    return keys.map(key => byKey.get(key) ?? []);
  });
}
