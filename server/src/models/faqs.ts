import {faqInput, type Faq} from '@covid-health/domain';
import {eq} from 'drizzle-orm';

import {accept} from './forms';
import {
  deleteRow,
  lastPlace,
  listingOf,
  reviseList,
  unlessAdministrator,
  updateRow,
  type KeptList,
} from './lists';
import {faqs} from '../db/schema/reference';
import {onlyRow} from '../db/statements';

const faqChange = faqInput.partial();

export const faqList: KeptList<Faq> = {
  list: ({db}, view) => {
    const isShown = unlessAdministrator(view, eq(faqs.published, true));
    return listingOf(db, ['faqs'], () =>
      db.select().from(faqs).where(isShown).orderBy(faqs.order, faqs.question, faqs.id),
    );
  },

  create: (store, form) =>
    reviseList(store, 'faqs', async tx => {
      const input = accept(faqInput, form);
      const faq = {...input, order: input.order ?? lastPlace(faqs)};
      return onlyRow(await tx.insert(faqs).values(faq).returning());
    }),

  change: (store, id, form) =>
    reviseList(store, 'faqs', tx => {
      const change = accept(faqChange, form);
      return updateRow(tx, faqs, id, {...change, order: change.order ?? undefined});
    }),

  remove: async (store, id) => {
    await reviseList(store, 'faqs', tx => deleteRow(tx, faqs, id));
  },
};
