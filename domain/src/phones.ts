import {compactNumber, toAsciiDigits, withoutInvisibles} from './digits';
import {withCode, type FieldErrorCode} from './fieldErrors';
import {typedText, type Typed} from './fields';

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
