import type {Context} from '../context';
import {alertText} from '../gateways/texts';
import {claimDueAlerts, deleteSentAlert} from '../models/alerts';

const textsAtOnce = 20;

export async function sendDueAlerts(context: Context, stopping?: AbortSignal): Promise<void> {
  const {store, sendText} = context;
  if (!store.smsAlerts || !sendText || stopping?.aborted) return;
  const alerts = await claimDueAlerts(store.db, store.clock.now(), textsAtOnce);
  const accepted = await Promise.all(
    alerts.map(async alert => {
      const isAccepted = (await sendText(alert.mobile, alertText(alert))) === 'accepted';
      if (isAccepted) await deleteSentAlert(store.db, alert);
      return isAccepted;
    }),
  );
  // A gateway that accepts nothing is left alone until the next round.
  if (accepted.includes(true)) await sendDueAlerts(context, stopping);
}
