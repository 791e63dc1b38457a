import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {errorCodeOf, holds} from './support';
import {matchesSearch, personNameField, readingKey} from '../src';

const names = [
  'किरण देवी',
  'K. R. Anu',
  'B/O Meena',
  'Om',
  'Lio D’Mello',
  'முருகன்',
  'عائشہ',
  'Ram (2)',
];

describe("a person's name", () => {
  test.each([...names, 'x'.repeat(60), '𐐀'.repeat(60), 'लक्\u200dष्मी'])(
    '%s is kept as typed',
    name => {
      expect(personNameField.parse(` ${name} `)).toBe(name);
    },
  );

  test.each([
    ['A', 'name_too_short'],
    ['A\u200b', 'name_too_short'],
    ['12345', 'name_needs_letter'],
    ['   ', 'required'],
    ['\u200d\u200d', 'required'],
    ['x'.repeat(61), 'name_too_long'],
    ['An\0u', 'control_characters'],
    ['An\nu', 'control_characters'],
    ['Anu\u202e', 'control_characters'],
    ['Anu\ud800', 'control_characters'],
    [null, 'required'],
    [42, 'invalid'],
  ])('%j is refused as %s', (name, fault) => {
    expect(errorCodeOf(personNameField, name)).toBe(fault);
  });

  test('is counted after normalising', () => {
    expect(personNameField.parse('e\u0301'.repeat(60))).toBe('\u00e9'.repeat(60));
    expect(errorCodeOf(personNameField, `a${'\u0301\u0323'.repeat(100_000)}`)).toBe(
      'name_too_long',
    );
  });

  test('that is accepted is accepted again, unchanged', () => {
    holds(
      fc.property(fc.string({unit: 'grapheme', minLength: 2, maxLength: 20}), typed => {
        const {data: name} = personNameField.safeParse(typed);
        fc.pre(name !== undefined);
        expect(personNameField.parse(name)).toBe(name);
      }),
    );
  });
});

describe('a reading key', () => {
  test('survives any case, encoding, spacing, apostrophe or invisible character', () => {
    const noise = fc.constantFrom(
      '',
      ' ',
      '\u00a0',
      '\u200b',
      '\u200c',
      '\u200d',
      '\u00ad',
      "'",
      '’',
      'ʼ',
      '.',
    );
    const recode = fc.constantFrom<(name: string) => string>(
      name => name.toUpperCase(),
      name => name.toLowerCase(),
      name => name.normalize('NFD'),
    );
    const anyName = fc.constantFrom(...names, 'José', 'ज़ोया', 'Strauß');
    holds(
      fc.property(anyName, recode, fc.infiniteStream(noise), (name, change, noises) => {
        const retyped = [...change(name)].map(letter => letter + noises.next().value).join('');
        expect(readingKey(retyped)).toBe(readingKey(name));
      }),
    );
  });

  test.each([
    ['അവന്\u200d', 'അവൻ'],
    ['Ｏｍ', 'om'],
  ])('is the same for %s and %s', (one, other) => {
    expect(readingKey(one)).toBe(readingKey(other));
  });

  test.each([
    ['Anu', 'Manu'],
    ['कमल', 'कमला'],
    ['Baby 1', 'Baby 2'],
  ])('tells %s from %s', (one, other) => {
    expect(readingKey(one)).not.toBe(readingKey(other));
  });

  test('never holds a wildcard, or anything that cannot be stored', () => {
    holds(
      fc.property(
        fc.string({unit: 'binary'}),
        fc.constantFrom('%', '％', '_', '\\', '\0'),
        (text, odd) => {
          expect(readingKey(text + odd)).not.toMatch(/[%_\\\p{Cc}\p{Cs}]/u);
        },
      ),
    );
  });
});

test('a search needs each of its words, in any of the texts', () => {
  const finds = (search: string) => matchesSearch(search, 'Lio D’Mello', 'Ward 4');
  expect(["lio d'm", 'ward mello', ' '].map(finds)).toEqual([true, true, true]);
  expect(['%', 'lio 5'].map(finds)).toEqual([false, false]);
});
