import type {CodeSent, SignedIn} from '@covid-health/domain';

import {saveToken} from '../../device/tokenStore';
import {demand} from '../../utils/api';
import {selectLastUser, signedIn} from '../../utils/sessionSlice';
import {wipeAccount} from '../../utils/signOut';
import type {AppThunk} from '../../utils/thunks';

export function sendCode(mobile: string): AppThunk<Promise<CodeSent>> {
  return dispatch =>
    dispatch(demand<CodeSent>({path: '/auth/code', method: 'POST', body: {mobile}}));
}

export function signIn(body: {mobile: string; code: string}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {saveNow}) => {
    const session = await dispatch(demand<SignedIn>({path: '/auth/verify', method: 'POST', body}));
    if (selectLastUser(getState())?.id !== session.user.id) await dispatch(wipeAccount());
    dispatch(signedIn(session));
    // The user is stored first: another browser tab reloads as soon as it sees the token change.
    await saveNow();
    await saveToken(session.token);
  };
}
