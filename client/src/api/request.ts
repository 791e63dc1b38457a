import {createAction} from '@reduxjs/toolkit';

import type {ApiError} from './ApiError';
import {fetchFromServer, type RequestOptions} from './fetchFromServer';
import type {AppThunk} from '../utils/redux';

export const sessionExpired = createAction('session/sessionExpired');

type Result<Data> = {data: Data; error?: undefined} | {error: ApiError; data?: undefined};

/** Calls as whoever is signed in. A reply that outlives that sign-in is dropped. */
export function request<Data>(
  options: RequestOptions,
  signal?: AbortSignal,
): AppThunk<Promise<Result<Data>>> {
  return async (dispatch, _getState, {getToken}) => {
    const token = getToken();
    const result = (await fetchFromServer(options, token, signal)) as Result<Data>;
    if (token && getToken() !== token) return {error: {code: 'superseded'}};
    if (result.error?.code === 'signed_out' && token) dispatch(sessionExpired());
    return result;
  };
}

/** As `request`, but rejects with the error. */
export function requestOrThrow<Data>(options: RequestOptions): AppThunk<Promise<Data>> {
  return async dispatch => {
    const {data, error} = await dispatch(request<Data>(options));
    if (error) throw error;
    return data;
  };
}

type Changed<Item> = {items: Item[]; etag: string | null};

/** Resolves to null when the server's list still has that ETag, and rejects with any error. */
export function requestIfChanged<Item>(
  path: string,
  etag?: string | null,
): AppThunk<Promise<Changed<Item> | null>> {
  return requestOrThrow({
    path,
    headers: etag ? {'If-None-Match': etag} : {},
    read: async response =>
      response.status === 304
        ? null
        : {...(await response.json()), etag: response.headers.get('ETag')},
  });
}
