import type {AccountChange, Actor, Form, User} from '@covid-health/domain';

import {rememberDevice} from './devices';
import {errorIf, requireValid} from './forms';
import {stillSignedIn} from './sessions';
import {findDistrict} from '../models/districts';
import {findUser, lockUser, updateUser} from '../models/users';
import type {Store} from '../store';

export async function readProfile({db}: Store, actor: Actor): Promise<User> {
  return stillSignedIn(await findUser(db, actor.id));
}

export async function editProfile(
  store: Store,
  actor: Actor,
  form: Form<AccountChange>,
): Promise<User> {
  const user = await readProfile(store, actor);
  const {homeDistrictId} = form.values;
  const isMoving = homeDistrictId && homeDistrictId !== user.homeDistrictId;
  const isUnavailable = isMoving && !(await findDistrict(store.db, homeDistrictId))?.active;
  const {deviceKey, ...change} = requireValid(
    form,
    errorIf(isUnavailable, 'homeDistrictId', 'district_unavailable'),
  );
  return store.transaction(async tx => {
    const {name, officerVersion} = stillSignedIn(await lockUser(tx, user.id));
    if (deviceKey) await rememberDevice(tx, user.id, deviceKey);
    const isRenamed = (change.name ?? name) !== name;
    return updateUser(tx, user.id, {
      ...change,
      officerVersion: isRenamed ? officerVersion + 1 : undefined,
    });
  });
}
