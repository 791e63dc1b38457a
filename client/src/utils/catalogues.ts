import type {Language} from '@covid-health/domain';

import {withFieldErrors, type Catalogue} from './languages';
import en from '../locales/en.json';
import hi from '../locales/hi.json';

/** A phone app holds every language. */
export const bundledCatalogues: Partial<Record<Language, Catalogue>> = {
  en: withFieldErrors(en),
  hi,
};
