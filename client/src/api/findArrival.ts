import {request} from './request';
import {urls} from './urls';
import type {AppThunk} from '../utils/redux';

/** The record that a write made or changed. */
export interface Arrival {
  id?: string | null;
  ref?: string | null;
}

/** Null if nothing has arrived under the key so far. Rejects when the server cannot be asked. */
export function findArrival(key: string): AppThunk<Promise<Arrival | null>> {
  return async dispatch => {
    const {data, error} = await dispatch(request<Arrival>({path: urls.send(key)}));
    if (error && error.code !== 'not_found') throw error;
    return data ?? null;
  };
}
