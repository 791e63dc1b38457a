import type {Push} from '@covid-health/domain';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {sessionExpired} from '../../api/request';
import {accountWiped} from '../session/sessionSlice';

const initialState: {bannerPush: Push | null} = {bannerPush: null};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushReceived: (state, {payload}: PayloadAction<Push>) => {
      state.bannerPush = payload;
    },
    bannerDismissed: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(accountWiped, sessionExpired), () => initialState),
  selectors: {selectBannerPush: state => state.bannerPush},
});

export const {pushReceived, bannerDismissed} = pushSlice.actions;
export const {selectBannerPush} = pushSlice.selectors;
