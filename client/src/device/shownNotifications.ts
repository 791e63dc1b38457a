import AsyncStorage from '@react-native-async-storage/async-storage';

import {storageKeys} from './storageKeys';

const REMEMBERED_IDS = 200;

let lastTurn: Promise<unknown> = Promise.resolve();

// The open app and the background task can be handed the same push at the same moment.
function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** The system alerts again for an id once its notification is dismissed, so we remember ids. */
export function showOnce(id: string, show: () => Promise<unknown> | void): Promise<void> {
  return inTurn(async () => {
    const stored = await AsyncStorage.getItem(storageKeys.notificationsShown);
    const shownIds: string[] = JSON.parse(stored ?? '[]');
    if (shownIds.includes(id)) return;
    await show();
    const latestIds = [...shownIds, id].slice(-REMEMBERED_IDS);
    await AsyncStorage.setItem(storageKeys.notificationsShown, JSON.stringify(latestIds));
  });
}

export function forgetShown(): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(storageKeys.notificationsShown));
}
