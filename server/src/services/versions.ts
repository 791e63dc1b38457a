import type {Form} from '@covid-health/domain';

import {HttpError} from '../httpError';

export type Change<Input> = Form<Partial<Input> & {ifVersion?: number | null}>;

/** The change with the record's next version. It refuses an author who saw another version. */
export function withNextVersion<Values extends {ifVersion?: number | null}>(
  {version}: {version: number},
  {ifVersion, ...change}: Values,
): Omit<Values, 'ifVersion'> & {version: number} {
  if ((ifVersion ?? version) !== version) throw new HttpError('wrong_state');
  return {...change, version: version + 1};
}
