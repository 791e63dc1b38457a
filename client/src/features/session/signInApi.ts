import type {CodeSent, SignedIn} from '@covid-health/domain';

import {selectLastUser, signedIn} from './sessionSlice';
import {wipeAccount} from './signOut';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import {saveToken} from '../../device/storage/tokenStore';
import type {AppThunk} from '../../utils/redux';

export function sendCode(mobile: string): AppThunk<Promise<CodeSent>> {
  return dispatch =>
    dispatch(requestOrThrow<CodeSent>({path: urls.sendCode, method: 'POST', body: {mobile}}));
}

export function signIn(body: {mobile: string; code: string}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushStorage}) => {
    const session = await dispatch(
      requestOrThrow<SignedIn>({path: urls.verifyCode, method: 'POST', body}),
    );
    if (selectLastUser(getState())?.id !== session.user.id) await dispatch(wipeAccount());
    dispatch(signedIn(session));
    // The user is stored first: another browser tab reloads as soon as it sees the token change.
    await flushStorage();
    await saveToken(session.token);
  };
}
