import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {errorCodeOf, holds} from './support';
import {
  ageField,
  mobileField,
  phoneField,
  phoneNumbersIn,
  parseSearch,
  searchTermsOf,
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
  const dialled = (typed: string) =>
    phoneNumbersIn(typed)
      .map(({digits}) => digits)
      .join(' ');

  test.each([
    ['108', '108'],
    ['1075', '1075'],
    ['1800-000-0000', '18000000000'],
    ['1800-000-000', '1800000000'],
    ['1860 000 000', '1860000000'],
    ['1800 180 1104', '18001801104'],
    ['02982 -200000', '02982200000'],
    ['(0141) 2000000', '01412000000'],
    ['+91 90000 00001', '+919000000001'],
    ['91-0141-2000000', '+911412000000'],
    ['1412000000', '01412000000'],
    ['141 2000000', '01412000000'],
    ['9000000001', '9000000001'],
    ['0141-2000000, 0141-2000001', '01412000000 01412000001'],
    ['0141-2000000\r\n0141-2000001', '01412000000 01412000001'],
    ['0141-2000000, 2000001', '01412000000 01412000001'],
    ['9000000001 9000000002', '9000000001 9000000002'],
    ['9000000001-9000000002', '9000000001 9000000002'],
    ['1. 9000000001 2. 9000000002', '9000000001 9000000002'],
    ['108 or 102', '108 102'],
    ['108 102', '108 102'],
    ['1075 104 108', '1075 104 108'],
    ['0141-2000000/108', '01412000000 108'],
    ['0141-2000000 Ext 21', '01412000000'],
    ['0141-2000000 (Extn. 101/102)', '01412000000'],
    ['0141-2000000x108', '01412000000'],
    ['Room No. 104: 0141-2000000', '01412000000'],
    ['Ward 0141-2000000', '01412000000'],
    ['0141-2000000, Jaipur PIN 302001', '01412000000'],
    ['0141-2000000, पिन कोड: 302 001', '01412000000'],
    ['9.87654E+09, 108', '108'],
    ['Fax 200000', '200000'],
    ['01412000052/53', '01412000052'],
    ['0141-2000052-53', '01412000052'],
    ['0141-2000152/153', '01412000152'],
    ['1075 (toll free)', '1075'],
    ['108 24x7', '108'],
    ['108 24 घंटे', '108'],
    ['104 9 am to 5 pm', '104'],
    ['104 (9.00-17.00)', '104'],
    ['Dr Rao (9000000001)', '9000000001'],
  ])('%j is kept as typed, and dials %s', (typed, digits) => {
    expect([phoneField.parse(typed), dialled(typed)]).toEqual([typed, digits]);
  });

  test.each(['NA', '-', '0', '*#06#', 'Ext 108', '0141-200000', '90000 000011', '9.00E+09'])(
    '%s has no number to call',
    typed => {
      expect(errorCodeOf(phoneField, typed)).toBe('phone_format');
    },
  );

  test('gives each of its numbers through any grouping, notes, separators and script', () => {
    const gap = fc.constantFrom('', ' ', '-', ' - ', '\u00a0', '\u2013', '\u200e');
    const landline = fc.integer({min: 1412e6, max: 1413e6 - 1}).map(number => `0${number}`);
    const mobile = fc.integer({min: 6e9, max: 1e10 - 1}).map(String);
    const entry = fc.record({
      digits: fc.oneof(landline, mobile, fc.constantFrom('18001800000')),
      gap,
      label: fc.constantFrom('', 'Ph: ', 'Mob. ', 'फ़ोन '),
      note: fc.constantFrom('', ' (O)', ' Ext 21', ' ext.104', '/53', ' (24x7)', ' (रात में)'),
    });
    const entries = fc.uniqueArray(entry, {
      minLength: 1,
      maxLength: 3,
      selector: one => one.digits,
    });
    const separator = fc.constantFrom(
      ', ',
      ',',
      '; ',
      ' / ',
      '/',
      '\n',
      '\r\n',
      '\t',
      ' or ',
      ' | ',
    );
    holds(
      fc.property(entries, separator, anyZero, (all, between, zero) => {
        const typed = all
          .map(
            ({digits, gap, label, note}) =>
              label + digits.slice(0, 4) + gap + digits.slice(4) + note,
          )
          .join(between);
        expect(dialled(phoneField.parse(inScript(typed, zero)))).toBe(
          all.map(({digits}) => digits).join(' '),
        );
      }),
    );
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
            const [term] = searchTermsOf({name: '', ref, mobile: null});
            expect(parseSearch(kind, typed)[0]?.[0]).toContain(term);
          }
        },
      ),
    );
  });

  test("of another kind is not this kind's", () => {
    const ref = formatRef('ticket', 7);
    const [term] = searchTermsOf({name: '', ref, mobile: null});
    expect(parseSearch('test', ref)[0]?.[0]).not.toContain(term);
  });
});
