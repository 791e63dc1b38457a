import {forgetTaps, recordTap} from './notificationTaps';
import type {
  LocalNotification,
  NotificationPermission,
  TappedNotification,
} from './notificationTypes';
import {forgetShown, showOnce} from './shownNotifications';

export type {NotificationTarget} from './notificationTypes';
export {onTap as onNotificationOpened} from './notificationTaps';

// Chrome on Android lets only a service worker notify. A page without HTTPS has none.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

workers?.addEventListener('message', ({data}: MessageEvent<TappedNotification>) =>
  recordTap(data.id, data.target),
);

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
  const registration = await workers?.getRegistration();
  // Until the first install ends, the banner inside the app tells of the change.
  if (!registration?.active) return;
  const data: TappedNotification = {id, target};
  await showOnce(id, () =>
    registration.showNotification(title, {body, tag: id, icon: '/app/icon-192.png', data}),
  );
}

export async function clearNotifications(): Promise<void> {
  forgetTaps();
  await forgetShown();
  const registration = await workers?.getRegistration();
  for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
}
