import type {Actor} from '@covid-health/domain';

import {violatedUniqueIndex} from '../db/errors';
import {digestOf} from '../digest';
import {HttpError} from '../httpError';
import {findEventByKey} from '../models/events';
import type {Store} from '../store';

/** A write's `Idempotency-Key`. It is kept on the event that the write makes. */
export interface Send {
  idempotencyKey: string;
  bodyDigest: string;
}

/** Of a parsed body, whose fields are in the schema's order. Null and missing are the same. */
export function bodyDigestOf(target: string, input: unknown): string {
  return digestOf(JSON.stringify([target, input], (_, value: unknown) => value ?? undefined));
}

/**
 * A repeat is either refused by a rule, or waits for the first and then finds its key taken. So the
 * key is looked up only when the write fails, and a refused call uses up none.
 */
export async function writeOnce<Result>(
  store: Store,
  {actor, send}: {actor: Actor; send?: Send},
  write: () => Promise<Result>,
  readEarlier: (id: string) => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const mayBeRepeat = send && (error instanceof HttpError || violatedUniqueIndex(error));
    const earlier = mayBeRepeat && (await findEventByKey(store.db, actor.id, send.idempotencyKey));
    if (!earlier) throw error;
    if (earlier.bodyDigest !== send.bodyDigest) throw new HttpError('key_reused');
    return readEarlier(earlier.entityId);
  }
}
