import {toAsciiDigits, withoutInvisibles} from './digits';
import {withCode} from './fieldErrors';
import {codePoints, line} from './fields';

// Letters that keyboards encode in two ways, which Unicode's normal forms leave apart.
const twinSpellings: Record<string, string> = {
  '\u0931\u094d': '\u0930\u094d',
  '\u0905\u093e': '\u0906',
  '\u09ce': '\u09a4\u09cd',
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u0d7f': '\u0d15\u0d4d',
};
const twinSpelling = new RegExp(Object.keys(twinSpellings).join('|'), 'g');

/**
 * Equal for texts that a reader would call the same, whatever their case, spacing, punctuation,
 * invisible characters or encoding. Duplicates and every search compare these.
 */
export function readingKey(text: string): string {
  // The acute accent and modifier letters below are typed as apostrophes.
  const visible = withoutInvisibles(text).replace(/[\u00b4\u02b9-\u02bd]/g, '');
  return toAsciiDigits(visible.normalize('NFKC').toLowerCase().toUpperCase())
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .normalize('NFC')
    .replace(twinSpelling, spelling => twinSpellings[spelling] ?? spelling);
}

export function matchesSearch(search: string, ...texts: string[]): boolean {
  const words = search.split(/\s+/).map(readingKey).filter(Boolean);
  if (words.length === 0) return search.trim() === '';
  const keys = texts.map(readingKey);
  return words.every(word => keys.some(key => key.includes(word)));
}

export const personNameField = line(60, 'name_too_long')
  .refine(name => codePoints(withoutInvisibles(name)) >= 2, withCode('name_too_short'))
  .refine(name => /\p{L}/u.test(withoutInvisibles(name)), withCode('name_needs_letter'));
