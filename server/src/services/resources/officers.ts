import type {FieldError, OfficerInput, User} from '@covid-health/domain';

import {unknownDistrictErrors} from './districts';
import {reviseList, type Resource} from './resource';
import type {Db} from '../../db/database';
import {HttpError} from '../../httpError';
import {
  findUser,
  findUserByMobile,
  listOfficers,
  raiseAccountVersion,
  updateUser,
  upsertUser,
} from '../../models/users';
import type {Store} from '../../store';
import {errorIf, requireValid} from '../forms';
import {byName, listingOf} from '../listings';
import {dismiss} from '../sessions';

async function requireOfficer(tx: Db, id: string): Promise<User> {
  const user = await findUser(tx, id);
  if (user?.role !== 'officer') throw new HttpError('not_found');
  return user;
}

async function officerErrors(
  {reviewer}: Store,
  tx: Db,
  {mobile, districtId, confirmed}: Partial<OfficerInput>,
  officer?: User,
): Promise<FieldError[]> {
  const holder = mobile ? await findUserByMobile(tx, mobile) : undefined;
  return [
    ...errorIf(holder?.role === 'admin', 'mobile', 'admin_mobile'),
    ...errorIf(holder?.role === 'officer' && holder.id !== officer?.id, 'mobile', 'taken'),
    ...errorIf(
      mobile && mobile === reviewer?.mobile && mobile !== officer?.mobile,
      'mobile',
      'reviewer_mobile',
    ),
    // Access is taken away by removing the officer.
    ...errorIf(confirmed === false && officer?.confirmed !== false, 'confirmed', 'invalid'),
    ...(await unknownDistrictErrors(tx, districtId)),
  ];
}

/** An existing account keeps its requests, and its name if it has one. */
async function appoint(
  store: Store,
  tx: Db,
  {mobile, name}: Pick<OfficerInput, 'mobile' | 'name'>,
  officerDistrictId: string | null,
): Promise<User> {
  const post = {role: 'officer' as const, officerDistrictId, appointedInTrial: store.trial};
  const officer = await upsertUser(tx, {mobile, createdAt: store.clock.now().iso}, post);
  await raiseAccountVersion(tx, officer.id);
  return name && officer.name === null ? updateUser(tx, officer.id, {name}) : officer;
}

export const officerResource: Resource<User, OfficerInput> = {
  // Officers edit their own profiles too, so only the rows themselves tell what has changed.
  list: async ({db}, {districtId}) => listingOf(byName(await listOfficers(db, districtId))),

  read: ({db}, id) => requireOfficer(db, id),

  create: async (store, form) => {
    const officer = await reviseList(store, 'staff', async tx => {
      const input = requireValid(form, await officerErrors(store, tx, form.values));
      return appoint(store, tx, input, input.districtId);
    });
    store.afterChange([officer.id]);
    return officer;
  },

  update: async (store, id, form) => {
    const holder = await reviseList(store, 'staff', async tx => {
      const officer = await requireOfficer(tx, id);
      const {mobile, name, districtId, confirmed} = requireValid(
        form,
        await officerErrors(store, tx, form.values, officer),
      );
      const officerDistrictId = districtId ?? officer.officerDistrictId;
      if (!mobile || mobile === officer.mobile) {
        await raiseAccountVersion(tx, id);
        return updateUser(tx, id, {name, officerDistrictId, confirmed});
      }
      // An account's mobile never changes, or its new holder would inherit health records.
      await dismiss(store, tx, officer);
      return appoint(store, tx, {mobile, name}, officerDistrictId);
    });
    store.afterChange([id, holder.id]);
    return holder;
  },

  remove: async (store, id) => {
    await reviseList(store, 'staff', async tx => dismiss(store, tx, await requireOfficer(tx, id)));
    store.afterChange([id]);
  },
};
