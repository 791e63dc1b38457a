import type {Registration} from '@covid-health/domain';
import {and, eq, sql} from 'drizzle-orm';

import type {Store} from './store';
import {smsAlerts} from '../db/schema/history';
import {registrations} from '../db/schema/requests';
import {placeholder, prepared} from '../db/statements';

/** How long phones have to receive a push before it is texted. */
export const alertAfterMs = 30_000;

export interface Alert extends Pick<Registration, 'ref' | 'status' | 'slotDate'> {
  registrationId: string;
  accountVersion: number;
  mobile: string;
}

// A locked alert is already being sent or renewed, and waiting for it could deadlock a bulk move.
const deleteReceived = prepared(
  'delete_received_alerts',
  sql`delete from ${smsAlerts} where "registrationId" = any(array(
      select "registrationId" from ${smsAlerts}
      where "userId" = ${placeholder('userId')} and "accountVersion" <= ${placeholder('version')}
      for update skip locked))`,
);

export async function noteReceived({db}: Store, userId: string, version: number): Promise<void> {
  await deleteReceived(db, {userId, version});
}

// The first wait outlasts the gateway's timeout. It doubles up to four minutes.
const claim = prepared<Alert>(
  'claim_alerts',
  sql`update ${smsAlerts} alert set tries = tries + 1,
      "dueAt" = ${placeholder('now')}::timestamptz + interval '15 seconds' * (2 ^ least(tries, 4))
    from ${registrations} test join users on users.id = test."userId"
    where test.id = alert."registrationId" and alert."registrationId" = any(array(
      select "registrationId" from ${smsAlerts} where "dueAt" <= ${placeholder('now')}
      order by "dueAt" limit ${placeholder('count')} for update skip locked))
    returning alert."registrationId", alert."accountVersion", users.mobile,
      test.ref, test.status, test."slotDate"`,
);

/**
 * Claiming only puts an alert off until its next try. So no other server sends it meanwhile, and
 * neither a refusal nor a crash loses it.
 */
export function claimDueAlerts({db, clock}: Store, count: number): Promise<Alert[]> {
  return claim(db, {now: clock.now().iso, count});
}

/** If the test has changed again since the claim, its alert stays, to tell of that. */
export async function noteSent(
  {db}: Store,
  {registrationId, accountVersion}: Alert,
): Promise<void> {
  await db
    .delete(smsAlerts)
    .where(
      and(
        eq(smsAlerts.registrationId, registrationId),
        eq(smsAlerts.accountVersion, accountVersion),
      ),
    );
}
