import {signInMemoryMs, type SignInHistory} from '@covid-health/domain';

import {toIso} from '../db/columns';
import type {Db} from '../db/database';
import {digestOf} from '../digest';
import {lockSignInHistory, saveSignInHistory} from '../models/signInHistories';
import type {Store} from '../store';

/** Whatever also writes the number's account does this first, so that locks are taken in one order. */
export async function advanceHistory<Result extends {history: SignInHistory}>(
  store: Store,
  tx: Db,
  mobile: string,
  advance: (history: SignInHistory) => Result,
): Promise<Result> {
  const mobileHash = digestOf(mobile);
  const expiresAt = toIso(store.clock.now().ms + signInMemoryMs);
  const result = advance(await lockSignInHistory(tx, mobileHash, expiresAt));
  await saveSignInHistory(tx, mobileHash, result.history);
  return result;
}
