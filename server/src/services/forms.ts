import {fieldError, type FieldError, type FieldErrorCode, type Form} from '@covid-health/domain';

import {invalid} from '../httpError';

export function errorIf(isWrong: unknown, field: string, code: FieldErrorCode): FieldError[] {
  return isWrong ? [fieldError(field, code)] : [];
}

/** Refuses with the form's own errors, and those `others` that are at other fields. */
export function requireValid<Input>(form: Form<Input>, others: FieldError[] = []): Input {
  const isNew = ({field}: FieldError): boolean => !form.errors.some(own => own.field === field);
  const errors = [...form.errors, ...others.filter(isNew)];
  if (errors.length > 0) throw invalid(errors);
  return form.values as Input;
}
