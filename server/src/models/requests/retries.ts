import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

import {isUniqueViolation} from '../../db/failures';
import {statusEvents} from '../../db/schema/history';
import {jsonRow} from '../../db/statements';
import {HttpError} from '../../httpError';
import {digestOf} from '../digest';

/** A key is kept on the event that its call wrote, so a refused call uses up none. */
export interface KeyUse {
  entityId: string;
  bodyDigest: string;
}

export function keyUseColumn(userId: SQLWrapper, key: SQLWrapper): SQL {
  return sql`${jsonRow(
    sql`select "entityId", "bodyDigest" from ${statusEvents}
      where "byUserId" = ${userId} and "idempotencyKey" = ${key}`,
  )} as "keyUse"`;
}

/** Of a parsed body, whose fields are in the schema's order. Null and missing are the same. */
export function bodyDigestOf(target: string, input: unknown): string {
  return digestOf(JSON.stringify([target, input], (_, value: unknown) => value ?? undefined));
}

export function requireSameBody(keyUse: KeyUse, bodyDigest: string): void {
  if (keyUse.bodyDigest !== bodyDigest) throw new HttpError('key_reused');
}

/** Starts again when a parallel call took the same key. */
export async function retryingClashes<Result>(
  attempt: () => Promise<Result>,
  triesLeft = 5,
): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (triesLeft === 0 || !isUniqueViolation(error)) throw error;
    return retryingClashes(attempt, triesLeft - 1);
  }
}
