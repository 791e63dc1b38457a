import type {FieldError, OfficerInput, User} from '@covid-health/domain';

import {unknownDistrictErrors} from './districts';
import {reviseList, type Resource} from './resource';
import type {Db} from '../../db/database';
import {HttpError} from '../../httpError';
import {
  asCitizen,
  findUser,
  findUserByMobile,
  listOfficers,
  updateUser,
  upsertUser,
} from '../../models/users';
import type {Store} from '../../store';
import {errorIf, requireValid} from '../forms';
import {byName, listingOf} from '../listings';

async function requireOfficer(tx: Db, id: string): Promise<User> {
  const user = await findUser(tx, id);
  if (user?.role !== 'officer') throw new HttpError('not_found');
  return user;
}

async function officerErrors(
  tx: Db,
  {mobile, districtId}: Partial<OfficerInput>,
  ownId?: string,
): Promise<FieldError[]> {
  const holder = mobile ? await findUserByMobile(tx, mobile) : undefined;
  return [
    ...errorIf(holder?.role === 'admin', 'mobile', 'admin_mobile'),
    ...errorIf(holder?.role === 'officer' && holder.id !== ownId, 'mobile', 'taken'),
    ...(await unknownDistrictErrors(tx, districtId)),
  ];
}

/** An existing citizen keeps their requests, and their name unless another is given. */
function appoint(
  store: Store,
  tx: Db,
  {mobile, name}: Pick<OfficerInput, 'mobile' | 'name'>,
  officerDistrictId: string | null,
): Promise<User> {
  const post = {role: 'officer' as const, officerDistrictId, name: name ?? undefined};
  return upsertUser(tx, {mobile, createdAt: store.clock.now().iso}, post);
}

export const officerResource: Resource<User, OfficerInput> = {
  // Officers edit their own profiles too, so only the rows themselves tell what has changed.
  list: async ({db}, {districtId}) => listingOf(byName(await listOfficers(db, districtId))),

  read: ({db}, id) => requireOfficer(db, id),

  create: (store, form) =>
    reviseList(store, 'staff', async tx => {
      const input = requireValid(form, await officerErrors(tx, form.values));
      return appoint(store, tx, input, input.districtId);
    }),

  update: (store, id, form) =>
    reviseList(store, 'staff', async tx => {
      const officer = await requireOfficer(tx, id);
      const {mobile, name, districtId} = requireValid(
        form,
        await officerErrors(tx, form.values, id),
      );
      const officerDistrictId = districtId ?? officer.officerDistrictId;
      if (!mobile || mobile === officer.mobile)
        return updateUser(tx, id, {name, officerDistrictId});
      // An account's mobile never changes, or its new holder would inherit health records.
      await updateUser(tx, id, asCitizen);
      return appoint(store, tx, {mobile, name}, officerDistrictId);
    }),

  remove: (store, id) =>
    reviseList(store, 'staff', async tx => {
      await requireOfficer(tx, id);
      await updateUser(tx, id, asCitizen);
    }),
};
