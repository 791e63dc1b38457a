import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {anId, anyDay, fieldErrorsIn, holds} from './support';
import {
  addDays,
  bedCountInput,
  ageInUnits,
  bedFreshness,
  bedsInput,
  bookableDays,
  bulkTransitionInput,
  dayMs,
  declarationInputOn,
  facilityInput,
  freeTotal,
  needsReview,
  registrationInputOn,
  testTransitionInput,
  ticketInput,
} from '../src';

const today = '2021-05-10';
const registration = {
  personName: 'Anu',
  age: 6,
  gender: 'female',
  relation: 'family',
  symptoms: ['cough', 'fever', 'cough'],
  contactWithPositive: false,
  facilityId: anId,
  preferredDate: today,
};

describe('a registration', () => {
  test('may prefer exactly the eight days on offer', () => {
    holds(
      fc.property(anyDay, fc.integer({min: -3, max: 10}), (day, ahead) => {
        const preferredDate = addDays(day, ahead);
        const {success} = registrationInputOn(day).safeParse({...registration, preferredDate});
        expect(success).toBe(ahead >= 0 && ahead <= 7);
        expect(bookableDays(day).includes(preferredDate)).toBe(success);
      }),
    );
  });

  test.each([
    [{onsetDate: ''}, undefined],
    [{onsetDate: '2020-05-10'}, undefined],
    [{onsetDate: '2020-05-09'}, 'onset_too_old'],
    [{onsetDate: '2021-05-11'}, 'day_future'],
    [{onsetDate: today, symptoms: []}, 'onset_needs_symptom'],
  ])('with %j has the onset fault %s', (change, onsetDate) => {
    expect(fieldErrorsIn(registrationInputOn(today), {...registration, ...change})).toEqual({
      onsetDate,
    });
  });

  test('keeps each symptom once, in one order', () => {
    expect(registrationInputOn(today).parse(registration).symptoms).toEqual(['fever', 'cough']);
  });

  test('reports exactly the fields that are faulty, however many', () => {
    const spoilt = Object.entries({
      personName: 'A',
      age: '',
      gender: 'x',
      symptoms: ['x'],
      contactWithPositive: undefined,
      facilityId: 1,
      preferredDate: '2021-05-09',
    });
    holds(
      fc.property(fc.subarray(spoilt), chosen => {
        const faults = fieldErrorsIn(registrationInputOn(today), {
          ...registration,
          ...Object.fromEntries(chosen),
        });
        expect(Object.keys(faults).sort()).toEqual(chosen.map(([field]) => field).sort());
      }),
    );
  });
});

test('no value at all makes a schema throw', () => {
  const schemas = [
    registrationInputOn(today),
    declarationInputOn(today),
    ticketInput,
    facilityInput,
    bedsInput,
    bulkTransitionInput,
  ];
  const anyForm = fc.constantFrom(...schemas).chain(schema => {
    const fields = fc.dictionary(
      fc.constantFrom(...Object.keys(schema.shape)),
      fc.jsonValue({maxDepth: 2}),
    );
    return fc.tuple(fc.constant(schema), fc.oneof(fields, fields, fc.jsonValue({maxDepth: 1})));
  });
  holds(
    fc.property(anyForm, ([schema, form]) => {
      expect(() => fieldErrorsIn(schema, form)).not.toThrow();
    }),
  );
});

test('a change to a test needs a status or a day, and a day only when scheduling', () => {
  expect(fieldErrorsIn(testTransitionInput, {})).toEqual({status: 'choose'});
  expect(fieldErrorsIn(testTransitionInput, {status: 'sampled', slotDate: today})).toEqual({
    slotDate: 'slot_unwanted',
  });
  expect(fieldErrorsIn(bulkTransitionInput, {ids: [], slotDate: today})).toEqual({ids: 'required'});
});

test("a ticket's text has 10 to 1,000 characters, and may have lines", () => {
  const errorCodeFor = (text: string) => fieldErrorsIn(ticketInput, {text}).text;
  expect(
    ['😷'.repeat(9), 'One\nand two', '😷'.repeat(1000), 'x'.repeat(1001)].map(errorCodeFor),
  ).toEqual(['text_too_short', undefined, undefined, 'note_too_long']);
});

test('a declaration needs review from 60, or with any other illness', () => {
  expect([59, 60].map(age => needsReview({age, comorbidities: []}))).toEqual([false, true]);
  expect(needsReview({age: 0, comorbidities: ['other']})).toBe(true);
});

describe('beds', () => {
  test('are accepted exactly when 0 ≤ occupied ≤ total ≤ 5,000', () => {
    const count = fc.constantFrom(-1, 0, 1, 20, 25, 5000, 5001);
    holds(
      fc.property(count, count, (total, occupied) => {
        const {success} = bedCountInput.safeParse({bedType: 'icu', total, occupied});
        expect(success).toBe(occupied >= 0 && occupied <= total && total <= 5000);
      }),
    );
  });

  test('of one type are given once', () => {
    const icu = {bedType: 'icu', total: 1, occupied: 0};
    expect(fieldErrorsIn(bedsInput, {beds: [icu, icu]})).toEqual({beds: 'bed_type_twice'});
  });

  test('add up over their types, and are as fresh as the oldest count', () => {
    const countedAt = (ms: number) =>
      ({
        bedType: 'icu',
        total: 30,
        occupied: 12,
        free: 18,
        updatedAt: new Date(ms).toISOString(),
      }) as const;
    const beds = [countedAt(dayMs), countedAt(0)];
    expect(freeTotal(beds)).toBe(36);
    expect(bedFreshness(beds, dayMs)).toEqual({minutes: 1440, stale: false});
    expect(bedFreshness(beds, dayMs + 1)?.stale).toBe(true);
    expect(bedFreshness(beds, -dayMs)).toEqual({minutes: 0, stale: false});
    expect(bedFreshness([], dayMs)).toBeNull();
  });
});

test.each([
  [120, 120, 'minutes'],
  [121, 2, 'hours'],
  [2879, 47, 'hours'],
  [4393, 3, 'days'],
])('a bed count from %d minutes ago is %d %s old', (minutes, count, unit) => {
  expect(ageInUnits(minutes)).toEqual({count, unit});
});
