import {accountChangeInput, type Actor, type User} from '@covid-health/domain';
import {and, eq, ne} from 'drizzle-orm';

import {findDistrict} from './districts';
import {accept, faultIf, soundId, type Form} from './forms';
import {reviseList, updateRow} from './lists';
import type {Store} from './store';
import {users} from '../db/schema/accounts';
import {onlyRow} from '../db/statements';

export const asCitizen = {role: 'citizen', officerDistrictId: null} as const;

export async function readUser({db}: Store, {id}: Actor): Promise<User> {
  return onlyRow(await db.select().from(users).where(eq(users.id, id)));
}

export async function changeAccount(store: Store, caller: Actor, form: Form): Promise<User> {
  const user = await readUser(store, caller);
  const homeId = soundId(form, 'homeDistrictId');
  const isMoving = homeId && homeId !== user.homeDistrictId;
  const isUnavailable = isMoving && !(await findDistrict(store.db, homeId))?.active;
  const change = accept(
    accountChangeInput,
    form,
    faultIf(isUnavailable, 'homeDistrictId', 'district_unavailable'),
  );
  return updateRow(store.db, users, user.id, change);
}

/** An earlier administrator becomes a citizen, which is also the way back in after a lost phone. */
export async function appointAdministrator(store: Store, mobile: string): Promise<void> {
  const asAdministrator = {role: 'admin', officerDistrictId: null} as const;
  await reviseList(store, 'staff', async tx => {
    await tx
      .update(users)
      .set(asCitizen)
      .where(and(eq(users.role, 'admin'), ne(users.mobile, mobile)));
    await tx
      .insert(users)
      .values({mobile, createdAt: store.clock.now().iso, ...asAdministrator})
      .onConflictDoUpdate({target: users.mobile, set: asAdministrator});
  });
}
