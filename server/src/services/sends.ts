import type {Actor, ArrivedSend} from '@covid-health/domain';

import {violatedUniqueIndex} from '../db/errors';
import {digestOf} from '../digest';
import {HttpError, found} from '../httpError';
import {findSend, insertSend, type NewSend, type SendRow} from '../models/sends';
import {inOneTransaction, type Store} from '../store';

/** A write's `Idempotency-Key`, whose it is, and what was sent under it. */
export type Send = Pick<SendRow, 'userId' | 'key' | 'bodyDigest'>;

/** Of a parsed body, whose fields are in the schema's order. Null and missing are the same. */
export function bodyDigestOf(target: string, input: unknown): string {
  return digestOf(JSON.stringify([target, input], (_, value: unknown) => value ?? undefined));
}

/**
 * `write` stores its send with what it writes. A repeat is then either refused by a rule, or waits
 * for the first and finds its key taken. So the key need only be looked up when the write fails, and
 * a refused call uses up none.
 */
export async function unlessRepeat<Result>(
  store: Store,
  send: Send | undefined,
  write: () => Promise<Result>,
  answerRepeat: (earlier: SendRow) => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const mayBeRepeat = send && (error instanceof HttpError || violatedUniqueIndex(error));
    const earlier = mayBeRepeat && (await findSend(store.db, send.userId, send.key));
    if (!earlier) throw error;
    if (earlier.bodyDigest === send.bodyDigest) return answerRepeat(earlier);
    throw new HttpError('key_reused', {
      id: earlier.recordId ?? undefined,
      ref: earlier.ref ?? undefined,
    });
  }
}

/** Runs any service so that its send is stored if, and only if, its work is. */
export function withSend<Result>(
  store: Store,
  send: Send | undefined,
  write: (store: Store) => Promise<Result>,
  outcomeOf: (result: Result) => Omit<NewSend, keyof Send>,
): Promise<Result> {
  if (!send) return write(store);
  return inOneTransaction(store, async within => {
    const result = await write(within);
    await insertSend(within.db, {...send, ...outcomeOf(result)});
    return result;
  });
}

/** For a write that is too costly to try only to find its key taken. Call it in `unlessRepeat`. */
export async function requireUnusedKey({db}: Store, send: Send | undefined): Promise<void> {
  if (send && (await findSend(db, send.userId, send.key))) throw new HttpError('key_reused');
}

/** A write to one record, done once per key. A repeat gets the record as it now stands. */
export function writeOnce<Result extends {id: string; ref?: string}>(
  store: Store,
  send: Send | undefined,
  write: (store: Store) => Promise<Result>,
  read: (id: string) => Promise<Result>,
): Promise<Result> {
  return unlessRepeat(
    store,
    send,
    () => withSend(store, send, write, ({id, ref}) => ({recordId: id, ref})),
    ({recordId}) => read(found(recordId)),
  );
}

export async function readSend({db}: Store, actor: Actor, key: string): Promise<ArrivedSend> {
  const {recordId, ref} = found(await findSend(db, actor.id, key));
  return {id: recordId, ref};
}
