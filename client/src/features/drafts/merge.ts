import type {FieldValues} from 'react-hook-form';

import {isSame} from '../../utils/isSame';

/** `seen` is the record as the form was opened on it, then each of the author's own saves. */
export type Merge<Values> = (seen: Values[], mine: Values, theirs: Values) => Values;

export function isTyped(field: string, seen: FieldValues[], mine: FieldValues): boolean {
  return seen.some(values => !isSame(values[field], mine[field]));
}

/** Each field as the author typed it, or as it now stands if they left it alone. */
export function mergeFields<Values extends FieldValues>(
  seen: Values[],
  mine: Values,
  theirs: Values,
): Values {
  const typed = Object.entries(mine).filter(([field]) => isTyped(field, seen, mine));
  return {...theirs, ...Object.fromEntries(typed)};
}

/** Whether a field now holds something that the author has neither seen nor saved. */
export function hasUnseenChange(seen: FieldValues[], theirs: FieldValues): boolean {
  return Object.keys(theirs).some(field =>
    seen.every(values => !isSame(values[field], theirs[field])),
  );
}
