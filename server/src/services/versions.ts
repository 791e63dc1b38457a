import type {Form} from '@covid-health/domain';

import {HttpError} from '../httpError';

export type Change<Input> = Form<Partial<Input> & {ifVersion?: number | null}>;

/** Refuses an author who saw another version. Tests, which a reply never outdates, have their own rule. */
export function requireVersion({version}: {version: number}, ifVersion?: number | null): void {
  if ((ifVersion ?? version) !== version) throw new HttpError('wrong_state');
}

/** The change with the record's next version, if its author saw the present one. */
export function withNextVersion<Values extends {ifVersion?: number | null}>(
  {version}: {version: number},
  {ifVersion, ...change}: Values,
): Omit<Values, 'ifVersion'> & {version: number} {
  requireVersion({version}, ifVersion);
  return {...change, version: version + 1};
}
