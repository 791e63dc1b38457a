import * as z from 'zod';

import {addDays, dayField, type Day} from './calendar';
import {withCode} from './fieldErrors';
import {addressField, ageField, idField, line, oneOf, someOf, yesNoField} from './fields';
import {withDayRules, type DayRule} from './forms';
import {personNameField} from './names';
import {mobileField} from './phones';
import {transitionFields, requestSchema} from './request';
import {statuses} from './transitions';

export const comorbidities = [
  'diabetes',
  'hypertension',
  'heart_disease',
  'lung_disease',
  'kidney_disease',
  'liver_disease',
  'cancer',
  'weak_immunity',
  'other',
] as const;

export const defaultIsolationDays = 14;

export function earliestPositiveDate(today: Day): Day {
  return addDays(today, -10);
}

export const declarationFields = z.object({
  patientName: personNameField,
  age: ageField,
  labRef: line(60),
  positiveDate: dayField,
  addressText: addressField,
  districtId: idField,
  caregiverName: personNameField,
  caregiverMobile: mobileField,
  separateRoom: yesNoField,
  comorbidities: someOf(comorbidities),
  consent: z.literal(true, withCode('consent_needed')),
});
export type DeclarationInput = z.output<typeof declarationFields>;

export const declarationDayRules: DayRule<'positiveDate'>[] = [
  {field: 'positiveDate', code: 'day_future', allows: (day, today) => day <= today},
  {
    field: 'positiveDate',
    code: 'positive_too_old',
    allows: (day, today) => day >= earliestPositiveDate(today),
  },
];

export function declarationInputOn(today: Day): typeof declarationFields {
  return withDayRules(declarationFields, declarationDayRules, today);
}

export const declarationTransitionInput = transitionFields.extend({
  status: oneOf(statuses.declaration),
});

export function isolationEnd(positiveDate: Day, isolationDays: number): Day {
  return addDays(positiveDate, isolationDays);
}

export function isIsolationOver(
  {status, endDate}: Pick<Declaration, 'status' | 'endDate'>,
  today: Day,
): boolean {
  return status === 'completed' || endDate < today;
}

export function needsReview(patient: {age: number; comorbidities: readonly string[]}): boolean {
  return patient.age >= 60 || patient.comorbidities.length > 0;
}

export const declarationSchema = requestSchema.extend({
  patientName: z.string(),
  age: z.number(),
  labRef: z.string(),
  positiveDate: z.string(),
  addressText: z.string(),
  districtName: z.string(),
  caregiverName: z.string(),
  caregiverMobile: z.string(),
  separateRoom: z.boolean(),
  comorbidities: z.array(z.enum(comorbidities)),
  consent: z.boolean(),
  status: z.enum(statuses.declaration),
  endDate: z.string(),
  needsReview: z.boolean(),
});
export type Declaration = z.infer<typeof declarationSchema>;
