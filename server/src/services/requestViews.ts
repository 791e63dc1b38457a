// Rows as callers see them.
import type {Centre, QueueRow, RequestKind, RequestRecord} from '@covid-health/domain';

import {found} from '../httpError';
import {findUntoldIds} from '../models/alerts';
import {findFacility, type FacilityWithListing} from '../models/facilities';
import type {TestRow} from '../models/registrations';
import type {RequestRow, RequestWithMobile} from '../models/requests';
import type {Store} from '../store';

export function toCentre(facility: FacilityWithListing): Centre {
  return {...facility, active: facility.isListed};
}

async function withCentres<Row extends TestRow>(
  {db}: Store,
  tests: Row[],
): Promise<(Row & {facility: Centre})[]> {
  const ids = [...new Set(tests.map(({facilityId}) => facilityId))];
  const facilities = await Promise.all(ids.map(id => findFacility(db, id)));
  const centres = new Map(facilities.map(found).map(facility => [facility.id, toCentre(facility)]));
  return tests.map(test => Object.assign(test, {facility: found(centres.get(test.facilityId))}));
}

type View<From, To> = (store: Store, rows: From[]) => Promise<To[]>;

const asTheyAre = <Row>(_store: Store, rows: Row[]): Promise<Row[]> => Promise.resolve(rows);

const recordViews: {
  [Kind in RequestKind]: View<RequestRow<Kind>, RequestRecord<Kind> & RequestRow<Kind>>;
} = {
  test: withCentres,
  declaration: asTheyAre,
  ticket: asTheyAre,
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
  declaration: asTheyAre,
  ticket: asTheyAre,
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
