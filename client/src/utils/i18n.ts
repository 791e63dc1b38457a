import {fieldErrorMessages, type FieldErrorCode} from '@covid-health/domain';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {deviceLanguages} from '../device/system/language';
import en from '../locales/en.json';
import hi from '../locales/hi.json';

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

// English field messages are the server's own, so the two never disagree.
const english = {...en, fieldError: fieldErrorMessages as Record<FieldErrorCode, string>};

export const catalogues: Record<Language, typeof english> = {en: english, hi};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

export function phoneLanguage(): Language {
  return deviceLanguages().flatMap(code => languages.filter(known => known === code))[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {en: {translation: catalogues.en}, hi: {translation: catalogues.hi}},
  lng: phoneLanguage(),
  initAsync: false,
  interpolation: {escapeValue: false},
});
