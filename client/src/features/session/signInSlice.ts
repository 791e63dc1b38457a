import type {CodeSent} from '@covid-health/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {signedIn, userUpdated} from './sessionSlice';

export interface Challenge extends Pick<CodeSent, 'resendsLeft' | 'unsure'> {
  mobile: string;
  /** By the phone's clock. */
  sentAtMs: number;
}

/** `unsure` is a call that failed, and may have gone through all the same. */
type Deletion = 'asked' | 'unsure' | 'done' | null;

interface SignInState {
  /** Outlives sign-outs: by it the server tells a number's own device from a stranger. */
  deviceKey: string | null;
  /** False only on a device that signed in before the app had keys, until it has sent one. */
  deviceKnown: boolean;
  /** Stored, because a small phone closes the app while its owner reads the text. */
  challenge: Challenge | null;
  /** Of the last account on this device. It names nobody. */
  deletion: Deletion;
}

const initialState: SignInState = {
  deviceKey: null,
  deviceKnown: false,
  challenge: null,
  deletion: null,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    deviceKeyCreated: (state, {payload}: PayloadAction<string>) => ({...state, deviceKey: payload}),
    deviceIntroduced: state => ({...state, deviceKnown: true}),
    codeAwaited: {
      prepare: (sent: Omit<Challenge, 'sentAtMs'>) => ({payload: {...sent, sentAtMs: Date.now()}}),
      reducer: (state, {payload}: PayloadAction<Challenge>) => ({
        ...state,
        challenge: payload,
        deletion: null,
      }),
    },
    deletionChanged: (state, {payload}: PayloadAction<Deletion>) => ({...state, deletion: payload}),
    codeAbandoned: state => ({...state, challenge: null}),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, state => ({...state, deviceKnown: true, challenge: null, deletion: null}))
      // The server has just answered with the account, so it was not deleted.
      .addCase(userUpdated, state => {
        state.deletion = null;
      }),
  selectors: {
    selectDeviceKey: state => state.deviceKey,
    selectDeviceKnown: state => state.deviceKnown,
    selectDeletion: state => state.deletion,
    selectChallenge: state => state.challenge,
  },
});

export const {deviceKeyCreated, deviceIntroduced, codeAwaited, codeAbandoned, deletionChanged} =
  signInSlice.actions;
export const {selectDeviceKey, selectDeviceKnown, selectChallenge, selectDeletion} =
  signInSlice.selectors;
