import {eq, type SQL} from 'drizzle-orm';

import type {Db} from '../db/database';
import {lastPlace, recordQueries} from '../db/records';
import {faqs} from '../db/schema/content';

export type FaqRow = typeof faqs.$inferSelect;

export const {
  find: findFaq,
  insert: insertFaq,
  update: updateFaq,
  remove: deleteFaq,
} = recordQueries(faqs);

export function afterLastFaq(): SQL {
  return lastPlace(faqs);
}

export function listFaqs(db: Db, {withHidden}: {withHidden: boolean}): Promise<FaqRow[]> {
  return db
    .select()
    .from(faqs)
    .where(withHidden ? undefined : eq(faqs.published, true))
    .orderBy(faqs.order, faqs.question, faqs.id);
}
