import type {Actor, RequestDetail, RequestKind, TimelineEntry} from '@covid-health/domain';

import {applyTimedTransitions} from './applyTimedTransitions';
import {requireActorRoles} from './permissions';
import {toQueueRows} from './requestViews';
import {found} from '../httpError';
import {listEventsOf, type EventWithNames} from '../models/events';
import {findRequests} from '../models/requests';
import type {Store} from '../store';

function toTimelineEntry(
  {event, author, centreName}: EventWithNames,
  isForStaff: boolean,
): TimelineEntry {
  const namesOfficer = isForStaff && author && event.byRole !== 'citizen';
  // The other events that have a centre say only where they happened.
  const namesCentre = centreName && (event.from === event.to || event.to === 'scheduled');
  return {
    ...event,
    byName: namesOfficer ? (author.name ?? author.mobile) : undefined,
    centreName: namesCentre ? centreName : undefined,
  };
}

export async function readRequest<Kind extends RequestKind>(
  store: Store,
  actor: Actor,
  kind: Kind,
  id: string,
): Promise<RequestDetail<Kind>> {
  await applyTimedTransitions(store, kind, {id});
  const row = found((await findRequests(store.db, kind, [id]))[0]);
  const isStaff = requireActorRoles(actor, row).includes('staff');
  const [[record], history] = await Promise.all([
    toQueueRows(store, kind, [row]),
    listEventsOf(store.db, id),
  ]);
  // A change made since the row was read is left for the next read.
  const events = history.filter(({event}) => event.version <= row.version);
  return {...found(record), timeline: events.map(event => toTimelineEntry(event, isStaff))};
}
