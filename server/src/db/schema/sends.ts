import type {BulkResult} from '@covid-health/domain';
import {jsonb, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';

import {users} from './accounts';
import {keyText} from '../columns';

/** Each write that succeeded under an `Idempotency-Key`. It holds digests and ids, never replies. */
export const sends = pgTable(
  'sends',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: keyText().notNull(),
    bodyDigest: text().notNull(),
    /** The record that was made or changed, in any table. A bulk change has `bulkResult` instead. */
    recordId: uuid(),
    ref: text(),
    bulkResult: jsonb().$type<BulkResult>(),
  },
  table => [primaryKey({columns: [table.userId, table.key]})],
);
