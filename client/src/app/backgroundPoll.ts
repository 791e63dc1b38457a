import type {AppStore} from './store';
import {notificationPermission} from '../device/notifications/notifications';
import {showPush} from '../features/push/showPush';
import {prefetchTimelines} from '../features/requests/prefetchTimelines';
import {syncMyRequests} from '../features/requests/syncMyRequests';
import {selectToken} from '../features/session/sessionSlice';

export async function pollInBackground(store: AppStore): Promise<void> {
  await store.restore();
  if (!selectToken(store.getState())) return;
  // News that was fetched but could not be shown would count as told, and never be texted.
  if ((await notificationPermission()) !== 'granted') return;
  const poll = syncMyRequests(push => store.dispatch(showPush(push)), 0);
  // Only the next poll's cursor tells the server that news arrived, which spares a text message.
  let outcome = await store.dispatch(poll);
  while (outcome === 'news') outcome = await store.dispatch(poll);
  await store.dispatch(prefetchTimelines());
}
