import type {Push, Status} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import {pushReceived} from './pushSlice';
import {announce} from '../../device/accessibility/announce';
import {reportCrash} from '../../device/crashReports/crashReports';
import {showNotification} from '../../device/notifications/notifications';
import {formatDay} from '../../utils/dates';
import {i18n} from '../../utils/i18n';
import type {AppThunk} from '../../utils/redux';

/** The reference, status and day, and never a person or a symptom: lock screens are public. */
export function describePush(push: Push, t: TFunction): string {
  const {kind, ref, from, to, slotDate, centreChange} = push;
  const day = slotDate && formatDay(slotDate, t);
  if (centreChange === 'another')
    return day ? t('push.movedBoth', {ref, day}) : t('push.movedCentre', {ref});
  if (centreChange) return t(`push.centre.${centreChange}`, {ref});
  if (kind === 'reply') return t('push.reply', {ref});
  if (kind === 'moved') return t('push.moved', {ref, day});
  if (from === 'sampled' && to === 'scheduled') return t('push.undone', {ref, day});
  if (to === 'scheduled') return t('push.scheduled', {ref, day});
  return t('request.nowIs', {ref, status: t(`status.${to as Status}`)});
}

export function showPush(push: Push): AppThunk<Promise<void>> {
  return async dispatch => {
    const {t} = i18n;
    const {id, entityType, entityId} = push;
    const body = describePush(push, t);
    dispatch(pushReceived(push));
    if (push.byOwner) return;
    announce(body);
    // The change still shows inside the app if the phone fails to notify.
    await showNotification({
      id,
      title: t('push.title'),
      body,
      channelName: t('push.channel'),
      target: {entityType, entityId},
    }).catch(reportCrash);
  };
}
