import type {AppStore} from './store';
import {collectPushes} from '../features/push/collectPushes';
import {showPush} from '../features/push/showPush';
import {storeTimelines} from '../features/push/storeTimelines';
import {selectToken} from '../utils/sessionSlice';

export async function pollInBackground(store: AppStore): Promise<void> {
  await store.restore();
  if (!selectToken(store.getState())) return;
  const poll = collectPushes(push => store.dispatch(showPush(push)), 0);
  // The second poll tells the server that the first one arrived, which spares a text message.
  if ((await store.dispatch(poll)) === 'news') await store.dispatch(poll);
  await store.dispatch(storeTimelines());
}
