import {
  mayReply,
  takesAdditions,
  type Actor,
  type RequestDetail,
  type RequestKind,
} from '@covid-health/domain';
import {sql} from 'drizzle-orm';

import {changeRequests, type Account, type Change} from './changes';
import {makeClockMoveOf} from './clockMoves';
import {readRequest} from './details';
import {authorOf} from './moves';
import {bodyDigestOf, keyUseColumn, requireSameBody, retryingClashes, type KeyUse} from './retries';
import {countAction} from './tally';
import {placeholder, onlyRow, prepared} from '../../db/statements';
import {HttpError, found} from '../../httpError';
import {requireMovers} from '../scope';
import type {Store} from '../store';

export interface Reply {
  text: string;
  idempotencyKey?: string | null;
}

const readKeyUse = prepared<{keyUse: KeyUse | null}>(
  'read_key_use',
  sql`select ${keyUseColumn(placeholder('userId'), placeholder('idempotencyKey'))}`,
);

export async function replyToRequest<Kind extends RequestKind>(
  store: Store,
  caller: Actor,
  kind: Kind,
  id: string,
  {text, idempotencyKey = null}: Reply,
): Promise<RequestDetail<Kind>> {
  const bodyDigest = idempotencyKey && bodyDigestOf(id, text);
  await makeClockMoveOf(store, kind, id);
  await retryingClashes(() =>
    changeRequests<RequestKind>(
      store,
      kind,
      [id],
      async ([stored], {tx, accounts}): Promise<Change[]> => {
        const record = found(stored);
        const actorRoles = requireMovers(caller, record);
        if (!mayReply(kind, actorRoles)) throw new HttpError('forbidden');
        if (bodyDigest) {
          const {keyUse} = onlyRow(await readKeyUse(tx, {userId: caller.id, idempotencyKey}));
          if (keyUse) {
            requireSameBody(keyUse, bodyDigest);
            return [];
          }
        }
        if (!takesAdditions(kind, record.status)) throw new HttpError('wrong_state');

        const change: Change = {
          record,
          at: store.clock.now().iso,
          event: {
            kind: 'reply',
            note: text,
            idempotencyKey,
            bodyDigest,
            ...authorOf(caller, actorRoles),
          },
        };
        return actorRoles.includes('staff')
          ? [{...change, push: 'reply'}]
          : [{...change, tally: countAction(store, accounts.get(caller.id) as Account, 'replies')}];
      },
    ),
  );
  return readRequest(store, caller, kind, id);
}
