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

type FollowUp = (committed: Store) => Promise<void>;

export interface TransactionStore extends Store {
  /** The work is awaited after the commit, and never done after a rollback. */
  afterCommit: (work: FollowUp) => void;
}

/** Gives `work` a store on which everything, its own transactions too, commits together. */
export async function inOneTransaction<Result>(
  store: Store | TransactionStore,
  work: (store: TransactionStore) => Promise<Result>,
): Promise<Result> {
  if ('afterCommit' in store) return work(store);
  const changedIds: string[][] = [];
  const followUps: FollowUp[] = [];
  const result = await store.transaction(tx =>
    work({
      ...store,
      db: tx,
      transaction: inner => inner(tx),
      afterChange: ids => changedIds.push(ids),
      afterCommit: followUp => followUps.push(followUp),
    }),
  );
  store.afterChange(changedIds.flat());
  for (const followUp of followUps) await followUp(store);
  return result;
}
