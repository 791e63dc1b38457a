import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';

import {storageInParts} from '../device/storageInParts';
import {storageKeys} from '../device/storageKeys';
import {pushSlice} from '../features/push/pushSlice';
import {api} from '../utils/api';
import {connectionSlice} from '../utils/connectionSlice';
import {draftsSlice} from '../utils/draftsSlice';
import {facilitiesSlice} from '../utils/facilitiesSlice';
import {myRequestsSlice} from '../utils/myRequestsSlice';
import {referenceSlice} from '../utils/referenceSlice';
import {sessionSlice} from '../utils/sessionSlice';
import {settingsSlice} from '../utils/settingsSlice';
import type {SharedState} from '../utils/thunks';

/** Raise it, and add a migration, when the shape of anything stored changes. */
const storedVersion = 1;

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
    blacklist: unstored,
    // By default a slow read is given up after five seconds, and what was stored is overwritten.
    timeout: 0,
  };
  return persistReducer(config, reducer) as Reducer<State>;
}

type RootState = SharedState & {api: ReturnType<typeof api.reducer>};

/** A persisted reducer belongs to one store. */
export function makeRootReducer(): Reducer<RootState> {
  return combineReducers({
    settings: stored(storageKeys.settings, settingsSlice.reducer),
    session: stored(storageKeys.session, sessionSlice.reducer, ['token', 'tokenStore']),
    myRequests: stored(storageKeys.myRequests, myRequestsSlice.reducer),
    drafts: stored(storageKeys.drafts, draftsSlice.reducer),
    reference: stored(storageKeys.reference, referenceSlice.reducer, ['failed'], storageInParts),
    facilities: facilitiesSlice.reducer,
    connection: connectionSlice.reducer,
    push: pushSlice.reducer,
    api: api.reducer,
  }) as Reducer;
}
