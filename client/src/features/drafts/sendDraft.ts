import {selectDraftSend, sendArrived, tryRefused, tryStarted, type DraftName} from './draftsSlice';
import {toApiError, createApiError, isClientError} from '../../api/ApiError';
import {selectOnline} from '../../api/connectionSlice';
import type {Arrival} from '../../api/findArrival';
import {randomId} from '../../device/system/randomId';
import type {AppThunk} from '../../utils/redux';

/**
 * Sends what is on the screen under the draft's key, and rejects unless something has arrived under
 * it. What arrived is in the store, since the form may be gone by then.
 */
export function sendDraft(
  name: DraftName,
  values: object,
  deliver: (key: string) => Promise<Arrival | void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {flushStorage}) => {
    if (!selectOnline(getState())) throw createApiError('offline');
    const key = selectDraftSend(getState(), name)?.key ?? randomId();
    dispatch(tryStarted({key, name, values, triedAtMs: Date.now()}));
    await flushStorage();
    try {
      const {id, ref} = (await deliver(key)) ?? {};
      dispatch(sendArrived({key, arrival: {id, ref}, values}));
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isClientError(error)) throw thrown;
      dispatch(tryRefused({key, values}));
      if (error.code !== 'key_reused') throw thrown;
      dispatch(sendArrived({key, arrival: {id: error.id, ref: error.ref}}));
    }
  };
}
