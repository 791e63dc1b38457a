import {
  listReceived,
  selectEtag,
  syncFailed,
  syncFinished,
  syncStarted,
  type ListName,
  type SyncedName,
} from './offlineListsSlice';
import {requestIfChanged} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import {syncFacilities} from '../facilities/syncFacilities';
import {selectClockSkewMs} from '../settings/settingsSlice';

function syncList(name: ListName): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const reply = await dispatch(
      requestIfChanged<never>(urls.resourceList(name), selectEtag(getState(), name)),
    );
    if (reply) dispatch(listReceived({name, ...reply}));
  };
}

/** Brings one cached list up to date. It never rejects: the screens show a failure. */
export function sync(name: SyncedName): AppThunk<Promise<void>> {
  return (dispatch, getState, {enqueue}) =>
    enqueue(name, async () => {
      dispatch(syncStarted(name));
      try {
        await dispatch(name === 'facilities' ? syncFacilities() : syncList(name));
        dispatch(syncFinished({name, at: Date.now() + selectClockSkewMs(getState())}));
      } catch {
        dispatch(syncFailed(name));
      }
    });
}
