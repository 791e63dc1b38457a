import {
  fieldErrorMessages,
  languages,
  type FieldErrorCode,
  type Language,
} from '@covid-health/domain';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {deviceLanguages} from '../device/system/language';
import en from '../locales/en.json';
import hi from '../locales/hi.json';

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
  resources: Object.fromEntries(languages.map(code => [code, {translation: catalogues[code]}])),
  fallbackLng: 'en',
  lng: phoneLanguage(),
  initAsync: false,
  interpolation: {escapeValue: false},
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}
