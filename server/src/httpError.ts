import {
  fieldError,
  problemKinds,
  type FieldError,
  type FieldErrorCode,
  type Problem,
  type ProblemCode,
} from '@covid-health/domain';

type Details = Partial<Omit<Problem, 'status' | 'title' | 'code'>>;

/** An answer of "no" that the caller is meant to read. */
export class HttpError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: Details = {},
  ) {
    super(details.detail ?? problemKinds[code].detail);
  }
}

export function invalid(errors: FieldError[]): HttpError {
  return new HttpError('invalid', {
    errors,
    detail: errors.length === 1 ? errors[0]?.message : undefined,
  });
}

export function invalidAt(field: string, code: FieldErrorCode): HttpError {
  return invalid([fieldError(field, code)]);
}

export function tryAgainIn(code: ProblemCode, waitMs: number): HttpError {
  return new HttpError(code, {retryAfter: Math.ceil(waitMs / 1000)});
}

export function found<Record>(record: Record | null | undefined): Record {
  if (record == null) throw new HttpError('not_found');
  return record;
}
