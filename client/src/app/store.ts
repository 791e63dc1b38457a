import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';

import {listeners} from './listeners';
import {makeRootReducer} from './rootReducer';
import {api} from '../api/api';
import {reportCrash} from '../device/crashReports/crashReports';
import {eraseUnusedPhotos} from '../device/media/photoPicker';
import {readToken} from '../device/storage/tokenStore';
import {selectDrafts} from '../features/drafts/draftsSlice';
import {shareDrafts} from '../features/drafts/shareDrafts';
import {loadStoredFacilities} from '../features/facilities/syncFacilities';
import {
  selectTokenStore,
  tokenRead,
  tokenStoreLocked,
  selectToken,
} from '../features/session/sessionSlice';
import {selectLanguage} from '../features/settings/settingsSlice';
import {phoneLanguage, showLanguage} from '../utils/i18n';
import {createKeyedQueue} from '../utils/keyedQueue';
import type {AppDispatch, RootState, ThunkExtra} from '../utils/redux';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Loads what the phone has stored. Call it again if the secure store was locked. */
  restore: () => Promise<void>;
}

// Here and not in a screen, since the background task writes notifications with no screen mounted.
function followLanguage(store: Store<RootState>): Promise<void> {
  const ofPhone = phoneLanguage();
  const follow = (): Promise<void> => showLanguage(selectLanguage(store.getState()) ?? ofPhone);
  // After a failed download the present language serves until a later try.
  store.subscribe(() => void follow().catch(() => undefined));
  return follow();
}

export function makeStore(): AppStore {
  const extra: ThunkExtra = {
    flushStorage: async () => void (await persistor.flush()),
    enqueue: createKeyedQueue(),
    getToken: () => selectToken(store.getState()),
  };
  const store = configureStore({
    reducer: makeRootReducer(),
    middleware: defaults =>
      // Both checks would walk every cached facility on each keystroke.
      defaults({thunk: {extraArgument: extra}, serializableCheck: false, immutableCheck: false})
        .prepend(listeners.middleware)
        .concat(api.middleware, shareDrafts),
    devTools: false,
  });
  const persistor = persistStore(store);
  const rehydrated = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  const loaded = Promise.all([
    rehydrated
      .then(() => eraseUnusedPhotos(JSON.stringify(selectDrafts(store.getState()))))
      .catch(reportCrash),
    store.dispatch(loadStoredFacilities()).catch(reportCrash),
    rehydrated.then(() => followLanguage(store)),
  ]);

  const restore = async (): Promise<void> => {
    await loaded;
    if (selectTokenStore(store.getState()) === 'read') return;
    // A failed read is not a sign-out.
    store.dispatch(await readToken().then(tokenRead, () => tokenStoreLocked()));
  };
  return {...store, restore};
}
