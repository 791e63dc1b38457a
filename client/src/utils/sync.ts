import type {Health} from '@covid-health/domain';

import {ask} from './api';
import {askIfChanged} from './askIfChanged';
import {
  listReceived,
  selectEtag,
  syncFailed,
  syncFinished,
  syncStarted,
  type ListName,
  type SyncedName,
} from './referenceSlice';
import {selectClockSkewMs, serverHeard} from './settingsSlice';
import {syncFacilities} from './syncFacilities';
import type {AppThunk} from './thunks';

export function syncClock(): AppThunk<Promise<void>> {
  return async dispatch => {
    const {data: health} = await dispatch(ask<Health>({path: '/health'}));
    if (health) dispatch(serverHeard({health, phoneMs: Date.now()}));
  };
}

function syncList(name: ListName): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const reply = await dispatch(askIfChanged<never>(`/${name}`, selectEtag(getState(), name)));
    if (reply) dispatch(listReceived({name, ...reply}));
  };
}

/** Brings one cached list up to date. It never rejects: the screens show a failure. */
export function sync(name: SyncedName): AppThunk<Promise<void>> {
  return (dispatch, getState, {inTurn}) =>
    inTurn(name, async () => {
      dispatch(syncStarted(name));
      try {
        await dispatch(name === 'facilities' ? syncFacilities() : syncList(name));
        dispatch(syncFinished({name, at: Date.now() + selectClockSkewMs(getState())}));
      } catch {
        dispatch(syncFailed(name));
      }
    });
}
