import type {AccountChange, User} from '@covid-health/domain';

import {demand} from './api';
import type {Call} from './callServer';
import {userUpdated} from './sessionSlice';
import type {AppThunk} from './thunks';

function callAccount(call: Omit<Call, 'path'>): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(userUpdated(await dispatch(demand<User>({path: '/me', ...call}))));
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return callAccount({});
}

export function changeAccount(body: AccountChange): AppThunk<Promise<void>> {
  return callAccount({method: 'PATCH', body});
}
