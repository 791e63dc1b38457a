import {sql} from 'drizzle-orm';

import type {Store} from './store';

export async function checkDatabase({db}: Store): Promise<void> {
  await db.execute(sql`select 1`);
}
