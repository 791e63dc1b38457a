import {
  bedListError,
  calendarFieldNames,
  fieldError,
  positionError,
  isCalendarValueSet,
  type Actor,
  type Facility,
  type FacilityInput,
  type FacilityType,
  type FieldError,
  type Form,
} from '@covid-health/domain';

import {recordCentreEdits} from './announceCentreEdits';
import {errorIf, requireValid} from './forms';
import {requireDistrict} from './permissions';
import {withFreeBeds} from './readFacilities';
import {withNextVersion, type Change} from './versions';
import {found} from '../httpError';
import {toCentre} from './requestViews';
import {unknownDistrictErrors} from './resources/districts';
import {renewFacilityRevision} from '../models/districts';
import {findFacility, insertFacility, updateFacility, type FacilityRow} from '../models/facilities';
import {inOneTransaction, type Store} from '../store';

function stamped(
  beds: NonNullable<FacilityInput['beds']>,
  by: Actor,
  at: string,
): FacilityRow['beds'] {
  return beds.map(bed => ({...bed, updatedAt: at, updatedBy: by.id}));
}

function calendarErrors(
  type: FacilityType | undefined,
  values: Partial<FacilityInput>,
): FieldError[] {
  if (!type || type === 'test') return [];
  return calendarFieldNames.flatMap(field =>
    errorIf(isCalendarValueSet(values[field]), field, 'calendar_unwanted'),
  );
}

export async function addFacility(
  store: Store,
  actor: Actor,
  form: Form<FacilityInput>,
): Promise<Facility> {
  const {districtId} = form.values;
  if (districtId) requireDistrict(actor, districtId);
  const input = requireValid(form, [
    ...(await unknownDistrictErrors(store.db, districtId)),
    ...calendarErrors(form.values.type, form.values),
  ]);
  const updatedAt = store.clock.now().iso;
  const beds = stamped(input.beds ?? [], actor, updatedAt);
  return store.transaction(async tx => {
    await renewFacilityRevision(tx, input.districtId);
    return withFreeBeds(
      await insertFacility(tx, {
        phone: '',
        hours: '',
        ...input,
        beds,
        createdBy: actor.id,
        updatedAt,
      }),
    );
  });
}

function changeErrors(facility: FacilityRow, change: Partial<FacilityInput>): FieldError[] {
  const bedError = change.beds && bedListError(facility.type, change.beds.length);
  const {lat = facility.lat, lng = facility.lng} = change;
  const moveError = (lat !== facility.lat || lng !== facility.lng) && positionError({lat, lng});
  return [
    ...(moveError ? [fieldError('lat', moveError)] : []),
    ...(['districtId', 'type'] as const).flatMap(field =>
      errorIf(change[field] && change[field] !== facility[field], field, 'unchangeable'),
    ),
    ...calendarErrors(facility.type, change),
    ...(bedError ? [fieldError('beds', bedError)] : []),
  ];
}

/** Saving unchanged counts stamps them anew: it says that they still hold. */
export async function editFacility(
  store: Store,
  actor: Actor,
  id: string,
  form: Change<FacilityInput>,
): Promise<Facility> {
  const {districtId} = found(await findFacility(store.db, id));
  requireDistrict(actor, districtId);
  return inOneTransaction(store, async within => {
    const tx = within.db;
    // It locks the district, so that its facilities change one at a time.
    await renewFacilityRevision(tx, districtId);
    const before = found(await findFacility(tx, id));
    const change = withNextVersion(before, requireValid(form, changeErrors(before, form.values)));
    const updatedAt = store.clock.now().iso;
    const beds = change.beds ? stamped(change.beds, actor, updatedAt) : undefined;
    await updateFacility(tx, id, {...change, beds, updatedAt});
    const after = found(await findFacility(tx, id));
    await recordCentreEdits(within, districtId, [
      {before: toCentre(before), after: toCentre(after)},
    ]);
    return withFreeBeds(after);
  });
}
