import {
  deviceIntroduced,
  deviceKeyCreated,
  selectDeviceKey,
  selectDeviceKnown,
} from './signInSlice';
import {request} from '../../api/request';
import {urls} from '../../api/urls';
import {randomId} from '../../device/system/randomId';
import type {AppThunk} from '../../utils/redux';

/** A new key is stored before it is used, so that the server never knows one that a crash lost. */
export function getDeviceKey(): AppThunk<Promise<string>> {
  return async (dispatch, getState, {flushStorage}) => {
    const kept = selectDeviceKey(getState());
    if (kept) return kept;
    const {payload: created} = dispatch(deviceKeyCreated(randomId()));
    await flushStorage();
    return created;
  };
}

/** Has the signed-in account remember this device, if its sign-in did not. */
export function introduceDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectDeviceKnown(getState())) return;
    const body = {deviceKey: await dispatch(getDeviceKey())};
    const {error} = await dispatch(request({path: urls.account, method: 'PATCH', body}));
    if (!error) dispatch(deviceIntroduced());
  };
}
