import type {Day, Gender, Registration, Symptom, User} from '@covid-health/domain';

export type Person = {
  relation: Registration['relation'] | null;
  personName: string;
  age: string;
  gender: Gender | null;
};

export type RegistrationValues = Person & {
  symptoms: Symptom[];
  onsetDate: Day | null;
  contactWithPositive: boolean | null;
  facilityId: string | null;
  preferredDate: Day | null;
};

export const nobody = {personName: '', age: '', gender: null};

export const noHealthAnswers = {symptoms: [], onsetDate: null, contactWithPositive: null};

export function selfOf(user: User | null): Person {
  return {
    relation: 'self',
    personName: user?.name ?? '',
    age: String(user?.age ?? ''),
    gender: user?.gender ?? null,
  };
}

export function personOf({relation, personName, age, gender}: Registration): Person {
  return {relation, personName, age: String(age), gender};
}

export function valuesOf(test: Registration): RegistrationValues {
  const {symptoms, onsetDate, contactWithPositive, facilityId, preferredDate} = test;
  return {...personOf(test), symptoms, onsetDate, contactWithPositive, facilityId, preferredDate};
}

/** `tests` are newest first. */
export function emptyRegistration(
  user: User | null,
  tests: readonly Registration[],
): RegistrationValues {
  return {
    ...selfOf(user),
    ...noHealthAnswers,
    facilityId: tests[0]?.facility.active ? tests[0].facilityId : null,
    preferredDate: null,
  };
}
