import type {User} from '@covid-health/domain';

import {dismiss} from './sessions';
import type {Db} from '../db/database';
import {asCitizen, findAdministrator, upsertUser} from '../models/users';
import type {Store} from '../store';

const standInAdminMobile = '9000000000';

/** With no `ADMIN_MOBILE`, whoever is the administrator stays so. */
export async function administratorMobile(db: Db, setting?: string): Promise<string> {
  return setting ?? (await findAdministrator(db))?.mobile ?? standInAdminMobile;
}

/** Replacing the administrator is also the way back in after a lost phone. */
export async function appointAdministrator(
  store: Store,
  tx: Db,
  mobile: string,
): Promise<{administrator: User; replaced?: User}> {
  const earlier = await findAdministrator(tx);
  if (earlier?.mobile === mobile) return {administrator: earlier};
  if (earlier) await dismiss(store, tx, earlier);
  const account = {mobile, createdAt: store.clock.now().iso};
  const administrator = await upsertUser(tx, account, {...asCitizen, role: 'admin'});
  return {administrator, replaced: earlier};
}
