import {isClientError} from '../../api/ApiError';
import {fetchFromServer} from '../../api/fetchFromServer';
import {sessionExpired} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import {selectToken} from '../session/sessionSlice';
import {deletionChanged} from '../session/signInSlice';
import {wipeAccount} from '../session/signOut';

/**
 * Not through `request`, which drops a reply once the session has ended: deleting ends it, and the
 * held poll often hears of that first. A listener then wipes the phone, even if this reply is lost.
 */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushStorage}) => {
    const token = selectToken(getState());
    dispatch(deletionChanged('asked'));
    await flushStorage();
    const result = await fetchFromServer({path: urls.account, method: 'DELETE'}, token);
    const tokenNow = selectToken(getState());
    if (tokenNow && tokenNow !== token) return;

    if (!('error' in result)) {
      dispatch(deletionChanged('done'));
      return dispatch(wipeAccount());
    }
    const {error} = result;
    const isSignedOut = error.code === 'signed_out';
    dispatch(deletionChanged(isClientError(error) && !isSignedOut ? null : 'unsure'));
    if (isSignedOut) dispatch(sessionExpired());
    throw error;
  };
}
