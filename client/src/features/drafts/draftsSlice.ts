import type {TicketKind} from '@covid-health/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PickedPhoto} from '../../device/media/photoPicker';
import {accountWiped} from '../session/sessionSlice';

export type DraftName = 'test' | 'declaration' | TicketKind | `reply:${string}`;

/** A send whose outcome is unknown. It is repeated as it was until the server answers. */
export interface UnsettledSend {
  key: string;
  body: object;
  /** The form as it stood, to tell whether it has been edited since. */
  values: object;
}

interface DraftsState {
  values: Partial<Record<DraftName, object>>;
  unsettled: Partial<Record<DraftName, UnsettledSend>>;
  /** Photos that have yet to reach their ticket, by its id. */
  unsentPhotos: Record<string, PickedPhoto>;
}

const initialState: DraftsState = {values: {}, unsettled: {}, unsentPhotos: {}};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftEdited: (state, {payload}: PayloadAction<{name: DraftName; values: object}>) => {
      state.values[payload.name] = payload.values;
    },
    draftDiscarded: (state, {payload}: PayloadAction<DraftName>) => {
      delete state.values[payload];
    },
    sendStarted: (state, {payload}: PayloadAction<{name: DraftName; send: UnsettledSend}>) => {
      state.unsettled[payload.name] = payload.send;
    },
    sendSettled: (state, {payload}: PayloadAction<DraftName>) => {
      delete state.unsettled[payload];
    },
    photoQueued: (state, {payload}: PayloadAction<{ticketId: string; photo: PickedPhoto}>) => {
      state.unsentPhotos[payload.ticketId] = payload.photo;
    },
    photoSettled: (state, {payload}: PayloadAction<string>) => {
      delete state.unsentPhotos[payload];
    },
  },
  extraReducers: builder => builder.addCase(accountWiped, () => initialState),
  selectors: {
    selectDrafts: state => state,
    selectDraft: (state, name: DraftName) => state.values[name],
    selectUnsettledSend: (state, name: DraftName) => state.unsettled[name],
    selectUnsentPhoto: (state, ticketId: string) => state.unsentPhotos[ticketId],
  },
});

export const {draftEdited, draftDiscarded, sendStarted, sendSettled, photoQueued, photoSettled} =
  draftsSlice.actions;
export const {selectDrafts, selectDraft, selectUnsettledSend, selectUnsentPhoto} =
  draftsSlice.selectors;
