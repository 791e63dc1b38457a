import {
  faultAt,
  problemKinds,
  type Fault,
  type FaultCode,
  type Problem,
  type ProblemCode,
} from '@covid-health/domain';

type Particulars = Partial<Omit<Problem, 'status' | 'title' | 'code'>>;

/** An answer of "no" that the caller is meant to read. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly particulars: Particulars = {},
  ) {
    super(particulars.detail ?? problemKinds[code].detail);
  }
}

export function invalid(errors: Fault[]): Refusal {
  return new Refusal('invalid', {
    errors,
    detail: errors.length === 1 ? errors[0]?.message : undefined,
  });
}

export function invalidAt(field: string, code: FaultCode): Refusal {
  return invalid([faultAt(field, code)]);
}

export function tryAgainIn(code: ProblemCode, waitMs: number): Refusal {
  return new Refusal(code, {retryAfter: Math.ceil(waitMs / 1000)});
}

export function found<Record>(record: Record | null | undefined): Record {
  if (record == null) throw new Refusal('not_found');
  return record;
}
