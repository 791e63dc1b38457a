import {accountWiped, selectToken} from './sessionSlice';
import {fetchFromServer} from '../../api/fetchFromServer';
import {urls} from '../../api/urls';
import {erasePickedPhotos} from '../../device/media/photoPicker';
import {eraseSavedFiles} from '../../device/media/saveFile';
import {clearNotifications} from '../../device/notifications/notifications';
import {eraseToken} from '../../device/storage/tokenStore';
import type {AppThunk} from '../../utils/redux';

/** Leaves nothing of the last account on the phone. One step failing does not stop the others. */
export function wipeAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushStorage}) => {
    dispatch(accountWiped());
    await Promise.allSettled([
      flushStorage().then(eraseToken),
      clearNotifications(),
      erasePickedPhotos(),
      eraseSavedFiles(),
    ]);
  };
}

/** Does not wait for the server, so it works offline too. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    void fetchFromServer({path: urls.signOut, method: 'POST'}, selectToken(getState()));
    return dispatch(wipeAccount());
  };
}
