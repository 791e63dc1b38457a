import {createListenerMiddleware, isAnyOf} from '@reduxjs/toolkit';

import {api} from '../api/api';
import {networkChanged, selectOnline} from '../api/connectionSlice';
import {sessionExpired} from '../api/request';
import {refreshAccount} from '../features/account/accountApi';
import {syncClock} from '../features/clock/syncClock';
import {sendArrived} from '../features/drafts/draftsSlice';
import {sync} from '../features/offlineLists/sync';
import {myRequestsReceived} from '../features/requests/myRequestsSlice';
import {requestsApi} from '../features/requests/requestsApi';
import {selectUser} from '../features/session/sessionSlice';
import {selectDeletion} from '../features/session/signInSlice';
import {wipeAccount} from '../features/session/signOut';
import type {AppDispatch, RootState} from '../utils/redux';

const {createRequest, correctTest} = requestsApi.endpoints;

/** What one part of the store sets off in another. */
export const listeners = createListenerMiddleware<RootState, AppDispatch>();

function accessOf(state: RootState): string {
  const {id, role, officerDistrictId} = selectUser(state) ?? {};
  return [id, role, officerDistrictId].join();
}

// Staff queues live only in the query cache, which must not outlast the right to see them.
listeners.startListening({
  predicate: (_action, state, before) => accessOf(state) !== accessOf(before),
  effect: (_action, {dispatch}) => void dispatch(api.util.resetApiState()),
});

listeners.startListening({
  actionCreator: networkChanged,
  effect: ({payload: online}, {dispatch, getOriginalState}) => {
    if (online && !selectOnline(getOriginalState())) dispatch(api.internalActions.onOnline());
  },
});

// No reply brought the record, so what is on the screen may lack it.
listeners.startListening({
  actionCreator: sendArrived,
  effect: ({payload}, {dispatch}) => {
    if (!payload.values) dispatch(api.util.invalidateTags(['Request', 'Queue', 'Resource']));
  },
});

// The form had passed the same checks, so its day or its list of centres is out of date.
listeners.startListening({
  matcher: isAnyOf(createRequest.matchRejected, correctTest.matchRejected),
  effect: async (action, {dispatch}) => {
    if ((action as {payload?: {code: string}}).payload?.code !== 'invalid') return;
    await Promise.all([
      dispatch(syncClock()),
      dispatch(sync('districts')),
      dispatch(sync('facilities')),
    ]);
  },
});

// The administrator may have moved or removed this officer, which also wakes their held poll.
listeners.startListening({
  predicate: (action, state) =>
    (action.payload as {code?: string} | undefined)?.code === 'forbidden' ||
    (myRequestsReceived.match(action) && selectUser(state)?.role === 'officer'),
  effect: (_action, {dispatch}) => dispatch(refreshAccount()).catch(() => undefined),
});

// The session may have ended because a deletion went through, so nothing is kept for a next sign-in.
listeners.startListening({
  predicate: (action, state) => sessionExpired.match(action) && selectDeletion(state) !== null,
  effect: (_action, {dispatch}) => dispatch(wipeAccount()),
});
