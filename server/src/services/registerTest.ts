import {
  centreErrors,
  checkRegistration,
  closedDayErrors,
  dayErrors,
  registrationDayRules,
  type Registration,
  type RegistrationInput,
} from '@covid-health/domain';

import {requireValid} from './forms';
import {newRequest, saveRequest, withFreshOwner, type Submission} from './submitRequest';
import {HttpError, found} from '../httpError';
import {findCentre} from '../models/centres';
import {listCurrentTests} from '../models/registrations';
import type {Store} from '../store';

export async function registerTest(
  store: Store,
  submission: Submission<RegistrationInput>,
): Promise<Registration> {
  const {owner, form} = submission;
  const now = store.clock.now();
  const {today} = now;
  const [centre, earlier] = await Promise.all([
    findCentre(store.db, form.values.facilityId),
    listCurrentTests(store.db, {ownerId: owner.id, from: today}),
  ]);

  const input = requireValid(form, [
    ...dayErrors(registrationDayRules, form.values, today),
    ...centreErrors(centre),
    ...closedDayErrors(centre, form.values.preferredDate, now),
  ]);
  const error = checkRegistration(input, earlier, today);
  if (error?.code === 'duplicate') {
    throw new HttpError('duplicate', {ref: error.earlier.ref, id: error.earlier.id});
  }
  if (error) throw new HttpError(error.code);

  const facility = found(centre);
  const test = Object.assign(newRequest(store, 'test', {owner, name: input.personName}), input, {
    districtId: facility.districtId,
    onsetDate: input.onsetDate ?? null,
    slotDate: null,
    changeRequest: null,
    sampledAt: null,
  });
  return (await saveRequest(store, 'test', test, submission, {facilityId: facility.id}))
    ? Object.assign(test, {facility})
    : registerTest(store, await withFreshOwner(store, submission));
}
