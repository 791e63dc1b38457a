import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import {storageKeys} from '../storage/storageKeys';

const REMEMBERED_IDS = 200;

// The open app and the background task can be handed the same push at the same moment.
const limit = pLimit(1);

/** The system alerts again for an id once its notification is dismissed, so we remember ids. */
export function showOnce(id: string, show: () => Promise<unknown> | void): Promise<void> {
  return limit(async () => {
    const stored = await AsyncStorage.getItem(storageKeys.notificationsShown);
    const shownIds: string[] = JSON.parse(stored ?? '[]');
    if (shownIds.includes(id)) return;
    await show();
    const latestIds = [...shownIds, id].slice(-REMEMBERED_IDS);
    await AsyncStorage.setItem(storageKeys.notificationsShown, JSON.stringify(latestIds));
  });
}

export function forgetShown(): Promise<void> {
  return limit(() => AsyncStorage.removeItem(storageKeys.notificationsShown));
}
