import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';

import type {ApiError} from './ApiError';
import {selectOnline} from './connectionSlice';
import type {RequestOptions} from './fetchFromServer';
import {request} from './request';
import type {AppDispatch, RootState} from '../utils/redux';

const baseQuery: BaseQueryFn<RequestOptions, unknown, ApiError> = (
  options,
  {dispatch, getState, signal},
) =>
  options.method && !selectOnline(getState() as RootState)
    ? {error: {code: 'offline'}}
    : (dispatch as AppDispatch)(request(options, signal));

export const api = createApi({
  baseQuery,
  tagTypes: ['Request', 'Queue', 'Resource'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
