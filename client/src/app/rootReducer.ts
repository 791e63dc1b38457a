import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {createMigrate, persistReducer, type MigrationManifest, type Storage} from 'redux-persist';

import {api} from '../api/api';
import {connectionSlice} from '../api/connectionSlice';
import {storageInParts} from '../device/storage/storageInParts';
import {storageKeys} from '../device/storage/storageKeys';
import {draftsSlice} from '../features/drafts/draftsSlice';
import {draftMigrations} from '../features/drafts/migrations';
import {facilitiesSlice} from '../features/facilities/facilitiesSlice';
import {offlineListsSlice} from '../features/offlineLists/offlineListsSlice';
import {photoErrorsSlice} from '../features/photos/photoErrorsSlice';
import {pushSlice} from '../features/push/pushSlice';
import {myRequestsSlice} from '../features/requests/myRequestsSlice';
import {sessionSlice} from '../features/session/sessionSlice';
import {signInSlice} from '../features/session/signInSlice';
import {settingsSlice} from '../features/settings/settingsSlice';
import type {RootState} from '../utils/redux';

/** Raise it, and add a migration, when the shape of anything stored changes. */
const storedVersion = 2;

const migrations: Record<string, MigrationManifest> = {[storageKeys.drafts]: draftMigrations};

function stored<State>(
  key: string,
  reducer: Reducer<State>,
  unstored: (keyof State & string)[] = [],
  storage: Storage = AsyncStorage,
): Reducer<State> {
  const config = {
    key,
    keyPrefix: '',
    storage,
    version: storedVersion,
    migrate: createMigrate(migrations[key] ?? {}),
    blacklist: unstored,
    // By default a slow read is given up after five seconds, and what was stored is overwritten.
    timeout: 0,
  };
  return persistReducer(config, reducer) as Reducer<State>;
}

type StateOf<Slice extends {getInitialState: () => unknown}> = ReturnType<Slice['getInitialState']>;

declare module '../utils/redux' {
  interface RootState {
    settings: StateOf<typeof settingsSlice>;
    session: StateOf<typeof sessionSlice>;
    signIn: StateOf<typeof signInSlice>;
    myRequests: StateOf<typeof myRequestsSlice>;
    drafts: StateOf<typeof draftsSlice>;
    reference: StateOf<typeof offlineListsSlice>;
    facilities: StateOf<typeof facilitiesSlice>;
    connection: StateOf<typeof connectionSlice>;
    photoErrors: StateOf<typeof photoErrorsSlice>;
    push: StateOf<typeof pushSlice>;
  }
}

/** A persisted reducer belongs to one store. */
export function makeRootReducer(): Reducer<RootState & {api: ReturnType<typeof api.reducer>}> {
  return combineReducers({
    settings: stored(storageKeys.settings, settingsSlice.reducer),
    session: stored(storageKeys.session, sessionSlice.reducer, ['token', 'tokenStore']),
    signIn: stored(storageKeys.signIn, signInSlice.reducer),
    myRequests: stored(storageKeys.myRequests, myRequestsSlice.reducer),
    drafts: stored(storageKeys.drafts, draftsSlice.reducer),
    reference: stored(
      storageKeys.offlineLists,
      offlineListsSlice.reducer,
      ['failed'],
      storageInParts,
    ),
    facilities: facilitiesSlice.reducer,
    connection: connectionSlice.reducer,
    push: pushSlice.reducer,
    photoErrors: photoErrorsSlice.reducer,
    api: api.reducer,
  }) as Reducer;
}
