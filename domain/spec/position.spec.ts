import fc from 'fast-check';
import {expect, test} from 'vitest';

import {anId, fieldErrorsIn, holds} from './support';
import {facilityInput, withPastedPosition} from '../src';

const formAt = (lat: unknown, lng: unknown) =>
  withPastedPosition({districtId: anId, type: 'test', name: 'PHC', addressText: 'Road', lat, lng});
const between = (min: number, max: number) =>
  fc.integer({min: min * 1e4, max: max * 1e4}).map(whole => (whole / 1e4).toFixed(4));

test('a pair is read from either field, however a maps app or spreadsheet wrote it', () => {
  const marks = fc.constantFrom(['', ''], ['°', '°'], ['° N', '° E'], ['n', 'e'], ['ºN', 'ºE']);
  const gap = fc.constantFrom(', ', ',', ' ', '\t', '\r\n', ' ; ', ',\u00a0\u200e');
  const other = fc.constantFrom('', undefined, 12);
  holds(
    fc.property(
      between(6, 37),
      between(68, 97),
      marks,
      gap,
      other,
      (lat, lng, [north, east], space, stale) => {
        const pasted = ` ${lat}${north}${space}${lng}${east}\n`;
        for (const form of [
          formAt(pasted, stale),
          formAt(stale, pasted),
          formAt(lat + north, lng + east),
        ]) {
          expect(facilityInput.parse(form)).toMatchObject({lat: Number(lat), lng: Number(lng)});
        }
      },
    ),
  );
});

test('a position in India is refused when swapped', () => {
  holds(
    fc.property(between(6, 37), between(68, 97), (lat, lng) => {
      expect(fieldErrorsIn(facilityInput, formAt(lng, lat))).toEqual({
        lat: Number(lng) > 90 ? 'latitude_range' : 'position_swapped',
      });
    }),
  );
});

test.each([
  ['(26.9124, 75.7873)', 26.9124, 75.7873],
  ['75.7873° E, 26.9124° N', 26.9124, 75.7873],
  ['N 26.9124 E 75.7873', 26.9124, 75.7873],
  ['२६.९१२४, ७५.७८७३', 26.9124, 75.7873],
  ['33.9° S, 70.6° W', -33.9, -70.6],
])('%s is %d, %d', (pasted, lat, lng) => {
  expect(facilityInput.parse(formAt(pasted, ''))).toMatchObject({lat, lng});
});

test.each([
  ['75.78, 26.91', '', 'position_swapped'],
  ['0, 0', '', 'position_zero'],
  ['0,0', '', 'position_zero'],
  [0, 0, 'position_zero'],
  ['26,91', 75, 'latitude_range'],
  ['26 54', 75, 'latitude_range'],
  ['26°54\'44"N', 75, 'latitude_range'],
  ['26.9° E', 75, 'latitude_range'],
  ['-26.9° S', 75, 'latitude_range'],
])('%j and %j are refused as %s', (lat, lng, code) => {
  expect(fieldErrorsIn(facilityInput, formAt(lat, lng))).toEqual({lat: code});
});
