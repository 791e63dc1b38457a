import {compactNumber} from './digits';
import type {RequestKind} from './transitions';

const prefixes: Record<RequestKind, string> = {test: 'T', declaration: 'D', ticket: 'Q'};

/** Nine digits read aloud in any language, need only a keypad, and never pass for a mobile. */
export const refCount = 1_000_000_000;

export function formatRef(kind: RequestKind, number: number): string {
  return prefixes[kind] + String(number).padStart(9, '0').replace(/\d{3}/g, '-$&');
}

/** The stored form of a reference typed in any case or spacing, with or without its letter. */
export function parseRef(kind: RequestKind, typed: string): string | null {
  const [, prefix, digits] = /^#?([A-Z]?)(\d{9})$/.exec(compactNumber(typed).toUpperCase()) ?? [];
  return digits && (!prefix || prefix === prefixes[kind]) ? formatRef(kind, Number(digits)) : null;
}
