import {createListenerMiddleware} from '@reduxjs/toolkit';

import {refreshAccount} from '../utils/accountApi';
import {api} from '../utils/api';
import {networkChanged} from '../utils/connectionSlice';
import {requestsApi} from '../utils/requestsApi';
import {selectUser} from '../utils/sessionSlice';
import {sync, syncClock} from '../utils/sync';
import type {AppDispatch, SharedState} from '../utils/thunks';

/** What one part of the store sets off in another. */
export const reactions = createListenerMiddleware<SharedState, AppDispatch>();

function accessOf(state: SharedState): string {
  const {id, role, officerDistrictId} = selectUser(state) ?? {};
  return [id, role, officerDistrictId].join();
}

// Staff queues live only in the query cache, which must not outlast the right to see them.
reactions.startListening({
  predicate: (_action, state, before) => accessOf(state) !== accessOf(before),
  effect: (_action, {dispatch}) => void dispatch(api.util.resetApiState()),
});

reactions.startListening({
  actionCreator: networkChanged,
  effect: ({payload: online}, {dispatch, getOriginalState}) => {
    if (online && !getOriginalState().connection.online) dispatch(api.internalActions.onOnline());
  },
});

// The form had passed the same checks, so its day or its list of centres is out of date.
reactions.startListening({
  matcher: requestsApi.endpoints.createRequest.matchRejected,
  effect: async ({payload}, {dispatch}) => {
    if (payload?.code !== 'invalid') return;
    await Promise.all([
      dispatch(syncClock()),
      dispatch(sync('districts')),
      dispatch(sync('facilities')),
    ]);
  },
});

// The administrator may have moved or removed this officer.
reactions.startListening({
  predicate: ({payload}) => (payload as {code?: string} | undefined)?.code === 'forbidden',
  effect: (_action, {dispatch}) => dispatch(refreshAccount()).catch(() => undefined),
});
