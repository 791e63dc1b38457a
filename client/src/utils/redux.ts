import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';

import type {KeyedQueue} from './keyedQueue';

/** The root reducer declares the members, since nothing below `app` may import it. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RootState {}

export interface ThunkExtra {
  /** Resolves once the store's state is written to the phone's storage. */
  flushStorage: () => Promise<void>;
  enqueue: KeyedQueue;
  /** For `api`, which may not import the session's slice. */
  getToken: () => string | null;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
