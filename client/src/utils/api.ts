import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';

import {callServer, type Call} from './callServer';
import {selectOnline} from './connectionSlice';
import type {Failure} from './failures';
import {selectToken, sessionExpired} from './sessionSlice';
import type {AppDispatch, AppThunk, SharedState} from './thunks';

type Outcome<Data> = {data: Data; error?: undefined} | {error: Failure; data?: undefined};

/** Calls as whoever is signed in. A reply that outlives that sign-in is dropped. */
export function ask<Data>(call: Call, signal?: AbortSignal): AppThunk<Promise<Outcome<Data>>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    const outcome = (await callServer(call, token, signal)) as Outcome<Data>;
    if (token && selectToken(getState()) !== token) return {error: {code: 'superseded'}};
    if (outcome.error?.code === 'signed_out' && token) dispatch(sessionExpired());
    return outcome;
  };
}

/** As `ask`, but rejects with the failure. */
export function demand<Data>(call: Call): AppThunk<Promise<Data>> {
  return async dispatch => {
    const {data, error} = await dispatch(ask<Data>(call));
    if (error) throw error;
    return data;
  };
}

const baseQuery: BaseQueryFn<Call, unknown, Failure> = (call, {dispatch, getState, signal}) =>
  call.method && !selectOnline(getState() as SharedState)
    ? {error: {code: 'offline'}}
    : (dispatch as AppDispatch)(ask(call, signal));

export const api = createApi({
  baseQuery,
  tagTypes: ['Request', 'Queue', 'Managed'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
