import type {Clock} from './clock';
import type {Database} from './db/database';
import type {Settings} from './settings';

/** What services work with. */
export interface Store extends Database {
  clock: Clock;
  acceptsStandInCode: boolean;
  /** It accepts the stand-in code, and unlike the demo keeps its records. */
  trial: boolean;
  smsAlerts: boolean;
  reviewer?: Settings['reviewer'];
  /** Called after a commit, with the accounts whose phones should look again. */
  afterChange: (userIds: string[]) => void;
}

/** Gives `work` a store on which everything, its own transactions too, commits together. */
export async function inOneTransaction<Result>(
  store: Store,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const changedIds: string[][] = [];
  const result = await store.transaction(tx =>
    work({
      ...store,
      db: tx,
      transaction: inner => inner(tx),
      afterChange: ids => changedIds.push(ids),
    }),
  );
  store.afterChange(changedIds.flat());
  return result;
}
