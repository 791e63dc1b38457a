import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import {positionInTime, type Position} from './positionInTime';

/** Asks for permission. Null when refused, or when no position comes within ten seconds of a grant. */
export async function currentPosition(): Promise<Position | null> {
  const {granted} = await requestForegroundPermissionsAsync().catch(() => ({granted: false}));
  return granted ? positionInTime(getCurrentPositionAsync({accuracy: Accuracy.Balanced})) : null;
}

/** Never asks for permission. */
export async function positionIfAllowed(): Promise<Position | null> {
  const {granted} = await getForegroundPermissionsAsync().catch(() => ({granted: false}));
  return granted ? positionInTime(getCurrentPositionAsync({accuracy: Accuracy.Balanced})) : null;
}
