import {centreSchema, type Centre} from '@covid-health/domain';

import type {Db} from '../db/database';
import {lockOwnersWaitingAt} from '../models/registrations';
import {saveAccounts} from '../models/users';

const passFields = centreSchema.keyof().options;

/** Has the passes of everyone waiting on the centre read again. Resolves to their accounts. */
export async function notifyCentreChange(tx: Db, before: Centre, after: Centre): Promise<string[]> {
  if (passFields.every(field => before[field] === after[field])) return [];
  const owners = await lockOwnersWaitingAt(tx, after.id);
  await saveAccounts(
    tx,
    owners.map(owner => ({...owner, version: owner.version + 1})),
  );
  return owners.map(({id}) => id);
}
