import {getLocales} from 'expo-localization';

/** Language codes such as `hi`, the most wanted first. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(({languageCode}) => languageCode ?? []);
}
