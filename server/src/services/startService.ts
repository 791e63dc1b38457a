import {administratorMobile, appointAdministrator} from './administrator';
import {ConfigError} from '../configError';
import type {Context} from '../context';
import {reviseList} from './resources/resource';
import {deleteFormerReviewers, isReviewersNumberTaken} from './reviewers';
import type {Db} from '../db/database';
import {deleteStandInSessions} from '../models/sessions';
import {forgetAllDevices, unconfirmTrialOfficers} from '../models/users';
import {isLive, markLive} from '../models/wentLive';

/** Anyone could be anyone in the trial, and its officers' numbers may be made up. */
async function goLive(tx: Db, at: string): Promise<void> {
  await markLive(tx, at);
  await unconfirmTrialOfficers(tx);
  await forgetAllDevices(tx);
  await deleteStandInSessions(tx);
}

/** What the settings change in the database is committed only once `open` has succeeded. */
export async function startService<Opened>(
  {store, settings, log}: Context,
  open: () => Promise<Opened>,
): Promise<Opened> {
  const {opened, goesLive, administrator, replaced} = await reviseList(
    store,
    'staff',
    async (tx, within) => {
      const wasLive = await isLive(tx);
      if (wasLive && store.acceptsStandInCode) {
        throw new ConfigError(
          'SMS_GATEWAY_URL must be set, because this database is live and without it anyone could sign in as anyone.',
        );
      }
      const goesLive = !wasLive && !store.acceptsStandInCode;
      if (goesLive) await goLive(tx, store.clock.now().iso);
      await deleteFormerReviewers(within);
      const mobile = await administratorMobile(tx, settings.adminMobile);
      if (await isReviewersNumberTaken(within)) {
        log.warn('REVIEWER_SIGN_IN does not work, because its number already has an account');
      }
      return {goesLive, ...(await appointAdministrator(store, tx, mobile)), opened: await open()};
    },
  );
  if (goesLive) log.info('The database is now live, and will not start without SMS_GATEWAY_URL');
  if (replaced) {
    const accounts = {userId: administrator.id, earlierUserId: replaced.id};
    log.warn(accounts, 'ADMIN_MOBILE has replaced the administrator');
    store.afterChange([administrator.id, replaced.id]);
  }
  return opened;
}
