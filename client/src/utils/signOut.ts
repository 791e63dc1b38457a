import {callServer} from './callServer';
import {accountWiped, selectToken} from './sessionSlice';
import type {AppThunk} from './thunks';
import {clearNotifications} from '../device/notifications';
import {erasePickedPhotos} from '../device/photoPicker';
import {eraseSavedFiles} from '../device/saveFile';
import {eraseToken} from '../device/tokenStore';

/** Leaves nothing of the last account on the phone. One step failing does not stop the others. */
export function wipeAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {saveNow}) => {
    dispatch(accountWiped());
    await Promise.allSettled([
      saveNow().then(eraseToken),
      clearNotifications(),
      erasePickedPhotos(),
      eraseSavedFiles(),
    ]);
  };
}

/** Does not wait for the server, so it works offline too. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    void callServer({path: '/auth/sign-out', method: 'POST'}, selectToken(getState()));
    return dispatch(wipeAccount());
  };
}
