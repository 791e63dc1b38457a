import {compactNumber, toAsciiDigits, withoutInvisibles} from './digits';
import {withCode, type FieldErrorCode} from './fieldErrors';
import {line, typedText, type Typed} from './fields';

const longestTyping = 64;
const longestTextMessage = 500;

/** The ten digits of a mobile number, however it was typed or pasted. */
export function readMobile(typed: string): string | null {
  return /^(?:\+?91|0091)?0?([6-9]\d{9})$/.exec(compactNumber(typed))?.[1] ?? null;
}

function digitsField(
  read: (typed: string) => string | null,
  code: FieldErrorCode,
  longest = longestTyping,
): Typed {
  return typedText()
    .refine(typed => typed.length <= longest && read(typed) !== null, withCode(code))
    .transform(typed => read(typed) ?? typed);
}

export const mobileField = digitsField(readMobile, 'mobile_format');

/** The six digits as typed, or the one run of six in a pasted text message. */
function readSignInCode(typed: string): string | null {
  const compact = compactNumber(typed);
  if (/^\d{6}$/.test(compact)) return compact;
  const runs = toAsciiDigits(withoutInvisibles(typed)).match(/\d+/g) ?? [];
  const [code = null, ...others] = new Set(runs.filter(run => run.length === 6));
  return others.length === 0 ? code : null;
}

export const signInCodeField = digitsField(readSignInCode, 'code_format', longestTextMessage);

const shortCode = /^1\d{2,5}$/;
const tollFree = /^(\+91)?1(800|860)\d{3,9}$/;
const localLandline = /^[2-9]\d{5,7}$/;
const nationalNumber = /^(\+?91|0091)?0?[1-9]\d{9}$/;

export function dialDigits(phone: string): string {
  return compactNumber(phone);
}

function isDialable(typed: string): boolean {
  const digits = dialDigits(typed);
  return [shortCode, tollFree, localLandline, nationalNumber].some(shape => shape.test(digits));
}

function holdsTwoNumbers(typed: string): boolean {
  if (/\d\D*([,;/&|]|or|and|या)\D*\d/i.test(dialDigits(typed))) return true;
  // "108 102" has a short code's six digits, so short codes are tried in halves too.
  if (isDialable(typed) && !shortCode.test(dialDigits(typed))) return false;
  return [...typed.matchAll(/[\s-]/g)].some(
    ({index}) => isDialable(typed.slice(0, index)) && isDialable(typed.slice(index)),
  );
}

/** One dialable number, kept as typed. */
export const phoneField = line(longestTyping, 'phone_format')
  .refine(typed => !holdsTwoNumbers(typed), withCode('phone_several'))
  .refine(isDialable, withCode('phone_format'));
