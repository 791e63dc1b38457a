import * as z from 'zod';

import {genders} from './account';
import {addDays, dayField, daysFrom, type Day, type LocalTime} from './calendar';
import {isOpenOn, type CentreCalendar} from './centreCalendar';
import {centreSchema} from './facility';
import {fieldError, withCodeAt, type FieldError} from './fieldErrors';
import {ageField, blankable, idField, oneOf, someOf, yesNoField} from './fields';
import {withDayRules, type DayRule} from './forms';
import {personNameField} from './names';
import {requestSchema} from './request';
import {statuses} from './transitions';

export const relations = ['self', 'family', 'other'] as const;

export const symptoms = [
  'fever',
  'cough',
  'sore_throat',
  'breathlessness',
  'loss_of_taste_or_smell',
  'fatigue',
  'body_ache',
  'headache',
  'runny_nose',
  'diarrhoea',
] as const;
export type Symptom = (typeof symptoms)[number];

const daysAhead = 7;

export function bookableDays(today: Day): Day[] {
  return daysFrom(today, daysAhead + 1);
}

export function lastBookableDay(today: Day): Day {
  return addDays(today, daysAhead);
}

export function earliestOnset(today: Day): Day {
  return addDays(today, -365);
}

export function withOnsetRule<Schema extends z.ZodObject>(schema: Schema): Schema {
  return schema.refine(
    form => !form.onsetDate || (form.symptoms as Symptom[]).length > 0,
    withCodeAt('onsetDate', 'onset_needs_symptom', ['symptoms']),
  );
}

/** The rules that hold on any day, which is what a retried send is compared by. */
export const registrationFields = withOnsetRule(
  z.object({
    personName: personNameField,
    age: ageField,
    gender: oneOf(genders),
    relation: oneOf(relations),
    symptoms: someOf(symptoms),
    onsetDate: blankable(dayField),
    contactWithPositive: yesNoField,
    facilityId: idField,
    preferredDate: dayField,
  }),
);
export type RegistrationInput = z.output<typeof registrationFields>;

export const onsetDayRules: DayRule<'onsetDate'>[] = [
  {field: 'onsetDate', code: 'day_future', allows: (day, today) => day <= today},
  {field: 'onsetDate', code: 'onset_too_old', allows: (day, today) => day >= earliestOnset(today)},
];

export const registrationDayRules: DayRule<'preferredDate' | 'onsetDate'>[] = [
  {field: 'preferredDate', code: 'day_past', allows: (day, today) => day >= today},
  {
    field: 'preferredDate',
    code: 'preferred_too_far',
    allows: (day, today) => day <= lastBookableDay(today),
  },
  ...onsetDayRules,
];

/** A full day may be preferred, since the officer decides. A closed one that is still to come may not. */
export function closedDayErrors(
  centre: Partial<CentreCalendar> | undefined,
  preferredDate: Day | null | undefined,
  now: LocalTime,
): FieldError[] {
  const isClosed =
    centre && preferredDate && preferredDate >= now.today && !isOpenOn(centre, preferredDate, now);
  return isClosed ? [fieldError('preferredDate', 'centre_closed')] : [];
}

export function registrationInputOn(today: Day): typeof registrationFields {
  return withDayRules(registrationFields, registrationDayRules, today);
}

export const registrationSchema = requestSchema.extend({
  /** Null for a walk-in. */
  userId: z.string().nullable(),
  personName: z.string(),
  age: z.number(),
  gender: z.enum(genders),
  relation: z.enum(relations),
  symptoms: z.array(z.enum(symptoms)),
  onsetDate: z.string().nullable(),
  contactWithPositive: z.boolean(),
  facilityId: z.string(),
  preferredDate: z.string(),
  slotDate: z.string().nullable(),
  status: z.enum(statuses.test),
  facility: centreSchema,
  /** Until staff answer it. Its null day means that the test is no longer needed. */
  changeRequest: z.object({preferredDate: z.string().nullable()}).nullable(),
  sampledAt: z.string().nullable(),
});
export type Registration = z.infer<typeof registrationSchema>;
