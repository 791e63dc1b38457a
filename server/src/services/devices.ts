import {withDevice} from '@covid-health/domain';

import type {Db} from '../db/database';
import {digestOf} from '../digest';
import {found} from '../httpError';
import {lockUser, updateUser} from '../models/users';

/** It differs by number, so the database does not show who shares a phone. */
export function deviceDigest(mobile: string, deviceKey: string): string {
  return digestOf([mobile, deviceKey].join());
}

export async function rememberDevice(tx: Db, userId: string, deviceKey: string): Promise<void> {
  const {mobile, knownDevices} = found(await lockUser(tx, userId));
  const device = deviceDigest(mobile, deviceKey);
  await updateUser(tx, userId, {knownDevices: withDevice(knownDevices, device)});
}
