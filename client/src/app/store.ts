import {configureStore, type Store} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';

import {reactions} from './reactions';
import {makeRootReducer} from './rootReducer';
import {reportCrash} from '../device/crashReports';
import {eraseUnusedPhotos} from '../device/photoPicker';
import {readToken} from '../device/tokenStore';
import {api} from '../utils/api';
import {i18n, phoneLanguage} from '../utils/i18n';
import {selectTokenStore, tokenRead, tokenStoreLocked} from '../utils/sessionSlice';
import {selectLanguage} from '../utils/settingsSlice';
import {loadStoredFacilities} from '../utils/syncFacilities';
import type {AppDispatch, SharedState, ThunkTools} from '../utils/thunks';
import {takeTurns} from '../utils/turns';

export interface AppStore extends Store<SharedState> {
  dispatch: AppDispatch;
  /** Loads what the phone has stored. Call it again if the secure store was locked. */
  restore: () => Promise<void>;
}

// Here and not in a screen, since the background task writes notifications with no screen mounted.
function followLanguage(store: Store<SharedState>): void {
  const ofPhone = phoneLanguage();
  store.subscribe(() => {
    const language = selectLanguage(store.getState()) ?? ofPhone;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });
}

export function makeStore(): AppStore {
  const tools: ThunkTools = {
    saveNow: async () => void (await persistor.flush()),
    inTurn: takeTurns(),
  };
  const store = configureStore({
    reducer: makeRootReducer(),
    middleware: defaults =>
      // Both checks would walk every cached facility on each keystroke.
      defaults({thunk: {extraArgument: tools}, serializableCheck: false, immutableCheck: false})
        .prepend(reactions.middleware)
        .concat(api.middleware),
    devTools: false,
  });
  const persistor = persistStore(store);
  const rehydrated = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  const loaded = Promise.all([
    rehydrated
      .then(() => eraseUnusedPhotos(JSON.stringify(store.getState().drafts)))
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
