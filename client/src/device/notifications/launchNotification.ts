import notifee, {type Notification} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {shownIds} from './shownNotifications';
import {storageKeys} from '../storage/storageKeys';

/**
 * The notification whose tap started the app: once, and only to the account that it was shown to.
 * On Android, Notifee reads it from the launch intent at every call, even after a restart.
 */
export async function takeLaunchNotification(): Promise<Notification | undefined> {
  const {notification} = (await notifee.getInitialNotification()) ?? {};
  if (!notification?.id) return undefined;
  const shown = await shownIds();
  const stored = await AsyncStorage.getItem(storageKeys.notificationsOpened);
  const opened: string[] = JSON.parse(stored ?? '[]');
  if (!shown.includes(notification.id) || opened.includes(notification.id)) return undefined;
  const openedNow = [...opened.filter(id => shown.includes(id)), notification.id];
  await AsyncStorage.setItem(storageKeys.notificationsOpened, JSON.stringify(openedNow));
  return notification;
}
