import {
  formatRef,
  readingKey,
  refCount,
  searchTermsOf,
  statuses,
  type Actor,
  type Form,
  type RequestKind,
  type Status,
} from '@covid-health/domain';
import {randomInt, randomUUID} from 'node:crypto';
import {parse as bytesOf, v7 as timeOrderedId} from 'uuid';

import {countAction} from './dailyCaps';
import type {Send} from './sends';
import {stillSignedIn} from './sessions';
import type {NewRequestRow} from '../db/schema/requests';
import type {NewEvent} from '../models/events';
import {insertRequest} from '../models/newRequests';
import {findUser, type Account} from '../models/users';
import type {Store} from '../store';

export interface Submission<Input> {
  actor: Actor;
  /** The account that the request will belong to, read before anything that its rules read. */
  owner: Account;
  form: Form<Input>;
  send?: Send;
}

type SearchColumns = Pick<NewRequestRow, 'nameKey' | 'searchTerms'>;

export function searchColumnsOf(request: Parameters<typeof searchTermsOf>[0]): SearchColumns {
  return {nameKey: readingKey(request.name), searchTerms: searchTermsOf(request).join(' ')};
}

type Assigned<Kind extends RequestKind, OwnerId> = SearchColumns &
  Pick<NewRequestRow, 'id' | 'ref' | 'version' | 'createdAt' | 'createdOn'> & {
    userId: OwnerId;
    status: Status<Kind>;
  };

/** The columns that every new request starts with. `name` is what a search finds it by. */
export function newRequest<Kind extends RequestKind, OwnerId extends string | null>(
  {clock}: Store,
  kind: Kind,
  {owner, name}: {owner: {id: OwnerId; mobile: string | null}; name: string},
): Assigned<Kind, OwnerId> {
  const now = clock.now();
  const ref = formatRef(kind, randomInt(refCount));
  return {
    // Ids that follow the clock fill their indexes at one end. Node draws its UUIDs' bytes in bulk.
    id: timeOrderedId({msecs: now.ms, random: bytesOf(randomUUID())}),
    ref,
    userId: owner.id,
    status: statuses[kind][0],
    version: 1,
    createdAt: now.iso,
    createdOn: now.today,
    ...searchColumnsOf({name, ref, mobile: owner.mobile}),
  };
}

/**
 * Saves the request with its first event, unless the owner's requests have changed since they were
 * read. That keeps the limits right across parallel calls and servers, with no lock held meanwhile.
 */
export async function saveRequest<Kind extends RequestKind>(
  store: Store,
  kind: Kind,
  row: NewRequestRow<Kind>,
  {actor, owner, send}: Submission<unknown>,
  event?: Partial<NewEvent>,
): Promise<boolean> {
  const isSaved = await insertRequest(store.db, {
    kind,
    row,
    owner: {id: owner.id, version: owner.version, tally: countAction(store, owner, 'requests')},
    event: {
      entityType: kind,
      entityId: row.id,
      version: row.version,
      kind: 'status',
      to: row.status,
      at: row.createdAt,
      byUserId: actor.id,
      byRole: actor.id === owner.id ? 'citizen' : actor.role,
      ...event,
    },
    send: send && {recordId: row.id, ref: row.ref, ...send},
  });
  if (isSaved) store.afterChange([owner.id]);
  return isSaved;
}

/** For starting again after `saveRequest` has said no. */
export async function withFreshOwner<Input>(
  {db}: Store,
  submission: Submission<Input>,
): Promise<Submission<Input>> {
  return {...submission, owner: stillSignedIn(await findUser(db, submission.owner.id))};
}
