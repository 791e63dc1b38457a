import {compactNumber, withoutInvisibles} from './digits';
import {readingKey} from './names';
import {readMobile} from './phones';
import {refPrefixes} from './refs';
import type {RequestKind} from './transitions';

/**
 * A request matches if, for any one of these lists, each of its groups has a prefix of one of the
 * request's terms. With no lists, nothing matches. Terms hold only letters, marks and digits.
 */
export type Search = string[][][];

export const shortestEnding = 4;
// Far more than a name, and within what PostgreSQL takes as one term.
const maxTermLength = 400;
const refDigits = 9;
const separators = /[^\p{L}\p{M}\p{N}'`\u00b4\u2018\u2019\u2032\uff07]+/u;

function wordsOf(text: string): string[] {
  return withoutInvisibles(text).split(separators).map(readingKey).filter(Boolean);
}

/** Reversed, so that an ending is a prefix. Its mark is a small letter, which no name's key has. */
function endingTerm(of: 'ref' | 'mobile', digits: string): string {
  return of[0] + [...digits].reverse().join('');
}

/** What a request is found by: each word of its name, the whole name, and its numbers' endings. */
export function searchTermsOf(request: {
  name: string;
  ref: string;
  mobile: string | null;
}): string[] {
  const {name, ref, mobile} = request;
  const numbers = [
    endingTerm('ref', ref.replace(/\D/g, '')),
    mobile ? endingTerm('mobile', mobile) : '',
  ];
  return [...new Set([...wordsOf(name), readingKey(name), ...numbers])].filter(Boolean);
}

function prefixesOf(word: string): string[] {
  const isEnding = /^\d+$/.test(word) && word.length >= shortestEnding;
  return isEnding ? [word, endingTerm('ref', word), endingTerm('mobile', word)] : [word];
}

export function parseSearch(kind: RequestKind, typed: string): Search {
  const whole = readingKey(typed);
  if (!whole || whole.length > maxTermLength) return [];
  const [, letter, digits = ''] =
    /^#?([A-Z])(\d{4,9})$/.exec(compactNumber(typed).toUpperCase()) ?? [];
  const mobile = readMobile(typed);
  const asOneTerm = [
    ...prefixesOf(whole),
    ...(letter === refPrefixes[kind] ? [endingTerm('ref', digits)] : []),
    ...(mobile ? [endingTerm('mobile', mobile)] : []),
  ];
  const words = [...new Set(wordsOf(typed))];
  // A whole reference or mobile is no name, and its parts would match far more than it does.
  const isWholeNumber = mobile !== null || digits.length === refDigits;
  return words.length > 1 && !isWholeNumber ? [[asOneTerm], words.map(prefixesOf)] : [[asOneTerm]];
}
