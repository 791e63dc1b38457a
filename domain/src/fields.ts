import * as z from 'zod';

import {toAsciiDigits, withoutInvisibles} from './digits';
import {withCode, withCodeUnlessEmpty, type FieldErrorCode} from './fieldErrors';

export type Typed = z.ZodType<string, string>;
export type TypedNumber = z.ZodType<number, number | string>;

// Direction overrides can make text read as something else, and a lone surrogate cannot be stored.
const unsafeInLine = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;

function isSafeParagraph(text: string): boolean {
  return !unsafeInLine.test(text.replace(/[\t\n\r\u2028\u2029]/g, ''));
}

export function codePoints(text: string): number {
  return [...text].length;
}

export function typedText(): z.ZodString {
  return z.string(withCodeUnlessEmpty('invalid'));
}

function text(max: number, tooLong: FieldErrorCode): z.ZodString {
  return (
    typedText()
      .trim()
      // Normalising a long run of combining marks takes quadratic time, so what is sure to be
      // refused is cut short first.
      .overwrite(value => value.slice(0, max * 8 + 8).normalize('NFC'))
      .refine(value => codePoints(value) <= max, withCode(tooLong))
      .refine(value => withoutInvisibles(value).trim() !== '', withCode('required'))
  );
}

export function line(max: number, tooLong: FieldErrorCode = 'too_long'): z.ZodString {
  return text(max, tooLong).refine(
    value => !unsafeInLine.test(value),
    withCode('control_characters'),
  );
}

export function paragraph(max: number, tooLong: FieldErrorCode = 'too_long'): z.ZodString {
  return text(max, tooLong).refine(isSafeParagraph, withCode('control_characters'));
}

export const titleField = line(150, 'title_too_long');
export const addressField = paragraph(500);
export const noteField = paragraph(1000, 'note_too_long');

function typedNumber(shape: RegExp, min: number, max: number, code: FieldErrorCode): TypedNumber {
  const read = (value: number | string): number => {
    const typed = toAsciiDigits(withoutInvisibles(String(value)))
      .trim()
      .replace('\u2212', '-');
    return shape.test(typed) ? Number(typed.replace(/,/g, '')) : NaN;
  };
  return z
    .union([z.number(), z.string()], withCodeUnlessEmpty(code))
    .refine(value => String(value).trim() !== '', withCode('required'))
    .refine(value => read(value) >= min && read(value) <= max, withCode(code))
    .transform(read);
}

/** A JSON number, or one as typed in any Indian script. Empty is never 0. */
export function wholeNumber(min: number, max: number, code: FieldErrorCode): TypedNumber {
  return typedNumber(/^(\d+|[1-9]\d?,\d{3})$/, min, max, code);
}

export function decimalNumber(min: number, max: number, code: FieldErrorCode): TypedNumber {
  return typedNumber(/^[+-]?\d+(\.\d+)?(e-\d+)?$/, min, max, code);
}

export const ageField = wholeNumber(0, 120, 'age_range');
export const orderField = wholeNumber(0, 9999, 'order_range');
export const idField = z.guid(withCodeUnlessEmpty('invalid', 'choose')).toLowerCase();
export const versionField = z.int32(withCode('invalid')).min(0, withCode('invalid'));
/** The version that a change's author saw. If the record has another, the change is refused. */
export const ifVersionField = {ifVersion: versionField.nullish()};
export const yesNoField = z.boolean(withCodeUnlessEmpty('invalid', 'choose'));

export function oneOf<const Value extends string>(
  values: readonly Value[],
): z.ZodEnum<{[Key in Value]: Key}> {
  return z.enum(values, withCodeUnlessEmpty('invalid', 'choose'));
}

/** An overlong list is refused without checking all of its items. */
export function listOf<Item extends z.ZodType>(
  item: Item,
  max: number,
  tooMany: FieldErrorCode = 'too_many',
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (list: z.input<Item>[]) => (Array.isArray(list) ? list.slice(0, max + 1) : list),
    z.array(item, withCodeUnlessEmpty('invalid')).max(max, withCode(tooMany)),
  );
}

/** Each value once, in the list's own order. */
export function someOf<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], Value[]> {
  const item: z.ZodType<Value, Value> = z.enum(values, withCode('invalid'));
  return listOf(item, values.length * 4).transform(chosen =>
    values.filter(value => chosen.includes(value)),
  );
}

/** An optional field: missing, null and blank all mean that there is no value. */
export function blankable<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | null, z.input<Schema> | '' | null>> {
  return z
    .preprocess(
      (value: z.input<Schema> | '' | null) =>
        typeof value === 'string' && value.trim() === '' ? null : value,
      schema.nullable(),
    )
    .optional();
}

/** Text that may be left empty, and is then stored as ''. */
export function emptiable(schema: Typed): z.ZodOptional<z.ZodType<string, string | null>> {
  return blankable(schema)
    .unwrap()
    .transform(value => value ?? '')
    .optional();
}
