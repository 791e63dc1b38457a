import {
  addDays,
  reportTotals,
  type Actor,
  type Day,
  type ReportQuery,
  type ReportRow,
} from '@covid-health/domain';

import {byName} from './listings';
import {districtInScope} from './permissions';
import {toIso} from '../db/columns';
import {countLoads} from '../models/centreLoads';
import {listCentres} from '../models/centres';
import {listDistricts} from '../models/districts';
import {countTestEvents} from '../models/events';
import type {Store} from '../store';

export interface Report {
  date: Day;
  by: 'centre' | 'district';
  items: ReportRow[];
}

/** What happened is counted at the centre where it happened, so a later move changes no past day. */
export async function readReport(
  {db, clock}: Store,
  actor: Actor,
  query: ReportQuery,
): Promise<Report> {
  const date = query.date ?? clock.now().today;
  const districtId = await districtInScope(db, actor, query);
  const centres = await listCentres(db, {districtId});
  const ids = centres.map(({id}) => id);
  const day = {
    from: toIso(clock.startOfDayMs(date)),
    until: toIso(clock.startOfDayMs(addDays(date, 1))),
  };
  const [loads, events] = await Promise.all([
    countLoads(db, ids, [date, date]),
    countTestEvents(db, ids, day),
  ]);
  const dueAt = new Map(loads.map(({facilityId, load}) => [facilityId, load]));
  const eventsAt = new Map(events.map(counts => [counts.facilityId, counts]));

  const rows = centres.map(({id, name, districtId}) => {
    const {registered = 0, sampled = 0, cancelled = 0} = eventsAt.get(id) ?? {};
    return {id, name, districtId, registered, due: dueAt.get(id) ?? 0, sampled, cancelled};
  });
  if (districtId) return {date, by: 'centre', items: byName(rows)};
  const items = (await listDistricts(db)).map(({id, name}) => ({
    id,
    name,
    ...reportTotals(rows.filter(row => row.districtId === id)),
  }));
  return {date, by: 'district', items: byName(items)};
}
