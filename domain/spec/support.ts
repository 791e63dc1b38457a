import fc from 'fast-check';
import type * as z from 'zod';

import {addDays, fieldErrorsOf} from '../src';

export function holds<Values extends [unknown, ...unknown[]]>(property: fc.IProperty<Values>) {
  fc.assert(property, {seed: 2021, numRuns: 300});
}

export const anyDay = fc.nat(3000).map(count => addDays('2020-01-01', count));

/** The faults as `{field: code}`. A lone field's is under ''. */
export function fieldErrorsIn(schema: z.ZodType, value: unknown) {
  const faults = fieldErrorsOf(schema.safeParse(value).error?.issues ?? []);
  return Object.fromEntries(faults.map(({field, code}) => [field, code]));
}

export function errorCodeOf(field: z.ZodType, value: unknown) {
  return fieldErrorsIn(field, value)[''];
}

export const anId = '0b9f6c1e-7d2a-4c3b-9e8f-1a2b3c4d5e6f';
