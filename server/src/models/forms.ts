import {
  fieldError,
  fieldErrorsOf,
  idField,
  type FieldError,
  type FieldErrorCode,
} from '@covid-health/domain';
import type * as z from 'zod';

import {invalid} from '../httpError';

/**
 * A body as it was sent. A model that takes one checks it against its schema and the database
 * together, so that every faulty field is reported at once.
 */
export type Form = unknown;

/** One field's value if it is sound by itself, whatever is wrong with the others. */
export function soundField<Value>(form: Form, name: string, field: z.ZodType<Value>): Value | null {
  const value = (form as Record<string, unknown> | null | undefined)?.[name];
  return value == null ? null : (field.safeParse(value).data ?? null);
}

export function soundId(form: Form, name: string): string | null {
  return soundField(form, name, idField);
}

export function faultIf(isFaulty: unknown, field: string, code: FieldErrorCode): FieldError[] {
  return isFaulty ? [fieldError(field, code)] : [];
}

/** Refuses with the schema's faults, and those `others` that are at other fields. */
export function accept<Input>(
  schema: z.ZodType<Input>,
  form: Form,
  others: FieldError[] = [],
): Input {
  const parsed = schema.safeParse(form);
  if (parsed.success && others.length === 0) return parsed.data;
  const own = fieldErrorsOf(parsed.error?.issues ?? []);
  const isNew = ({field}: FieldError): boolean => !own.some(fault => fault.field === field);
  throw invalid([...own, ...others.filter(isNew)]);
}
