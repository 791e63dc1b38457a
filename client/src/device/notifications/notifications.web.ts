import {forgetTaps, recordTap} from './notificationTaps';
import type {LocalNotification, NotificationPermission} from './notificationTypes';
import {forgetShown, showOnce} from './shownNotifications';

export type {NotificationTarget} from './notificationTypes';
export {onTap as onNotificationOpened} from './notificationTaps';

const displayed: Notification[] = [];

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function requestNotificationPermission(): Promise<boolean> {
  return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  await showOnce(id, () => {
    try {
      const notification = new Notification(title, {body, tag: id});
      notification.onclick = () => {
        window.focus();
        notification.close();
        recordTap(id, target);
      };
      displayed.push(notification);
    } catch {
      // Chrome on Android grants the permission, yet lets only service workers notify.
    }
  });
}

export async function clearNotifications(): Promise<void> {
  forgetTaps();
  await forgetShown();
  for (const notification of displayed.splice(0)) notification.close();
}
