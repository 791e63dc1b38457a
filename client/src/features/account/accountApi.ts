import type {AccountChange, User} from '@covid-health/domain';

import type {RequestOptions} from '../../api/fetchFromServer';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';
import {userUpdated} from '../session/sessionSlice';

function requestAccount(options: Omit<RequestOptions, 'path'>): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(userUpdated(await dispatch(requestOrThrow<User>({path: urls.account, ...options}))));
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return requestAccount({});
}

export function updateAccount(body: AccountChange): AppThunk<Promise<void>> {
  return requestAccount({method: 'PATCH', body});
}
