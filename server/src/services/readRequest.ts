import type {Actor, RequestDetail, RequestKind, RequestRecord} from '@covid-health/domain';

import {applyTimedTransitions} from './applyTimedTransitions';
import {requireActorRoles} from './permissions';
import type {Db} from '../db/database';
import {found} from '../httpError';
import {listEventsOf} from '../models/events';
import {findFacility} from '../models/facilities';
import {findRequests, type RequestRow} from '../models/requests';
import type {Store} from '../store';

type ToRecords<Kind extends RequestKind> = <Row extends RequestRow<Kind>>(
  rows: Row[],
  db: Db,
) => Promise<(Row & RequestRecord<Kind>)[]>;

const recordMakers: {[Kind in RequestKind]: ToRecords<Kind>} = {
  test: (tests, db) =>
    Promise.all(
      tests.map(async test =>
        Object.assign(test, {facility: found(await findFacility(db, test.facilityId))}),
      ),
    ),
  declaration: rows => Promise.resolve(rows),
  ticket: rows => Promise.resolve(rows),
};

/** Rows as callers see them: a test comes with its centre. */
export function toRecords<Kind extends RequestKind, Row extends RequestRow<Kind>>(
  db: Db,
  kind: Kind,
  rows: Row[],
): Promise<(Row & RequestRecord<Kind>)[]> {
  return recordMakers[kind](rows, db);
}

export async function readRequest<Kind extends RequestKind>(
  store: Store,
  actor: Actor,
  kind: Kind,
  id: string,
): Promise<RequestDetail<Kind>> {
  await applyTimedTransitions(store, kind, {id});
  const rows = await findRequests(store.db, kind, [id]);
  requireActorRoles(actor, found(rows[0]));
  const record = found((await toRecords(store.db, kind, rows))[0]);
  const events = await listEventsOf(store.db, id);
  // A change made between the two reads is left for the next.
  return {...record, timeline: events.filter(({version}) => version <= record.version)};
}
