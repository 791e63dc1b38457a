import {AuthorizationStatus} from '@notifee/react-native/dist/types/Notification';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';

import {phone} from '../phone';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';

function settings() {
  if (phone.notificationsAllowed) return {authorizationStatus: AuthorizationStatus.AUTHORIZED};
  const unasked = phone.notificationsAllowed === null && Platform.OS === 'ios';
  return {
    authorizationStatus: unasked ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED,
  };
}

export default {
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    phone.notificationsAllowed ??= phone.willAllowNotifications;
    return settings();
  },
  createChannel: async channel => validateChannel(channel).id,
  async displayNotification(notification) {
    validateNotification(notification);
    const others = phone.notifications.filter(({id}) => id !== notification.id);
    phone.notifications = [...others, notification];
    phone.alerts.push(notification);
  },
  async cancelAllNotifications() {
    phone.notifications = [];
  },
  async getInitialNotification() {
    const notification = phone.launchNotification;
    // Android reads it again from the launch intent, which even outlives the app's process.
    if (Platform.OS === 'ios') phone.launchNotification = null;
    return notification && {notification};
  },
  onForegroundEvent(listener) {
    phone.foregroundNotificationListeners.add(listener);
    return () => phone.foregroundNotificationListeners.delete(listener);
  },
  onBackgroundEvent(listener) {
    phone.backgroundNotificationListener = listener;
  },
};
