import type {Push} from '@covid-health/domain';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {sessionExpired} from '../../api/request';
import {accountWiped} from '../session/sessionSlice';

const initialState: {banners: Push[]} = {banners: []};

/** A request's new state outdates all but its replies. Other news outdates only its own kind. */
function outdates(later: Push, earlier: Push): boolean {
  if (later.entityId !== earlier.entityId) return false;
  const isNewState = later.kind === 'status' || later.kind === 'moved';
  return isNewState ? earlier.kind !== 'reply' : earlier.kind === later.kind;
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
