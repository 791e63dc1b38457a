import type {Faq, FaqInput} from '@covid-health/domain';

import {revisedListing, reviseList, showsHidden, type Resource} from './resource';
import {found} from '../../httpError';
import {afterLastFaq, deleteFaq, findFaq, insertFaq, listFaqs, updateFaq} from '../../models/faqs';
import {requireValid} from '../forms';
import {withNextVersion} from '../versions';

export const faqResource: Resource<Faq, FaqInput> = {
  list: ({db}, view) =>
    revisedListing(db, ['faqs'], () => listFaqs(db, {withHidden: showsHidden(view)})),

  read: async ({db}, id) => found(await findFaq(db, id)),

  create: (store, form) =>
    reviseList(store, 'faqs', tx => {
      const input = requireValid(form);
      return insertFaq(tx, {...input, order: input.order ?? afterLastFaq()});
    }),

  update: (store, id, form) =>
    reviseList(store, 'faqs', async tx => {
      const input = requireValid(form);
      const change = withNextVersion(found(await findFaq(tx, id)), input);
      return updateFaq(tx, id, {
        ...change,
        order: change.order === null ? afterLastFaq() : change.order,
      });
    }),

  remove: (store, id) =>
    reviseList(store, 'faqs', async tx => {
      found(await deleteFaq(tx, id));
    }),
};
