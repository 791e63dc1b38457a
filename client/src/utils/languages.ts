import {fieldErrorMessages, type FieldErrorCode, type Language} from '@covid-health/domain';

import type en from '../locales/en.json';

export type Catalogue = typeof en & {fieldError: Record<FieldErrorCode, string>};

/** Not in the catalogues, since the picker names languages that are not downloaded. */
export const languageNames: Record<Language, string> = {en: 'English', hi: 'हिन्दी'};

/** English field messages are the server's own, so the two never disagree. */
export function withFieldErrors(english: typeof en): Catalogue {
  return {...english, fieldError: fieldErrorMessages};
}

export const catalogueLoaders: Record<Language, () => Promise<Catalogue>> = {
  en: async () => withFieldErrors((await import('../locales/en.json')).default),
  hi: async () => (await import('../locales/hi.json')).default,
};
