import type {CodeSent, SignedIn} from '@covid-health/domain';

import {getDeviceKey} from './deviceKey';
import {selectLastUser, signedIn} from './sessionSlice';
import {codeAwaited} from './signInSlice';
import {wipeAccount} from './signOut';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import {serverAddress} from '../../device/network/serverAddress';
import {saveToken} from '../../device/storage/tokenStore';
import {currentLanguage} from '../../utils/i18n';
import type {AppThunk} from '../../utils/redux';

function postWithDeviceKey<Data>(path: string, fields: object): AppThunk<Promise<Data>> {
  return async dispatch => {
    const body = {...fields, deviceKey: await dispatch(getDeviceKey())};
    // A browser sends its own. By it a trial refuses an app that has reached it through a proxy.
    const headers = {Origin: new URL(serverAddress).origin};
    return dispatch(requestOrThrow<Data>({path, method: 'POST', body, headers}));
  };
}

export function sendCode(mobile: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const {resendsLeft, unsure} = await dispatch(
      postWithDeviceKey<CodeSent>(urls.sendCode, {mobile, language: currentLanguage()}),
    );
    dispatch(codeAwaited({mobile, resendsLeft, unsure}));
  };
}

export function signIn(body: {mobile: string; code: string}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushStorage}) => {
    const session = await dispatch(postWithDeviceKey<SignedIn>(urls.verifyCode, body));
    if (selectLastUser(getState())?.id !== session.user.id) await dispatch(wipeAccount());
    dispatch(signedIn(session));
    // The user is stored first: another browser tab reloads as soon as it sees the token change.
    await flushStorage();
    await saveToken(session.token);
  };
}
