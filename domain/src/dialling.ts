import {compactNumber, toAsciiDigits, withoutInvisibles} from './digits';
import {withCode} from './fieldErrors';
import {paragraph} from './fields';

export interface PhoneNumber {
  /** As it was written. */
  text: string;
  digits: string;
}

const shortCode = /^1\d{2,5}$/;
const tollFree = /^(\+91)?1(800|860)\d{3,9}$/;
const localLandline = /^[2-9]\d{5,7}$/;
const nationalNumber = /^(\+?91|0091)?0?([1-9]\d{9})$/;

/** "Ext 21", "Extn. 101/102" or "Room No. 104", and the character before it. */
const extension =
  /(^|[^a-z])(?:ext(?:n|ension)?|x|room|ward|intercom|एक्सटेंशन|विस्तार|कमरा|वार्ड)(?:[ .:#-]|no\b|नं)*[1-9]\d{0,3}\b(?!-\d{4})(?: ?[/&] ?[1-9]\d{0,3}\b(?![ -]+\d))*/gi;

/** Other digits that are no phone number, though some would dial as one. */
const notNumbers = [
  // "9.00-17.00"
  /\b\d\d?[.:]\d\d ?(?:-|to|से) ?\d\d?[.:]\d\d\b/gi,
  // "9 am", "10 to 5", "10 lines"
  / \d\d?(?:[.:]\d\d)?(?:-\d\d?)? ?(?:(?:[ap]\.?m|hours|hrs|lines|to)\b|बजे|घंटे|से)/gi,
  // "PIN 302001"
  /(?:\bpin|पिन)(?:[ .:-]|code|कोड)*\d{3} ?\d{3}\b/gi,
  // What a spreadsheet leaves of a long number: "9.87654E+09"
  /\b\d\.\d+e\+?\d+/gi,
  // The "2." of a numbered list
  /(?:^|\s)[1-9][.)]\s/g,
];

function isDialable(text: string): boolean {
  const digits = compactNumber(text);
  return [shortCode, tollFree, localLandline, nationalNumber].some(shape => shape.test(digits));
}

/** The numbers that make up a run of digits, spaces and dashes, or null if some of it is none. */
function splitRun(run: string): string[] | null {
  const words = run.trim().split(/\s+/);
  // Together, "108 102" would pass for one longer code.
  if (words.every(word => /^1(?!8[06]0)\d{2,3}$/.test(word))) return words;
  if (isDialable(run)) return [run];
  const gaps = [...run.matchAll(/[\s-]+/g)].reverse();
  // No list is this long, and trying every way to cut it would be slow.
  if (gaps.length > 16) return null;
  for (const {0: gap, index} of gaps) {
    const [first, rest] = [run.slice(0, index), run.slice(index + gap.length)];
    const isFull = compactNumber(first).length >= 10;
    if (!isDialable(first) || (!isFull && gap.includes('-'))) continue;
    // What follows a full number may be another line's ending, as in "0141-2000052-53".
    const others = isFull && /^\d\d?$/.test(rest) ? [] : splitRun(rest);
    if (others) return [first, ...others];
  }
  return null;
}

function digitsOf(text: string): string {
  const typed = compactNumber(text);
  const [, country, national] = nationalNumber.exec(typed) ?? [];
  if (!national || tollFree.test(typed)) return typed;
  if (country) return `+91${national}`;
  return /^[1-5]/.test(typed) ? `0${typed}` : typed;
}

/** Each whole number in a phone field, which may also hold extensions, endings and notes. */
export function phoneNumbersIn(typed: string): PhoneNumber[] {
  const plain = toAsciiDigits(withoutInvisibles(typed).normalize('NFKC'))
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\b24 ?[x×*/] ?7\b/gi, ';')
    .replace(/\(([^()]*\p{L}[^()]*)\)/gu, ';$1;')
    .replace(extension, '$1;');
  const text = notNumbers.reduce((rest, pattern) => rest.replace(pattern, ';'), plain);
  const numbers: PhoneNumber[] = [];
  for (const {0: run, index} of text.matchAll(/\(?\+? ?\d(?:[\d .()-]*\d)?/g)) {
    for (const each of splitRun(run.trim()) ?? []) {
      const digits = digitsOf(each);
      const earlier = numbers.at(-1)?.digits ?? '';
      // Another line at the same exchange, written with only the end of the number.
      const isEnding =
        earlier.length > Math.max(10, digits.length) && earlier.at(-digits.length) === digits[0];
      if (isEnding && localLandline.test(digits)) {
        numbers.push({text: each, digits: earlier.slice(0, -digits.length) + digits});
      } else if (!(isEnding && shortCode.test(digits) && /\/ ?$/.test(text.slice(0, index)))) {
        numbers.push({text: each.replace(/^\((?!.*\))/, ''), digits});
      }
    }
  }
  return numbers.filter((one, at) => numbers.findIndex(({digits}) => digits === one.digits) === at);
}

const longestPhone = 200;

/** Text with at least one number to call, kept as typed. */
export const phoneField = paragraph(longestPhone).refine(
  typed => phoneNumbersIn(typed.slice(0, longestPhone)).length > 0,
  withCode('phone_format'),
);
