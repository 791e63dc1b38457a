import type {AccountChange, User} from '@covid-health/domain';

import type {RequestOptions} from '../../api/fetchFromServer';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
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
