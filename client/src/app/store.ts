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
import {i18n, phoneLanguage} from '../utils/i18n';
import {createKeyedQueue} from '../utils/keyedQueue';
import type {AppDispatch, RootState, ThunkExtra} from '../utils/redux';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Loads what the phone has stored. Call it again if the secure store was locked. */
  restore: () => Promise<void>;
}

// Here and not in a screen, since the background task writes notifications with no screen mounted.
function followLanguage(store: Store<RootState>): void {
  const ofPhone = phoneLanguage();
  store.subscribe(() => {
    const language = selectLanguage(store.getState()) ?? ofPhone;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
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
  ]);
  followLanguage(store);

  const restore = async (): Promise<void> => {
    await loaded;
    if (selectTokenStore(store.getState()) === 'read') return;
    // A failed read is not a sign-out.
    store.dispatch(await readToken().then(tokenRead, () => tokenStoreLocked()));
  };
  return {...store, restore};
}
