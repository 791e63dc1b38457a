import type {FieldError, Officer, OfficerInput} from '@covid-health/domain';

import {unknownDistrictErrors} from './districts';
import {reviseList, type Resource} from './resource';
import type {Db} from '../../db/database';
import {HttpError} from '../../httpError';
import {
  findUser,
  findUserByMobile,
  listOfficers,
  lockUser,
  raiseAccountVersion,
  updateUser,
  upsertUser,
  type UserRow,
} from '../../models/users';
import type {Store} from '../../store';
import {errorIf, requireValid} from '../forms';
import {byName, listingOf} from '../listings';
import {dismiss} from '../sessions';
import {withNextVersion} from '../versions';

const officerOf = (user: UserRow): Officer => ({...user, version: user.officerVersion});

function requireOfficer(user: UserRow | undefined): Officer {
  if (user?.role !== 'officer') throw new HttpError('not_found');
  return officerOf(user);
}

async function officerErrors(
  {reviewer}: Store,
  tx: Db,
  {mobile, districtId, confirmed}: Partial<OfficerInput>,
  officer?: Officer,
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
): Promise<Officer> {
  const post = {role: 'officer' as const, officerDistrictId, appointedInTrial: store.trial};
  const user = await upsertUser(tx, {mobile, createdAt: store.clock.now().iso}, post);
  await raiseAccountVersion(tx, user.id);
  const change = {name: user.name ?? name, officerVersion: user.officerVersion + 1};
  return officerOf(await updateUser(tx, user.id, change));
}

export const officerResource: Resource<Officer, OfficerInput> = {
  // Officers edit their own profiles too, so only the rows themselves tell what has changed.
  list: async ({db}, {districtId}) =>
    listingOf(byName(await listOfficers(db, districtId)).map(officerOf)),

  read: async ({db}, id) => requireOfficer(await findUser(db, id)),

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
      const officer = requireOfficer(await lockUser(tx, id));
      const input = requireValid(form, await officerErrors(store, tx, form.values, officer));
      const {mobile, name, districtId, confirmed, version} = withNextVersion(officer, input);
      const officerDistrictId = districtId ?? officer.officerDistrictId;
      if (!mobile || mobile === officer.mobile) {
        await raiseAccountVersion(tx, id);
        const change = {name, officerDistrictId, confirmed, officerVersion: version};
        return officerOf(await updateUser(tx, id, change));
      }
      // An account's mobile never changes, or its new holder would inherit health records.
      await dismiss(store, tx, officer);
      return appoint(store, tx, {mobile, name}, officerDistrictId);
    });
    store.afterChange([id, holder.id]);
    return holder;
  },

  remove: async (store, id) => {
    await reviseList(store, 'staff', async tx =>
      dismiss(store, tx, requireOfficer(await findUser(tx, id))),
    );
    store.afterChange([id]);
  },
};
