import {
  bedListError,
  bedListField,
  bedsInput,
  facilityFields,
  facilityInput,
  fieldError,
  managesDistrict,
  type Actor,
  type Facility,
  type FieldError,
} from '@covid-health/domain';
import {eq, sql} from 'drizzle-orm';
import type * as z from 'zod';

import {districtFaults, findDistrict} from './districts';
import {withFreeBeds, type StoredFacility} from './facilityLists';
import {accept, faultIf, soundField, soundId, type Form} from './forms';
import {updateRow} from './lists';
import {requireDistrict} from './scope';
import type {Store} from './store';
import type {Db} from '../db/database';
import {districts} from '../db/schema/districts';
import {facilities, type StoredBedCount} from '../db/schema/reference';
import {onlyRow} from '../db/statements';
import {HttpError, found} from '../httpError';

const facilityChange = facilityFields.partial();

async function findFacility(db: Db, id: string): Promise<StoredFacility> {
  const [facility] = await db.select().from(facilities).where(eq(facilities.id, id));
  return found(facility);
}

export async function readFacility(
  {db}: Store,
  viewer: Actor | null,
  id: string,
): Promise<Facility> {
  const facility = await findFacility(db, id);
  const isVisible =
    (viewer && managesDistrict(viewer, facility.districtId)) ||
    (facility.active && (await findDistrict(db, facility.districtId))?.active);
  if (!isVisible) throw new HttpError('not_found');
  return withFreeBeds(facility);
}

function reviseFacilities(
  store: Store,
  districtId: string,
  write: (tx: Db) => Promise<StoredFacility>,
): Promise<Facility> {
  return store.transaction(async tx => {
    await tx
      .update(districts)
      .set({facilityRevision: sql`default`})
      .where(eq(districts.id, districtId));
    return withFreeBeds(await write(tx));
  });
}

function stamped(beds: z.output<typeof bedListField>, by: Actor, at: string): StoredBedCount[] {
  return beds.map(bed => ({...bed, updatedAt: at, updatedBy: by.id}));
}

export async function createFacility(store: Store, caller: Actor, form: Form): Promise<Facility> {
  const districtId = soundId(form, 'districtId');
  if (districtId) requireDistrict(caller, districtId);
  const input = accept(facilityInput, form, await districtFaults(store.db, form));
  const updatedAt = store.clock.now().iso;
  const beds = stamped(input.beds ?? [], caller, updatedAt);
  const facility = {...input, beds, createdBy: caller.id, updatedAt};
  return reviseFacilities(store, input.districtId, async tx =>
    onlyRow(await tx.insert(facilities).values(facility).returning()),
  );
}

function changeFaults(facility: StoredFacility, form: Form): FieldError[] {
  const beds = soundField(form, 'beds', bedListField);
  const bedFault = beds && bedListError(facility.type, beds.length);
  return [
    ...(['districtId', 'type'] as const).flatMap(field => {
      const sent = soundField<string>(form, field, facilityFields.shape[field]);
      return faultIf(sent && sent !== facility[field], field, 'unchangeable');
    }),
    ...(bedFault ? [fieldError('beds', bedFault)] : []),
  ];
}

/** Saving unchanged counts stamps them anew: it says that they still hold. */
export async function changeFacility(
  store: Store,
  caller: Actor,
  id: string,
  form: Form,
  schema: z.ZodType<z.output<typeof facilityChange>> = facilityChange,
): Promise<Facility> {
  const facility = await findFacility(store.db, id);
  requireDistrict(caller, facility.districtId);
  const change = accept(schema, form, changeFaults(facility, form));
  const updatedAt = store.clock.now().iso;
  const beds = change.beds ? stamped(change.beds, caller, updatedAt) : undefined;
  return reviseFacilities(store, facility.districtId, tx =>
    updateRow(tx, facilities, id, {...change, beds, updatedAt}),
  );
}

export function replaceBeds(
  store: Store,
  caller: Actor,
  id: string,
  form: Form,
): Promise<Facility> {
  return changeFacility(store, caller, id, form, bedsInput);
}
