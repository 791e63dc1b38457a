import * as z from 'zod';

import {dayField, type Day} from './calendar';
import {blankable, ifVersionField, noteField} from './fields';
import {withDayRules} from './forms';
import {readingKey} from './names';
import {registrationDayRules, registrationFields, type RegistrationInput} from './registration';
import {isOpen, type ActorRole, type Status} from './transitions';

export type RegistrationField = keyof RegistrationInput;

export const correctionInput = registrationFields.safeExtend(ifVersionField);
export type Correction = z.output<typeof correctionInput>;

const allFields = Object.keys(registrationFields.shape) as RegistrationField[];
const personAndHealth = allFields.filter(name => name !== 'facilityId' && name !== 'preferredDate');

/** The owner may mend any answer until the test is scheduled. Staff move it rather than edit that. */
export function correctableFields(
  status: Status,
  actorRoles: readonly ActorRole[],
): RegistrationField[] {
  if (actorRoles.includes('owner') && status === 'submitted') return allFields;
  return actorRoles.includes('staff') && isOpen('test', status) ? personAndHealth : [];
}

type Answers = Partial<Record<RegistrationField, unknown>>;

export function changedFields(before: Answers, after: Answers): RegistrationField[] {
  return allFields.filter(
    name => JSON.stringify(before[name] ?? null) !== JSON.stringify(after[name] ?? null),
  );
}

/** The day rules apply only to what has changed: a preferred day may since have passed. */
export function correctionDayRules(before: Answers): typeof registrationDayRules {
  return registrationDayRules.map(rule => ({
    ...rule,
    allows: (day, today) => day === before[rule.field] || rule.allows(day, today),
  }));
}

export function correctionInputOn(today: Day, before: Answers): typeof registrationFields {
  return withDayRules(registrationFields, correctionDayRules(before), today);
}

type Person = Pick<RegistrationInput, 'personName' | 'age' | 'gender'>;

/** Whether the new answers could be a mended typo, and not somebody else's test. */
export function looksLikeCorrection(before: Person, after: Person): boolean {
  const isSameName = readingKey(before.personName) === readingKey(after.personName);
  return isSameName || (before.age === after.age && before.gender === after.gender);
}

/** A null day means that the test is no longer needed, so the day cannot be left out. */
export const changeRequestInput = z.object({
  preferredDate: dayField.nullable(),
  note: blankable(noteField),
});
export type ChangeRequestInput = z.output<typeof changeRequestInput>;
