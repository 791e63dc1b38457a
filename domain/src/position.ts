import * as z from 'zod';

import {toAsciiDigits, withoutInvisibles} from './digits';
import type {Point} from './distance';
import type {FieldErrorCode} from './fieldErrors';
import {decimalNumber, type TypedNumber} from './fields';

const plain = (typed: string): string =>
  toAsciiDigits(withoutInvisibles(typed))
    .replace(/\u2212/g, '-')
    .trim()
    .toUpperCase();

const degrees = String.raw`[+-]?\d{1,3}(?:\.\d+)?\s?[°º˚]?`;
const coordinate = String.raw`[NSEW]\s?${degrees}|${degrees}(?:\s?[NSEW])?`;
const lone = new RegExp(`^(?:${coordinate})$`);
const pair = new RegExp(String.raw`^[(@]?(${coordinate})([\s,;]{1,5})(${coordinate})\)?$`);

/** Takes "26.9° N" for 26.9, and leaves a letter of the other axis to be refused. */
function degreesField(
  limit: number,
  [plus, minus]: [string, string],
  code: FieldErrorCode,
): TypedNumber {
  const withoutMarks = (value: number | string): number | string => {
    if (typeof value !== 'string' || !lone.test(plain(value))) return value;
    const sign = plain(value).includes(minus) ? '-' : '';
    return sign + plain(value).replace(new RegExp(`[\\s°º˚${plus}${minus}]`, 'g'), '');
  };
  return z.preprocess(withoutMarks, decimalNumber(-limit, limit, code));
}

export const latitudeField = degreesField(90, ['N', 'S'], 'latitude_range');
export const longitudeField = degreesField(180, ['E', 'W'], 'longitude_range');

/** The halves of a pasted "26.9124, 75.7873", or null for anything else. */
export function splitPosition(typed: unknown): {lat: string; lng: string} | null {
  const [, first, gap = '', second] = (typeof typed === 'string' && pair.exec(plain(typed))) || [];
  if (!first || !second) return null;
  // "26,91" may be one decimal, and "26 54" degrees and minutes. "0,0" is zero however it is read.
  const isClear = [first, second].every(half => half.includes('.')) || Number(first + second) === 0;
  if (!isClear && !/[,;]\s/.test(gap)) return null;
  const [lat, lng] = /[EW]/.test(first) ? [second, first] : [first, second];
  return {lat: lat.trim(), lng: lng.trim()};
}

/** A form in which a pair, pasted in either field, fills both. */
export function withPastedPosition<Values>(values: Values): Values {
  const {lat, lng} = (values ?? {}) as {lat?: unknown; lng?: unknown};
  const pasted = splitPosition(lat) ?? splitPosition(lng);
  return pasted ? {...values, ...pasted} : values;
}

function isInIndia({lat, lng}: Point): boolean {
  return lat >= 6 && lat <= 37.5 && lng >= 68 && lng <= 97.5;
}

export const positionErrorCodes = ['position_zero', 'position_swapped'] as const;

export function positionError({lat, lng}: Point): (typeof positionErrorCodes)[number] | null {
  if (lat === 0 && lng === 0) return 'position_zero';
  return isInIndia({lat: lng, lng: lat}) ? 'position_swapped' : null;
}
