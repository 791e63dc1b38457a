// Rows as callers see them.
import type {Centre, QueueRow, RequestKind, RequestRecord} from '@covid-health/domain';

import {found} from '../httpError';
import {findUntoldIds} from '../models/alerts';
import {findCentre, type CentreRow} from '../models/centres';
import {findUnansweredIds} from '../models/events';
import {findNames} from '../models/names';
import type {TestRow} from '../models/registrations';
import type {RequestRow, RequestWithMobile} from '../models/requests';
import type {Store} from '../store';

export function toCentre(centre: CentreRow): Centre {
  return {...centre, active: centre.isListed};
}

async function withCentres<Row extends TestRow>(
  {db}: Store,
  tests: Row[],
): Promise<(Row & {facility: Centre})[]> {
  const ids = [...new Set(tests.map(({facilityId}) => facilityId))];
  const rows = await Promise.all(ids.map(id => findCentre(db, id)));
  const centres = new Map(rows.map(found).map(centre => [centre.id, toCentre(centre)]));
  return tests.map(test => Object.assign(test, {facility: found(centres.get(test.facilityId))}));
}

async function withDistrictNames<Row extends RequestRow>(
  {db}: Store,
  rows: Row[],
): Promise<(Row & {districtName: string})[]> {
  const names = await findNames(
    db,
    'districts',
    rows.map(({districtId}) => districtId),
  );
  return rows.map(row => Object.assign(row, {districtName: found(names.get(row.districtId))}));
}

async function withPlaceNames<Row extends RequestRow<'ticket'>>(
  store: Store,
  tickets: Row[],
): Promise<(Row & {districtName: string; facilityName: string | null})[]> {
  const names = await findNames(
    store.db,
    'facilities',
    tickets.flatMap(({facilityId}) => facilityId ?? []),
  );
  return (await withDistrictNames(store, tickets)).map(ticket =>
    Object.assign(ticket, {facilityName: names.get(ticket.facilityId ?? '') ?? null}),
  );
}

type View<From, To> = (store: Store, rows: From[]) => Promise<To[]>;

const recordViews: {
  [Kind in RequestKind]: View<RequestRow<Kind>, RequestRecord<Kind> & RequestRow<Kind>>;
} = {
  test: withCentres,
  declaration: withDistrictNames,
  ticket: withPlaceNames,
};

const queueRowViews: {[Kind in RequestKind]: View<RequestWithMobile<Kind>, QueueRow<Kind>>} = {
  test: async (store, rows) => {
    const untoldIds = await findUntoldIds(
      store.db,
      rows.map(({id}) => id),
      store.clock.now().today,
    );
    return (await withCentres(store, rows)).map(test =>
      Object.assign(test, {told: !untoldIds.has(test.id)}),
    );
  },
  declaration: withDistrictNames,
  ticket: async (store, rows) => {
    const names = await findNames(
      store.db,
      'users',
      rows.map(({userId}) => userId),
    );
    const unansweredIds = await findUnansweredIds(
      store.db,
      rows.map(({id}) => id),
    );
    return (await withPlaceNames(store, rows)).map(ticket =>
      Object.assign(ticket, {
        residentName: names.get(ticket.userId) ?? null,
        awaitsAnswer: unansweredIds.has(ticket.id),
      }),
    );
  },
};

export function toRecords<Kind extends RequestKind>(
  store: Store,
  kind: Kind,
  rows: RequestRow<Kind>[],
): Promise<(RequestRecord<Kind> & RequestRow<Kind>)[]> {
  return recordViews[kind](store, rows);
}

export function toQueueRows<Kind extends RequestKind>(
  store: Store,
  kind: Kind,
  rows: RequestWithMobile<Kind>[],
): Promise<QueueRow<Kind>[]> {
  return queueRowViews[kind](store, rows);
}
