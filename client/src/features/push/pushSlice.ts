import type {Push} from '@covid-health/domain';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {sessionExpired} from '../../api/request';
import {accountWiped} from '../session/sessionSlice';

const initialState: {banners: Push[]} = {banners: []};

/** A request's new state outdates its earlier one, and a reply an earlier reply. */
function outdates(later: Push, earlier: Push): boolean {
  return (
    later.entityId === earlier.entityId && (later.kind === 'reply') === (earlier.kind === 'reply')
  );
}

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushReceived: (state, {payload}: PayloadAction<Push>) => {
      state.banners = state.banners.filter(earlier => !outdates(payload, earlier));
      if (!payload.byOwner) state.banners.push(payload);
    },
    bannerDismissed: (state, {payload}: PayloadAction<Push>) => {
      state.banners = state.banners.filter(({id}) => id !== payload.id);
    },
    bannerOpened: (state, {payload}: PayloadAction<Push>) => {
      state.banners = state.banners.filter(({entityId}) => entityId !== payload.entityId);
    },
    bannersCleared: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(accountWiped, sessionExpired), () => initialState),
  selectors: {selectBanners: state => state.banners},
});

export const {pushReceived, bannerDismissed, bannerOpened, bannersCleared} = pushSlice.actions;
export const {selectBanners} = pushSlice.selectors;
