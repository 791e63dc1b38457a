import {mayDeleteAccount, type User} from '@covid-health/domain';

import {reviseList} from './resources/resource';
import {forgetSpentCodes, stillSignedIn} from './sessions';
import {HttpError} from '../httpError';
import {eraseAccount} from '../models/erasure';
import {lockUser} from '../models/users';
import type {Store} from '../store';

/** It takes its turn among changes to the staff, so that nobody is appointed as they go. */
export function deleteAccount(
  store: Store,
  {id, mobile}: Pick<User, 'id' | 'mobile'>,
): Promise<void> {
  return reviseList(store, 'staff', async (tx, within) => {
    await forgetSpentCodes(store, tx, mobile);
    if (!mayDeleteAccount(stillSignedIn(await lockUser(tx, id)))) throw new HttpError('forbidden');
    await eraseAccount(tx, id);
    within.afterChange([id]);
  });
}
