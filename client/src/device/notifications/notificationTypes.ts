export type NotificationTarget = {entityType: 'test' | 'declaration' | 'ticket'; entityId: string};

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** What Android's settings call this app's notifications. */
  channelName: string;
  target: NotificationTarget;
};

export type TappedNotification = Pick<LocalNotification, 'id' | 'target'>;
