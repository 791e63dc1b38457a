import type {z} from 'zod';

/** What can be wrong with one field. Schemas raise the code; the app translates by it. */
export const fieldErrorMessages = {
  required: 'Fill this in.',
  choose: 'Choose one.',
  invalid: 'This value is not one that is allowed here.',
  too_long: 'This is too long. Shorten it.',
  too_many: 'There are too many here. Send fewer at a time.',
  control_characters: 'This has a hidden control character. Clear it and type it again.',
  name_too_short: 'Enter a name of at least 2 characters.',
  name_too_long: 'Use 60 characters or fewer.',
  name_needs_letter: 'A name needs at least one letter.',
  title_too_long: 'Use 150 characters or fewer.',
  note_too_long: 'Use 1,000 characters or fewer.',
  text_too_short: 'Write at least 10 characters.',
  age_range: 'Enter the age in whole years, from 0 to 120. For a baby under one, enter 0.',
  mobile_format: 'Enter a 10-digit mobile number that starts with 6, 7, 8 or 9.',
  code_format: 'Enter the 6 digits from the text message.',
  phone_format:
    'Enter a number that can be dialled, such as 108 or 0141-2000000. If a facility has none, leave it empty.',
  day_format: 'Enter a real date as YYYY-MM-DD.',
  day_past: 'That day has passed. Choose today or a later day.',
  day_future: 'That day has not come yet. Choose today or an earlier day.',
  preferred_too_far: 'Choose a day within the next 7 days.',
  onset_too_old: 'Choose a day within the past year.',
  onset_needs_symptom: 'Choose a symptom, or clear this date.',
  positive_too_old: 'The result must be from the last 10 days.',
  slot_unwanted: 'A day can only be given when scheduling or moving a test.',
  slot_too_far: 'Choose a day within the next 60 days.',
  same_day: 'The test is already on that day. Choose another day.',
  sampled_early: 'Only a test for today can be marked as sampled now.',
  not_together: 'This cannot be done together with the other changes asked for.',
  centre_closed: 'The centre is closed on that day. Choose another day.',
  centre_elsewhere: 'Choose a centre in the same district.',
  capacity_range: 'Enter a whole number from 1 to 10,000, or leave it empty.',
  time_format: 'Enter a time such as 17:00 or 5 pm.',
  calendar_unwanted: 'Only a test centre has places and closed days.',
  consent_needed: 'Tick the box to agree before you submit.',
  centre_unavailable: 'This centre is not taking tests now. Choose another centre.',
  facility_unknown: 'This facility is not listed in that district. Choose another.',
  district_unavailable: 'This district is not available. Choose another.',
  unchangeable: 'This cannot be changed once it is saved.',
  taken: 'This is already in use. Enter a different one.',
  reviewer_mobile: 'This number is kept for app store reviewers. Enter a different one.',
  admin_mobile: 'This is the administrator’s number. Enter a different one.',
  bed_range: 'Enter a whole number from 0 to 5,000.',
  occupied_over_total: 'Occupied cannot exceed total',
  beds_needed: 'Enter the counts for at least one type of bed.',
  beds_unwanted: 'A test centre has no beds.',
  bed_type_twice: 'Give each type of bed only once.',
  latitude_range:
    'Enter a latitude from -90 to 90, such as 26.9124. Check that it is not swapped with the longitude.',
  longitude_range: 'Enter a longitude from -180 to 180, such as 75.7873.',
  position_zero:
    '0, 0 is in the ocean. Copy the position from a maps app, such as 26.9124, 75.7873.',
  position_swapped:
    'The latitude and longitude look swapped. In India the latitude is the smaller number.',
  too_many_pixels: 'This picture has too many pixels. Choose a smaller one, or a screenshot of it.',
  isolation_days_range: 'Enter a whole number of days from 1 to 60.',
  order_range: 'Enter a whole number from 0 to 9,999.',
  limit_range: 'Ask for 1 to 200 rows.',
  wait_range: 'Wait for 0 to 25 seconds.',
} as const;

export type FieldErrorCode = keyof typeof fieldErrorMessages;

export interface FieldError {
  field: string;
  code: FieldErrorCode;
  message: string;
}

export function fieldError(field: string, code: FieldErrorCode): FieldError {
  return {field, code, message: fieldErrorMessages[code]};
}

export function fieldErrorCodeOf(message: string | undefined): FieldErrorCode {
  return message && Object.hasOwn(fieldErrorMessages, message)
    ? (message as FieldErrorCode)
    : 'invalid';
}

/** The first error of each field. An error in a list of plain values belongs to the list. */
export function fieldErrorsOf(issues: readonly z.core.$ZodIssue[]): FieldError[] {
  const byField = new Map<string, FieldError>();
  for (const {path, message} of issues) {
    const field = (typeof path.at(-1) === 'number' ? path.slice(0, -1) : path).join('.');
    if (!byField.has(field)) byField.set(field, fieldError(field, fieldErrorCodeOf(message)));
  }
  return [...byField.values()];
}

export function withCode(code: FieldErrorCode): {error: FieldErrorCode} {
  return {error: code};
}

/** For a value of the wrong type, which is most often a value left out. */
export function withCodeUnlessEmpty(
  code: FieldErrorCode,
  empty: FieldErrorCode = 'required',
): {error: (issue: {input?: unknown}) => FieldErrorCode} {
  return {error: ({input}) => (input == null || input === '' ? empty : code)};
}

/**
 * For a rule across fields. Zod skips such rules when any field is wrong; this one runs whenever
 * the fields that it reads are sound, so that every error is reported at once.
 */
export function withCodeAt(
  field: string,
  code: FieldErrorCode,
  alsoReads: string[] = [],
): z.core.$ZodCustomParams {
  const reads: unknown[] = [field, ...alsoReads];
  return {
    error: code,
    path: [field],
    when: ({issues}) => !issues.some(({path}) => !path?.length || reads.includes(path[0])),
  };
}
