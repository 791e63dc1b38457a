import {mobileField, officerInput, type FieldError, type User} from '@covid-health/domain';
import {and, eq} from 'drizzle-orm';
import type * as z from 'zod';

import {districtFaults} from './districts';
import {accept, faultIf, soundField, type Form} from './forms';
import {byName, reviseList, updateRow, type KeptList} from './lists';
import type {Store} from './store';
import {asCitizen} from './users';
import type {Db} from '../db/database';
import {users} from '../db/schema/accounts';
import {onlyRow} from '../db/statements';
import {found} from '../httpError';

const isOfficer = eq(users.role, 'officer');
const officerChange = officerInput.partial();

async function findOfficer(tx: Db, id: string): Promise<User> {
  const [officer] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, id), isOfficer));
  return found(officer);
}

async function officerFaults(tx: Db, form: Form, ownId?: string): Promise<FieldError[]> {
  const mobile = soundField(form, 'mobile', mobileField);
  const [holder] = mobile ? await tx.select().from(users).where(eq(users.mobile, mobile)) : [];
  return [
    ...faultIf(holder?.role === 'admin', 'mobile', 'admin_mobile'),
    ...faultIf(holder?.role === 'officer' && holder.id !== ownId, 'mobile', 'taken'),
    ...(await districtFaults(tx, form)),
  ];
}

/** An existing citizen keeps their requests, and their name unless another is given. */
async function appoint(
  store: Store,
  tx: Db,
  {mobile, name}: Pick<z.output<typeof officerInput>, 'mobile' | 'name'>,
  officerDistrictId: string | null,
): Promise<User> {
  const post = {role: 'officer' as const, officerDistrictId, name: name ?? undefined};
  return onlyRow(
    await tx
      .insert(users)
      .values({mobile, createdAt: store.clock.now().iso, ...post})
      .onConflictDoUpdate({target: users.mobile, set: post})
      .returning(),
  );
}

export const officerList: KeptList<User> = {
  list: async ({db}, {districtId}) => {
    const inDistrict = districtId ? eq(users.officerDistrictId, districtId) : undefined;
    const officers = byName(
      await db.select().from(users).where(and(isOfficer, inDistrict)).orderBy(users.mobile),
    );
    // Officers edit their own profiles too, so only the rows themselves tell what has changed.
    return {revision: JSON.stringify(officers), load: () => Promise.resolve(officers)};
  },

  create: (store, form) =>
    reviseList(store, 'staff', async tx => {
      const input = accept(officerInput, form, await officerFaults(tx, form));
      return appoint(store, tx, input, input.districtId);
    }),

  change: (store, id, form) =>
    reviseList(store, 'staff', async tx => {
      const officer = await findOfficer(tx, id);
      const {mobile, name, districtId} = accept(
        officerChange,
        form,
        await officerFaults(tx, form, id),
      );
      const officerDistrictId = districtId ?? officer.officerDistrictId;
      if (!mobile || mobile === officer.mobile) {
        return updateRow(tx, users, id, {name, officerDistrictId});
      }
      // An account's mobile never changes, or its new holder would inherit health records.
      await updateRow(tx, users, id, asCitizen);
      return appoint(store, tx, {mobile, name}, officerDistrictId);
    }),

  remove: (store, id) =>
    reviseList(store, 'staff', async tx => {
      await findOfficer(tx, id);
      await updateRow(tx, users, id, asCitizen);
    }),
};
