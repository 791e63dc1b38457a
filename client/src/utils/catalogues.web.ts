import type {Language} from '@covid-health/domain';

import type {Catalogue} from './languages';

/** A browser downloads only the language that it shows. */
export const bundledCatalogues: Partial<Record<Language, Catalogue>> = {};
