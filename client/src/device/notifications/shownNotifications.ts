import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import {storageKeys} from '../storage/storageKeys';

const REMEMBERED_IDS = 200;

// The open app and the background task can be handed the same push at the same moment.
const limit = pLimit(1);

/** Since the last sign-out. */
export async function shownIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKeys.notificationsShown)) ?? '[]');
}

/** The system alerts again for an id once its notification is dismissed, so we remember ids. */
export function showOnce(id: string, show: () => Promise<unknown> | void): Promise<void> {
  return limit(async () => {
    const ids = await shownIds();
    if (ids.includes(id)) return;
    await show();
    const latestIds = [...ids, id].slice(-REMEMBERED_IDS);
    await AsyncStorage.setItem(storageKeys.notificationsShown, JSON.stringify(latestIds));
  });
}

export function forgetShown(): Promise<void> {
  return limit(() =>
    AsyncStorage.multiRemove([storageKeys.notificationsShown, storageKeys.notificationsOpened]),
  );
}
