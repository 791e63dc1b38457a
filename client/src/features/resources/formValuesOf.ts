import type {FieldValues} from 'react-hook-form';

/** A record's values for the fields of `emptyValues`, with numbers as a text field holds them. */
export function formValuesOf(record: FieldValues, emptyValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(emptyValues).map(([field, empty]) => {
      const value = record[field] ?? empty;
      return [field, typeof value === 'number' ? String(value) : value];
    }),
  );
}
