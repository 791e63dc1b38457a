import type * as z from 'zod';

import type {Day} from './calendar';
import {
  fieldError,
  fieldErrorsOf,
  withCodeAt,
  type FieldError,
  type FieldErrorCode,
} from './fieldErrors';

/**
 * A body after its schema's check. It keeps the valid fields beside the errors, so that the rules
 * which need the database or the date can add theirs, and all are reported at once.
 */
export interface Form<Input> {
  values: Partial<Input>;
  errors: FieldError[];
}

export function validForm<Input>(values: Input): Form<Input> {
  return {values, errors: []};
}

export function parseForm<Schema extends z.ZodObject>(
  schema: Schema,
  body: unknown,
): Form<z.output<Schema>> {
  const {success, data, error} = schema.safeParse(body);
  if (success) return validForm(data);
  const values = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    field.safeParse((body as Record<string, unknown> | null)?.[name]).data,
  ]);
  return {values: Object.fromEntries(values), errors: fieldErrorsOf(error.issues)};
}

/** A limit on a date field that depends on what day it is. */
export interface DayRule<Field extends string> {
  field: Field;
  code: FieldErrorCode;
  allows: (day: Day, today: Day) => boolean;
}

export function dayErrors<Field extends string>(
  rules: DayRule<Field>[],
  values: Partial<Record<NoInfer<Field>, unknown>>,
  today: Day,
): FieldError[] {
  return rules.flatMap(({field, code, allows}) => {
    const day = values[field];
    return typeof day === 'string' && !allows(day, today) ? [fieldError(field, code)] : [];
  });
}

export function withDayRules<Schema extends z.ZodObject>(
  schema: Schema,
  rules: DayRule<string>[],
  today: Day,
): Schema {
  return rules.reduce(
    (soFar, rule) =>
      soFar.refine(
        values => dayErrors([rule], values, today).length === 0,
        withCodeAt(rule.field, rule.code),
      ),
    schema,
  );
}
