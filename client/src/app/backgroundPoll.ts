import type {AppStore} from './store';
import {showPush} from '../features/push/showPush';
import {prefetchTimelines} from '../features/requests/prefetchTimelines';
import {syncMyRequests} from '../features/requests/syncMyRequests';
import {selectToken} from '../features/session/sessionSlice';

export async function pollInBackground(store: AppStore): Promise<void> {
  await store.restore();
  if (!selectToken(store.getState())) return;
  const poll = syncMyRequests(push => store.dispatch(showPush(push)), 0);
  // The second poll tells the server that the first one arrived, which spares a text message.
  if ((await store.dispatch(poll)) === 'news') await store.dispatch(poll);
  await store.dispatch(prefetchTimelines());
}
