// App stores' reviewers cannot receive a text, so one number may have a fixed code.
import {deleteAccount} from './deleteAccount';
import {findUserByMobile, listReviewerAccounts, type UserRow} from '../models/users';
import type {Store} from '../store';

/** A number that somebody already has an account under stays theirs, and has none. */
export function fixedCodeOf(
  {reviewer}: Store,
  mobile: string,
  account: UserRow | undefined,
): string | undefined {
  return reviewer?.mobile === mobile && (!account || account.reviewer) ? reviewer.code : undefined;
}

/** So the number's real owner never inherits an account that the fixed code could open again. */
export async function deleteFormerReviewers(store: Store): Promise<void> {
  for (const account of await listReviewerAccounts(store.db)) {
    if (account.mobile !== store.reviewer?.mobile) await deleteAccount(store, account);
  }
}

export async function isReviewersNumberTaken({db, reviewer}: Store): Promise<boolean> {
  return Boolean(reviewer && (await findUserByMobile(db, reviewer.mobile))?.reviewer === false);
}
