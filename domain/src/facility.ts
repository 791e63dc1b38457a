import * as z from 'zod';

import {bedCountSchema, bedListField} from './beds';
import {calendarFields, calendarSchema} from './centreCalendar';
import {phoneField} from './dialling';
import type {Point} from './distance';
import {withCodeAt, type FieldErrorCode} from './fieldErrors';
import {addressField, emptiable, idField, oneOf, titleField, yesNoField} from './fields';
import {latitudeField, longitudeField, positionError, positionErrorCodes} from './position';

export const facilityTypes = ['test', 'ccc', 'dchc'] as const;
export type FacilityType = (typeof facilityTypes)[number];

export function bedListError(type: FacilityType, count: number): FieldErrorCode | null {
  if (type === 'test') return count > 0 ? 'beds_unwanted' : null;
  return count === 0 ? 'beds_needed' : null;
}

export const facilityFields = z.object({
  districtId: idField,
  type: oneOf(facilityTypes),
  name: titleField,
  addressText: addressField,
  lat: latitudeField,
  lng: longitudeField,
  phone: emptiable(phoneField),
  hours: emptiable(titleField),
  active: yesNoField.optional(),
  beds: bedListField.nullish(),
  ...calendarFields,
});
export type FacilityInput = z.output<typeof facilityFields>;

export const positionChecks = positionErrorCodes.map(code =>
  z.refine<Point>(point => positionError(point) !== code, withCodeAt('lat', code, ['lng'])),
);

export const facilityInput = facilityFields.check(
  ...positionChecks,
  ...(['beds_needed', 'beds_unwanted'] as const).map(code =>
    z.refine<z.output<typeof facilityFields>>(
      ({type, beds}) => bedListError(type, beds?.length ?? 0) !== code,
      withCodeAt('beds', code, ['type']),
    ),
  ),
);

/** What a registration shows of its centre. In a deactivated district, it is not `active`. */
export const centreSchema = z.object({
  id: z.string(),
  name: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: z.string(),
  active: z.boolean(),
  ...calendarSchema.shape,
});
export type Centre = z.infer<typeof centreSchema>;

export const facilitySchema = centreSchema.extend({
  version: z.number(),
  districtId: z.string(),
  type: z.enum(facilityTypes),
  createdBy: z.string(),
  updatedAt: z.string(),
  beds: z.array(bedCountSchema),
});
export type Facility = z.infer<typeof facilitySchema>;

/** Changes whenever the district's public facility list does, so phones fetch only those. */
export const facilityRevisionSchema = z.object({districtId: z.string(), revision: z.string()});
export type FacilityRevision = z.infer<typeof facilityRevisionSchema>;
