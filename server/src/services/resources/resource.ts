import type {Form} from '@covid-health/domain';

import type {Db} from '../../db/database';
import {readListRevision, renewListRevision, type ListName} from '../../models/listRevisions';
import {inOneTransaction, type Store, type TransactionStore} from '../../store';
import type {Listing, ListView} from '../listings';
import type {Change} from '../versions';

/** A list that the administrator keeps. */
export interface Resource<Item, Input> {
  list: (store: Store, view: ListView) => Promise<Listing<Item>>;
  read: (store: Store, id: string) => Promise<Item>;
  create: (store: Store, form: Form<Input>) => Promise<Item>;
  update: (store: Store, id: string, form: Change<Input>) => Promise<Item>;
  remove: (store: Store, id: string) => Promise<void>;
}

/** Writes to one list happen one at a time, and each gives it a new revision. */
export function reviseList<Result>(
  store: Store,
  list: ListName,
  write: (tx: Db, within: TransactionStore) => Promise<Result>,
): Promise<Result> {
  return inOneTransaction(store, async within => {
    await renewListRevision(within.db, list);
    return write(within.db, within);
  });
}

export async function revisedListing<Item>(
  db: Db,
  lists: ListName[],
  load: () => Promise<Item[]>,
): Promise<Listing<Item>> {
  return {revision: await readListRevision(db, lists), load};
}

export function showsHidden({staff}: ListView): boolean {
  return staff?.role === 'admin';
}
