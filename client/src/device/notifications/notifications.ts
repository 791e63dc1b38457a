import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {takeLaunchNotification} from './launchNotification';
import {forgetTaps, onTap, recordTap} from './notificationTaps';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from './notificationTypes';
import {forgetShown, showOnce} from './shownNotifications';
import {storageKeys} from '../storage/storageKeys';

export type {NotificationTarget};

function handleTap(notification: Notification | undefined): void {
  if (notification?.id && notification.data) {
    const {entityType, entityId} = notification.data as NotificationTarget;
    recordTap(notification.id, {entityType, entityId});
  }
}

async function handleEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) handleTap(detail.notification);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

export async function notificationPermission(): Promise<NotificationPermission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android answers "denied" before it has ever asked.
  return (await AsyncStorage.getItem(storageKeys.notificationsAsked)) ? 'denied' : 'unasked';
}

export async function requestNotificationPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.requestPermission();
  await AsyncStorage.setItem(storageKeys.notificationsAsked, 'yes');
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function showNotification({
  id,
  title,
  body,
  channelName,
  target,
}: LocalNotification): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  await showOnce(id, async () => {
    const channelId = await notifee.createChannel({
      id: 'request-updates',
      name: channelName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: target,
      android: {channelId, smallIcon: 'notification_icon', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    });
  });
}

export async function clearNotifications(): Promise<void> {
  forgetTaps();
  await forgetShown();
  await notifee.cancelAllNotifications();
}

/** Delivers each tap once, including one that came before the handler was set. */
export function onNotificationOpened(handler: (target: NotificationTarget) => void): () => void {
  void takeLaunchNotification().then(handleTap);
  return onTap(handler);
}
