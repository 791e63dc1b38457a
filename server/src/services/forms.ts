import {fieldError, type FieldError, type FieldErrorCode, type Form} from '@covid-health/domain';

import {invalid} from '../httpError';

export function errorIf(isWrong: unknown, field: string, code: FieldErrorCode): FieldError[] {
  return isWrong ? [fieldError(field, code)] : [];
}

/** Refuses with the first error of each field, taking the form's own before the `others`. */
export function requireValid<Input>(form: Form<Input>, others: FieldError[] = []): Input {
  const errors = [...form.errors, ...others].filter(
    (error, index, all) => all.findIndex(({field}) => field === error.field) === index,
  );
  if (errors.length > 0) throw invalid(errors);
  return form.values as Input;
}
