// A test's hands on the phone. Wrap calls that change a mounted screen in `act`.
import {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {nativeState} from './fakes/netInfo';
import {dropCallsUnderWay} from './fakes/network';
import {newAppHooks, phone} from './phone';

function setAppState(state: 'active' | 'background') {
  phone.appState = state;
  for (const listener of [...phone.appStateListeners]) listener(state);
}

function takeFromTray(id: string) {
  const notification = phone.notifications.find(shown => shown.id === id);
  if (!notification) throw new Error(`No notification "${id}" is showing.`);
  phone.notifications = phone.notifications.filter(shown => shown !== notification);
  return notification;
}

function openDatePicker() {
  if (!phone.datePicker) throw new Error('No date picker is open.');
  return phone.datePicker;
}

const dayOf = (date?: Date) => date?.toLocaleDateString('sv');

type Network = Pick<typeof phone, 'online' | 'networkType' | 'networkValidated'>;

function setNetwork(network: Partial<Network>) {
  Object.assign(phone, network);
  if (!phone.online) dropCallsUnderWay();
  for (const listener of [...phone.networkListeners]) listener(nativeState());
}

export const device = {
  setNetwork,
  setOnline: (online: boolean) => setNetwork({online}),
  /** As when a data plan runs out: the phone stays connected, and the system says nothing. */
  setDataFlows(flows: boolean) {
    phone.dataFlows = flows;
    if (!flows) dropCallsUnderWay();
  },
  setLanguages(...codes: string[]) {
    phone.languages = codes;
  },
  setTimeZone: (zone: string) => hostNode.setTimeZone(zone),
  setLocation(location: typeof phone.location) {
    phone.location = location;
  },
  /** Null: the person closes the picker. */
  setPhotoToPick(bytes: Uint8Array | null) {
    phone.photoToPick = bytes;
  },
  setSecureStoreLocked(locked: boolean) {
    phone.secureStoreLocked = locked;
  },

  secureStore: () => phone.secureStore,
  storage: () => phone.storage,
  files: () => phone.files,
  sharedFiles: () => phone.sharedFiles,
  openedLinks: () => phone.openedLinks,
  announcements: () => phone.announcements,

  toBackground: () => setAppState('background'),
  toForeground: () => setAppState('active'),
  /** Keeps what is stored. `require` the app again, and React and the renderer with it. */
  killApp() {
    dropCallsUnderWay();
    Object.assign(phone, newAppHooks());
    jest.resetModules();
  },
  /** Resolves to 'success' or 'failed'. */
  runBackgroundTask() {
    const [name] = phone.scheduledTasks;
    if (!name) throw new Error('No background task is scheduled.');
    return phone.tasks.get(name)();
  },

  notifications: {
    /** As if set in the phone's settings. */
    setAllowed(allowed: boolean) {
      phone.notificationsAllowed = allowed;
    },
    answerPromptWith(allowed: boolean) {
      phone.willAllowNotifications = allowed;
    },
    inTray: () => phone.notifications,
    /** Every time that the phone rang, including for notifications now gone. */
    alerts: () => phone.alerts,
    dismiss: (id: string) => void takeFromTray(id),
    /** With the app killed, the tap waits for its next start. */
    async tap(id: string) {
      const notification = takeFromTray(id);
      const event = {type: EventType.PRESS, detail: {notification}};
      if (phone.appState === 'active' && phone.backgroundNotificationListener) {
        for (const listener of phone.foregroundNotificationListeners) await listener(event);
        return;
      }
      // Notifee can report such a tap both ways.
      phone.launchNotification = notification;
      await phone.backgroundNotificationListener?.(event);
      setAppState('active');
    },
  },

  datePicker: {
    showing() {
      const {value, minimumDate, maximumDate} = openDatePicker();
      return {day: dayOf(value), min: dayOf(minimumDate), max: dayOf(maximumDate)};
    },
    choose(day: string) {
      const {value, onValueChange} = openDatePicker();
      const {day: marked, min = day, max = day} = this.showing();
      if (day < min || day > max) throw new Error(`The picker does not offer ${day}.`);
      if (Platform.OS === 'ios' && day === marked) return;
      if (Platform.OS === 'android') phone.datePicker = null;
      const [year, month, date] = day.split('-').map(Number);
      const chosen = new Date(value);
      chosen.setFullYear(year, month - 1, date);
      onValueChange({nativeEvent: {timestamp: chosen.getTime()}}, chosen);
    },
  },
};
