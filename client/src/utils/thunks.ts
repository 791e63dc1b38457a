import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {useDispatch} from 'react-redux';

import type {connectionSlice} from './connectionSlice';
import type {draftsSlice} from './draftsSlice';
import type {facilitiesSlice} from './facilitiesSlice';
import type {myRequestsSlice} from './myRequestsSlice';
import type {referenceSlice} from './referenceSlice';
import type {sessionSlice} from './sessionSlice';
import type {settingsSlice} from './settingsSlice';
import type {InTurn} from './turns';

type SharedSlice =
  | typeof connectionSlice
  | typeof draftsSlice
  | typeof facilitiesSlice
  | typeof myRequestsSlice
  | typeof referenceSlice
  | typeof sessionSlice
  | typeof settingsSlice;

/** The part of the store that every feature may read. */
export type SharedState = {
  [Slice in SharedSlice as Slice['reducerPath']]: ReturnType<Slice['getInitialState']>;
};

export interface ThunkTools {
  /** Resolves once the store's state is written to the phone's storage. */
  saveNow: () => Promise<void>;
  inTurn: InTurn;
}

export type AppThunk<Result = void> = ThunkAction<Result, SharedState, ThunkTools, UnknownAction>;
export type AppDispatch = ThunkDispatch<SharedState, ThunkTools, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
