import type {CodeSent} from '@covid-health/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {signedIn} from './sessionSlice';

export interface Challenge extends Pick<CodeSent, 'resendsLeft' | 'unsure'> {
  mobile: string;
  /** By the phone's clock. */
  sentAtMs: number;
}

interface SignInState {
  /** Outlives sign-outs: by it the server tells a number's own device from a stranger. */
  deviceKey: string | null;
  /** False only on a device that signed in before the app had keys, until it has sent one. */
  deviceKnown: boolean;
  /** Stored, because a small phone closes the app while its owner reads the text. */
  challenge: Challenge | null;
}

const initialState: SignInState = {deviceKey: null, deviceKnown: false, challenge: null};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    deviceKeyCreated: (state, {payload}: PayloadAction<string>) => ({...state, deviceKey: payload}),
    deviceIntroduced: state => ({...state, deviceKnown: true}),
    codeAwaited: {
      prepare: (sent: Omit<Challenge, 'sentAtMs'>) => ({payload: {...sent, sentAtMs: Date.now()}}),
      reducer: (state, {payload}: PayloadAction<Challenge>) => ({...state, challenge: payload}),
    },
    codeAbandoned: state => ({...state, challenge: null}),
  },
  extraReducers: builder =>
    builder.addCase(signedIn, state => ({...state, deviceKnown: true, challenge: null})),
  selectors: {
    selectDeviceKey: state => state.deviceKey,
    selectDeviceKnown: state => state.deviceKnown,
    selectChallenge: state => state.challenge,
  },
});

export const {deviceKeyCreated, deviceIntroduced, codeAwaited, codeAbandoned} = signInSlice.actions;
export const {selectDeviceKey, selectDeviceKnown, selectChallenge} = signInSlice.selectors;
