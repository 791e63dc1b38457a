import type {DailyTally, Push, RequestKind} from '@covid-health/domain';
import {randomUUID} from 'node:crypto';

import type {Db} from '../db/database';
import type {NewEvent} from '../models/events';
import type {NewPush} from '../models/pushes';
import {
  lockRequests,
  updateRequests,
  type RequestRow,
  type RequestUpdate,
} from '../models/requests';
import type {Account} from '../models/users';
import type {Store} from '../store';

/** One thing that happens to a request. It raises the request's version and its owner's. */
export interface RequestChange<Kind extends RequestKind> {
  request: RequestRow<Kind>;
  at: string;
  set?: Partial<RequestRow<Kind>>;
  event?: Omit<NewEvent, 'entityType' | 'entityId' | 'version' | 'at'>;
  push?: Push['kind'];
  /** What the push says beyond the event. */
  news?: Partial<NewPush>;
  ownerTally?: DailyTally;
}

export interface LockedRequests<Kind extends RequestKind> {
  tx: Db;
  /** Oldest first. */
  requests: RequestRow<Kind>[];
  /** A walk-in has none. */
  ownerOf: (request: RequestRow<Kind>) => Account | undefined;
  /** Writes the changes with their events and pushes, and resolves to the pushes. */
  save: (changes: RequestChange<Kind>[]) => Promise<NewPush[]>;
}

async function saveChanges<Kind extends RequestKind>(
  tx: Db,
  entityType: Kind,
  changes: RequestChange<Kind>[],
  ownerOf: LockedRequests<Kind>['ownerOf'],
): Promise<NewPush[]> {
  const events: NewEvent[] = [];
  const pushes: NewPush[] = [];
  const owners = new Set<Account>();
  const requests = changes.map(({request, at, set, event, push, news, ownerTally}) => {
    const {id: entityId, ref} = request;
    const version = request.version + 1;
    if (event) events.push({entityType, entityId, version, at, ...event});
    const owner = ownerOf(request);
    if (owner) {
      owners.add(owner);
      owner.version++;
      owner.tally = ownerTally ?? owner.tally;
    }
    if (owner && push) {
      const {from, to, slotDate, byUserId} = event ?? {};
      const recipient = {
        userId: owner.id,
        accountVersion: owner.version,
        byOwner: byUserId === owner.id,
      };
      pushes.push({
        id: randomUUID(),
        kind: push,
        entityType,
        entityId,
        ref,
        at,
        from,
        to,
        slotDate,
        ...recipient,
        ...news,
      });
    }
    return {id: entityId, version, ...set} as RequestUpdate<Kind>;
  });
  await updateRequests(tx, entityType, {requests, owners: [...owners], events, pushes});
  return pushes;
}

/**
 * The one way that a request changes: `work` sees the requests as they stand under their owners'
 * locks, and saves in the same transaction. The owners' polls are woken after the commit.
 */
export async function withLockedRequests<Kind extends RequestKind, Result>(
  store: Store,
  kind: Kind,
  ids: string[],
  work: (locked: LockedRequests<Kind>) => Promise<Result>,
): Promise<Result> {
  const changedOwnerIds = new Set<string>();
  const result = await store.transaction(async tx => {
    const {requests, owners} = await lockRequests(tx, kind, ids);
    const ownersById = new Map(owners.map(owner => [owner.id, owner]));
    const ownerOf = ({userId}: RequestRow<Kind>): Account | undefined =>
      userId ? ownersById.get(userId) : undefined;
    const save = (changes: RequestChange<Kind>[]): Promise<NewPush[]> => {
      for (const {request} of changes) if (request.userId) changedOwnerIds.add(request.userId);
      return saveChanges(tx, kind, changes, ownerOf);
    };
    return work({tx, requests, ownerOf, save});
  });
  store.afterChange([...changedOwnerIds]);
  return result;
}
