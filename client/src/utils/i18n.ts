import {languages, type Language} from '@covid-health/domain';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {bundledCatalogues} from './catalogues';
import {catalogueLoaders, type Catalogue} from './languages';
import {deviceLanguages} from '../device/system/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Catalogue};
  }
}

export function phoneLanguage(): Language {
  return deviceLanguages().flatMap(code => languages.filter(known => known === code))[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(bundledCatalogues).map(([language, translation]) => [language, {translation}]),
  ),
  fallbackLng: 'en',
  lng: phoneLanguage(),
  initAsync: false,
  interpolation: {escapeValue: false},
});

export function currentLanguage(): Language {
  return i18n.language as Language;
}

let wanted: Language | undefined;

/** Rejects if the catalogue cannot be downloaded, and the language then stays as it was. */
export async function showLanguage(language: Language): Promise<void> {
  wanted = language;
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', await catalogueLoaders[language]());
  }
  if (language === wanted && language !== i18n.language) await i18n.changeLanguage(language);
}
