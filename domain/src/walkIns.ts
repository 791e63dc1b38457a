import * as z from 'zod';

import {dayField, type Day} from './calendar';
import {withCodeAt} from './fieldErrors';
import {blankable, yesNoField} from './fields';
import {withDayRules, type DayRule} from './forms';
import {mobileField} from './phones';
import {onsetDayRules, registrationFields, withOnsetRule} from './registration';
import {slotDayRules} from './scheduling';

const {
  relation: _relation,
  preferredDate: _preferredDate,
  ...personAtCentre
} = registrationFields.shape;

export const walkInFields = withOnsetRule(
  z.object({
    ...personAtCentre,
    /** Only for calling and search. It links the test to no account. */
    mobile: blankable(mobileField),
    slotDate: blankable(dayField),
    sampled: yesNoField.nullish(),
    overbook: yesNoField.nullish(),
  }),
);
export type WalkInInput = z.output<typeof walkInFields>;

export const walkInDayRules: DayRule<'onsetDate' | 'slotDate'>[] = [
  ...onsetDayRules,
  ...slotDayRules,
];

/** Nobody can be sampled now for another day. */
export function isSampledEarly({sampled, slotDate}: Partial<WalkInInput>, today: Day): boolean {
  return Boolean(sampled) && (slotDate ?? today) > today;
}

export function walkInInputOn(today: Day): typeof walkInFields {
  return withDayRules(walkInFields, walkInDayRules, today).refine(
    form => !isSampledEarly(form, today),
    withCodeAt('sampled', 'sampled_early', ['slotDate']),
  );
}
