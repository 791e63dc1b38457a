import {
  bookableDays,
  type Actor,
  type Day,
  type DueCount,
  type QueueRow,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import {matching} from './queues';
import {mobileColumn} from './tables';
import {registrations} from '../../db/schema/requests';
import {rowsOf} from '../../db/statements';
import type {Place} from '../scope';
import type {Store} from '../store';

export type DueTest = Omit<QueueRow<'test'>, 'facility'>;

const scheduled = sql`from ${registrations} request where status = 'scheduled'`;

export async function countDueTests(
  store: Store,
  caller: Actor,
  place: Place,
): Promise<DueCount[]> {
  const days = bookableDays(store.clock.now().today);
  return rowsOf(
    store.db,
    sql`select "facilityId", "slotDate" as day, count(*)::int as count ${scheduled}
      and "slotDate" between ${days[0]} and ${days.at(-1)}
      and ${await matching(store, caller, 'test', place)}
      group by "facilityId", "slotDate" order by "facilityId", "slotDate"`,
  );
}

export async function listDueTests(
  store: Store,
  caller: Actor,
  centreAndDay: {facilityId: string; slotDate: Day},
): Promise<DueTest[]> {
  return rowsOf(
    store.db,
    sql`select request.*, ${mobileColumn} ${scheduled}
      and ${await matching(store, caller, 'test', centreAndDay)} order by "nameKey", arrival`,
  );
}
