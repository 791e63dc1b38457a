import type {AccountChange, User} from '@covid-health/domain';

import type {RequestOptions} from '../../api/fetchFromServer';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import {currentLanguage} from '../../utils/i18n';
import type {AppThunk} from '../../utils/redux';
import {selectUser, userUpdated} from '../session/sessionSlice';

/** Takes only what the reply changes, so that a late one undoes nothing saved since it was asked. */
function requestAccount(options: Omit<RequestOptions, 'path'>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const before = selectUser(getState());
    const user = await dispatch(requestOrThrow<User>({path: urls.account, ...options}));
    const changed = Object.entries(user).filter(
      ([field, value]) => before?.[field as keyof User] !== value,
    );
    dispatch(userUpdated(Object.fromEntries(changed)));
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return requestAccount({});
}

export function updateAccount(body: AccountChange): AppThunk<Promise<void>> {
  return requestAccount({method: 'PATCH', body});
}

/** So that text messages come in the language that the app is in. */
export function sendLanguage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An account stored by 0.1.0 has none until it is refreshed.
    const {language: ofAccount} = selectUser(getState()) ?? {};
    const language = currentLanguage();
    if (ofAccount && ofAccount !== language) await dispatch(updateAccount({language}));
  };
}
