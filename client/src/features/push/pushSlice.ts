import type {Push} from '@covid-health/domain';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {accountWiped, sessionExpired} from '../../utils/sessionSlice';

const initialState: {announced: Push | null} = {announced: null};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushAnnounced: (state, {payload}: PayloadAction<Push>) => {
      state.announced = payload;
    },
    announcementClosed: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(accountWiped, sessionExpired), () => initialState),
  selectors: {selectAnnounced: state => state.announced},
});

export const {pushAnnounced, announcementClosed} = pushSlice.actions;
export const {selectAnnounced} = pushSlice.selectors;
