import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '../../api/ApiError';
import {accountWiped} from '../session/sessionSlice';

/** Why each ticket's photo last failed to go up. Not stored: a restart tries again. */
const initialState: Record<string, ApiError | null> = {};

export const photoErrorsSlice = createSlice({
  name: 'photoErrors',
  initialState,
  reducers: {
    photoErrorChanged: (
      state,
      {payload}: PayloadAction<{ticketId: string; error: ApiError | null}>,
    ) => {
      state[payload.ticketId] = payload.error;
    },
  },
  extraReducers: builder => builder.addCase(accountWiped, () => initialState),
  selectors: {selectPhotoError: (state, ticketId: string) => state[ticketId]},
});

export const {photoErrorChanged} = photoErrorsSlice.actions;
export const {selectPhotoError} = photoErrorsSlice.selectors;
