import type {RequestKind} from './transitions';

export const refPrefixes: Record<RequestKind, string> = {test: 'T', declaration: 'D', ticket: 'Q'};

/** Nine digits read aloud in any language, need only a keypad, and never pass for a mobile. */
export const refCount = 1_000_000_000;

export function formatRef(kind: RequestKind, number: number): string {
  return refPrefixes[kind] + String(number).padStart(9, '0').replace(/\d{3}/g, '-$&');
}
