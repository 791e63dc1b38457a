// The cursor of `GET /requests/mine`, which says how much of an account a device has seen.
import type {Day} from '@covid-health/domain';

import {deleteReceivedAlerts} from '../models/alerts';
import type {Caller} from '../models/sessions';
import type {Account} from '../models/users';
import type {Store} from '../store';

export interface Cursor {
  version: number;
  /** Because the allowance changes at midnight with nothing written. */
  day: Day;
  /** Because a restore takes versions back, and they are then used again for other changes. */
  epoch: number;
}

/** One that this server could not have made is no cursor, and gets everything afresh. */
export function parseCursor(text: string | null | undefined): Cursor | null {
  const [, version, day, epoch = 0] =
    /^(\d{1,9})\.([\d-]{10})(?:\.(\d{1,9}))?$/.exec(text ?? '') ?? [];
  return day ? {version: Number(version), day, epoch: Number(epoch)} : null;
}

export function formatCursor({version, epoch}: Account, today: Day): string {
  return epoch === 0 ? `${version}.${today}` : `${version}.${today}.${epoch}`;
}

/** The latest of the account's versions that the cursor's holder is sure to have. */
export function versionSeen(owner: Account, since: Cursor): number {
  return since.epoch === owner.epoch ? since.version : Math.min(since.version, owner.epochVersion);
}

/** A poll's cursor shows which pushes a device has, so its holder has been told of those. */
export async function noteReceived(store: Store, owner: Caller, since: Cursor): Promise<void> {
  const version = versionSeen(owner, since);
  // A cursor from ahead of the account proves nothing about its pushes.
  if (version >= (owner.oldestAlertVersion ?? Infinity) && version <= owner.version) {
    await deleteReceivedAlerts(store.db, owner.id, version);
  }
}

export function isTransitionDue({clock}: Store, {nextTimerAt}: Caller): boolean {
  return nextTimerAt !== null && nextTimerAt <= clock.now().iso;
}

export function hasNews(store: Store, owner: Caller, since: Cursor): boolean {
  const isBehind = owner.version !== since.version || owner.epoch !== since.epoch;
  return isBehind || store.clock.now().today !== since.day || isTransitionDue(store, owner);
}
