import {hourMs, isCentreClosedFor, type Centre, type Day} from '@covid-health/domain';

import {toCentre} from './requestViews';
import type {Context} from '../context';
import {toIso} from '../db/columns';
import {composeText, type Template} from '../gateways/texts/compose';
import {found} from '../httpError';
import {claimDueAlerts, deleteSentAlert, postponeAlert, type DueAlert} from '../models/alerts';
import {findCentre} from '../models/centres';

const textsAtOnce = 20;
const quickTries = 3;

/** By how the test and its centre stand now, which may not be how they stood at the change. */
function templateFor(alert: DueAlert, centre: Centre, today: Day): Template {
  if (alert.status === 'cancelled') return 'cancelled';
  const isClosed = isCentreClosedFor(alert, centre, today);
  if (!alert.slotDate) return isClosed ? 'waitingClosed' : 'waiting';
  if (isClosed) return 'centreClosed';
  return alert.kind === 'centre' ? 'centreChanged' : alert.kind;
}

/** Resolves to whether the alert is done with. */
async function sendAlert({store, settings, sendText}: Context, alert: DueAlert): Promise<boolean> {
  const {mobile, language, ref, slotDate, preferredDate} = alert;
  const centre = toCentre(found(await findCentre(store.db, alert.facilityId)));
  const template = templateFor(alert, centre, store.clock.now().today);
  const values = {ref, day: slotDate ?? preferredDate, centre: centre.name};
  const text = composeText(settings.smsName, template, language, values);
  // The reviewers' number is not theirs, so it is neither texted nor left for an officer to phone.
  const outcome = alert.reviewer ? 'accepted' : (await sendText?.({mobile, ...text}))?.outcome;
  if (outcome === 'accepted') await deleteSentAlert(store.db, alert);
  // Each of these may have been delivered, and the resident must not get one every few minutes.
  if (outcome === 'unsure' && alert.tries >= quickTries) {
    const waitMs = Math.min(4 * hourMs, (hourMs / 4) * 4 ** (alert.tries - quickTries));
    await postponeAlert(store.db, alert, toIso(store.clock.now().ms + waitMs));
  }
  return outcome === 'accepted';
}

export async function sendDueAlerts(context: Context, stopping?: AbortSignal): Promise<void> {
  const {store, sendText} = context;
  if (!store.smsAlerts || !sendText || stopping?.aborted) return;
  const alerts = await claimDueAlerts(store.db, store.clock.now(), textsAtOnce);
  const done = await Promise.all(alerts.map(alert => sendAlert(context, alert)));
  // A gateway that accepts nothing is left alone until the next round.
  if (done.includes(true)) await sendDueAlerts(context, stopping);
}
