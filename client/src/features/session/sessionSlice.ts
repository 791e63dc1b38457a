import type {SignedIn, User} from '@covid-health/domain';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionExpired} from '../../api/request';

/** Every slice that holds something of one account's empties itself on this. */
export const accountWiped = createAction('session/accountWiped');

export interface SessionState {
  token: string | null;
  /** Outlives an expired token, so that the same account finds its drafts again. */
  user: User | null;
  tokenStore: 'unread' | 'locked' | 'read';
}

const initialState: SessionState = {token: null, user: null, tokenStore: 'unread'};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRead: (state, {payload}: PayloadAction<string | null>) => {
      state.token = state.user ? payload : null;
      state.tokenStore = 'read';
    },
    tokenStoreLocked: state => {
      state.tokenStore = 'locked';
    },
    signedIn: (state, {payload}: PayloadAction<SignedIn>) => ({...state, ...payload}),
    userUpdated: (state, {payload}: PayloadAction<Partial<User>>) => {
      if (state.user) Object.assign(state.user, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionExpired, state => ({...state, token: null}))
      .addCase(accountWiped, state => ({...state, token: null, user: null})),
  selectors: {
    selectToken: state => state.token,
    selectTokenStore: state => state.tokenStore,
    selectUser: state => (state.token ? state.user : null),
    selectLastUser: state => state.user,
  },
});

export const {tokenRead, tokenStoreLocked, signedIn, userUpdated} = sessionSlice.actions;
export const {selectToken, selectTokenStore, selectUser, selectLastUser} = sessionSlice.selectors;
