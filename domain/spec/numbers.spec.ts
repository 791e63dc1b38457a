import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {errorCodeOf, holds} from './support';
import {
  ageField,
  dialDigits,
  mobileField,
  phoneField,
  parseRef,
  readSearch,
  refCount,
  formatRef,
  requestKinds,
  signInCodeField,
} from '../src';

const anyZero = fc.constantFrom(...'0०০੦૦୦௦౦೦൦۰').map(zero => zero.charCodeAt(0));
const inScript = (text: string, zero: number) =>
  text.replace(/\d/g, digit => String.fromCharCode(zero + Number(digit)));

describe('a mobile', () => {
  test('is read through any prefix, grouping and script', () => {
    const anyMobile = fc.integer({min: 6e9, max: 1e10 - 1}).map(String);
    const prefix = fc.constantFrom('', '0', '91', '+91', '+91 ', '(+91) 0', '\u202a+91-');
    const gap = fc.constantFrom('', ' ', '-', '\u00a0', '\u2011', '\u200e');
    holds(
      fc.property(anyMobile, prefix, gap, anyZero, (mobile, start, between, zero) => {
        const typed = start + mobile.slice(0, 5) + between + mobile.slice(5);
        expect(mobileField.parse(inScript(typed, zero))).toBe(mobile);
      }),
    );
  });

  test('that starts with 91 keeps it', () => {
    expect(mobileField.parse('9100000001')).toBe('9100000001');
  });

  test.each(['5000000001', '900000001', '90000000011', '+1 9000000001', '90000o0001'])(
    '%s is refused',
    typed => {
      expect(errorCodeOf(mobileField, typed)).toBe('mobile_format');
    },
  );
});

test('a code keeps its leading zero', () => {
  expect(['012345', '०१२ ३४५'].map(code => signInCodeField.parse(code))).toEqual([
    '012345',
    '012345',
  ]);
  expect(errorCodeOf(signInCodeField, '12345')).toBe('code_format');
});

test('a code is read out of a pasted text, unless that could mean two', () => {
  const text = '012345 is your Covid Health Services sign-in code. It works for 5 minutes.';
  for (const pasted of [text, `${text} ${text}`, 'कोड ०१२३४५ है। सहायता: 1800123456']) {
    expect(signInCodeField.parse(pasted)).toBe('012345');
  }
  for (const pasted of [`${text} 654321`, '1234567', 'It works for 5 minutes.']) {
    expect(errorCodeOf(signInCodeField, pasted)).toBe('code_format');
  }
});

describe('a phone', () => {
  test.each([
    ['108', '108'],
    ['1075', '1075'],
    ['1800-000-0000', '18000000000'],
    ['02982 -200000', '02982200000'],
    ['(0141) 2000000', '01412000000'],
    ['+91 90000 00001', '+919000000001'],
  ])('%s is kept as typed, and dials %s', (typed, dialled) => {
    expect([phoneField.parse(typed), dialDigits(typed)]).toEqual([typed, dialled]);
  });

  test.each([
    ['NA', 'phone_format'],
    ['*#06#', 'phone_format'],
    ['0141-2000000, 0141-2000001', 'phone_several'],
    ['0141-2000000/01', 'phone_several'],
    ['108 or 102', 'phone_several'],
    ['108 102', 'phone_several'],
    ['9000000001 9000000002', 'phone_several'],
  ])('%s is refused as %s', (typed, fault) => {
    expect(errorCodeOf(phoneField, typed)).toBe(fault);
  });
});

describe('an age', () => {
  test('is any whole number from 0 to 120, as a number or typed in any script', () => {
    holds(
      fc.property(fc.integer({min: -5, max: 130}), anyZero, (age, zero) => {
        const read = [age, inScript(` ${age} `, zero)].map(sent => ageField.safeParse(sent).data);
        expect(read).toEqual(age >= 0 && age <= 120 ? [age, age] : [undefined, undefined]);
      }),
    );
    expect(ageField.parse(0)).toBe(0);
  });

  test.each([-1, 121, 0.5, '1e1', '0x10', true, [5]])('%j is out of range', age => {
    expect(errorCodeOf(ageField, age)).toBe('age_range');
  });

  test.each(['', ' ', null, undefined])('%j is not 0', age => {
    expect(errorCodeOf(ageField, age)).toBe('required');
  });
});

describe('a reference', () => {
  test('is found whatever its case, spaces or dashes, and is never taken for a mobile', () => {
    const gap = fc.constantFrom('', ' ', '-', ' – ');
    holds(
      fc.property(
        fc.constantFrom(...requestKinds),
        fc.nat(refCount - 1),
        gap,
        (kind, number, between) => {
          const ref = formatRef(kind, number);
          for (const typed of [ref.toLowerCase().replaceAll('-', between), ref.slice(2)]) {
            expect(readSearch(kind, typed)).toEqual({by: 'ref', value: ref});
          }
        },
      ),
    );
  });

  test("of another kind is not this kind's", () => {
    expect(parseRef('test', formatRef('ticket', 7))).toBeNull();
  });
});
