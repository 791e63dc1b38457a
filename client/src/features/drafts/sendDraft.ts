import {
  draftDiscarded,
  selectDraft,
  selectUnsettledSend,
  sendSettled,
  sendStarted,
  type DraftName,
  type UnsettledSend,
} from './draftsSlice';
import {toApiError, createApiError, isClientError, type ApiError} from '../../api/ApiError';
import {selectOnline} from '../../api/connectionSlice';
import {randomId} from '../../device/system/randomId';
import type {AppThunk} from '../../utils/redux';

export type Deliver<Result> = (send: UnsettledSend) => Promise<Result>;

export interface Delivered<Result> {
  result: Result;
  send: UnsettledSend;
  /** The draft was changed after this was first sent. Those changes are kept, and not sent. */
  edited: boolean;
}

// An expired token refuses this try, but says nothing of an earlier one.
function settles(error: ApiError): boolean {
  return isClientError(error) && error.code !== 'signed_out';
}

function attempt<Result>(
  name: DraftName,
  send: UnsettledSend,
  deliver: Deliver<Result>,
): AppThunk<Promise<Delivered<Result>>> {
  return async (dispatch, getState, {flushStorage}) => {
    if (!selectOnline(getState())) throw createApiError('offline');
    dispatch(sendStarted({name, send}));
    await flushStorage();
    try {
      const result = await deliver(send);
      const draft = selectDraft(getState(), name) ?? send.values;
      const edited = JSON.stringify(draft) !== JSON.stringify(send.values);
      dispatch(sendSettled(name));
      if (!edited) dispatch(draftDiscarded(name));
      return {result, send, edited};
    } catch (thrown) {
      if (settles(toApiError(thrown))) dispatch(sendSettled(name));
      throw thrown;
    }
  };
}

/** Repeats a send of unknown outcome. Null means that nothing of this draft is on the server. */
export function settleEarlierSend<Result>(
  name: DraftName,
  deliver: Deliver<Result>,
): AppThunk<Promise<Delivered<Result> | null>> {
  return async (dispatch, getState) => {
    const send = selectUnsettledSend(getState(), name);
    try {
      return send ? await dispatch(attempt(name, send, deliver)) : null;
    } catch (thrown) {
      if (settles(toApiError(thrown))) return null;
      throw thrown;
    }
  };
}

export function sendDraft<Result>(
  name: DraftName,
  content: Omit<UnsettledSend, 'key'>,
  deliver: Deliver<Result>,
): AppThunk<Promise<Delivered<Result>>> {
  return attempt(name, {...content, key: randomId()}, deliver);
}
