import {
  bedListError,
  fieldError,
  type Actor,
  type Facility,
  type FacilityInput,
  type FieldError,
  type Form,
} from '@covid-health/domain';

import {errorIf, requireValid} from './forms';
import {requireDistrict} from './permissions';
import {withFreeBeds} from './readFacilities';
import {found} from '../httpError';
import {unknownDistrictErrors} from './resources/districts';
import {renewFacilityRevision} from '../models/districts';
import {insertFacility, lockFacility, updateFacility, type FacilityRow} from '../models/facilities';
import type {Store} from '../store';

function stamped(
  beds: NonNullable<FacilityInput['beds']>,
  by: Actor,
  at: string,
): FacilityRow['beds'] {
  return beds.map(bed => ({...bed, updatedAt: at, updatedBy: by.id}));
}

export async function addFacility(
  store: Store,
  actor: Actor,
  form: Form<FacilityInput>,
): Promise<Facility> {
  const {districtId} = form.values;
  if (districtId) requireDistrict(actor, districtId);
  const input = requireValid(form, await unknownDistrictErrors(store.db, districtId));
  const updatedAt = store.clock.now().iso;
  const beds = stamped(input.beds ?? [], actor, updatedAt);
  return store.transaction(async tx => {
    await renewFacilityRevision(tx, input.districtId);
    return withFreeBeds(await insertFacility(tx, {...input, beds, createdBy: actor.id, updatedAt}));
  });
}

function changeErrors(facility: FacilityRow, change: Partial<FacilityInput>): FieldError[] {
  const bedError = change.beds && bedListError(facility.type, change.beds.length);
  return [
    ...(['districtId', 'type'] as const).flatMap(field =>
      errorIf(change[field] && change[field] !== facility[field], field, 'unchangeable'),
    ),
    ...(bedError ? [fieldError('beds', bedError)] : []),
  ];
}

/** Saving unchanged counts stamps them anew: it says that they still hold. */
export function editFacility(
  store: Store,
  actor: Actor,
  id: string,
  form: Form<Partial<FacilityInput>>,
): Promise<Facility> {
  return store.transaction(async tx => {
    const facility = found(await lockFacility(tx, id));
    requireDistrict(actor, facility.districtId);
    const change = requireValid(form, changeErrors(facility, form.values));
    const updatedAt = store.clock.now().iso;
    const beds = change.beds ? stamped(change.beds, actor, updatedAt) : undefined;
    await renewFacilityRevision(tx, facility.districtId);
    return withFreeBeds(await updateFacility(tx, id, {...change, beds, updatedAt}));
  });
}
