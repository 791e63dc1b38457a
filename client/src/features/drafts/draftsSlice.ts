import type {TicketKind} from '@covid-health/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Arrival} from '../../api/findArrival';
import type {PickedPhoto} from '../../device/media/photoPicker';
import {isSame} from '../../utils/isSame';
import {accountWiped} from '../session/sessionSlice';

/** A form, with the record that it is about if there is one: `reply:<id>`, `faqs:new`. */
export type DraftName =
  'test' | 'declaration' | TicketKind | 'welcome' | 'profile' | `${string}:${string}`;

/** One `Idempotency-Key`, from its first Submit until its author has been told what became of it. */
export interface Send {
  key: string;
  name: DraftName;
  /** What was on the screen at each Submit that may have arrived. Compared, and never sent. */
  tries: object[];
  triedAtMs: number;
  arrival?: Arrival;
  /** Its draft is finished or discarded, and the form's next Submit takes a new key. */
  detached?: boolean;
}

export interface DraftsState {
  values: Partial<Record<DraftName, object>>;
  sends: Send[];
  /** Photos that have yet to reach their ticket, by its id. */
  unsentPhotos: Record<string, PickedPhoto>;
}

const initialState: DraftsState = {values: {}, sends: [], unsentPhotos: {}};

type Try = {key: string; values: object};

const sendByKey = (state: DraftsState, key?: string): Send | undefined =>
  state.sends.find(send => send.key === key);

const sendOfDraft = (state: DraftsState, name: DraftName): Send | undefined =>
  state.sends.find(send => send.name === name && !send.detached);

function forget(state: DraftsState, key: string): void {
  state.sends = state.sends.filter(send => send.key !== key);
}

function retireKey(state: DraftsState, name: DraftName): void {
  const send = sendOfDraft(state, name);
  if (send?.arrival) forget(state, send.key);
  else if (send) send.detached = true;
}

/** Where tries differ in their photo, none is known to belong to the text that arrived. */
function photoOf({tries}: Send): PickedPhoto | undefined {
  const [first, ...others] = tries.map(values => (values as {photo?: PickedPhoto}).photo);
  return others.every(other => isSame(other, first)) ? first : undefined;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftEdited: (state, {payload}: PayloadAction<{name: DraftName; values: object}>) => {
      state.values[payload.name] = payload.values;
    },
    draftDiscarded: (state, {payload: name}: PayloadAction<DraftName>) => {
      delete state.values[name];
      retireKey(state, name);
    },
    keyRetired: (state, {payload: name}: PayloadAction<DraftName>) => retireKey(state, name),
    tryStarted: (state, {payload}: PayloadAction<Try & Pick<Send, 'name' | 'triedAtMs'>>) => {
      const {key, name, values, triedAtMs} = payload;
      const send = sendByKey(state, key);
      state.values[name] = values;
      if (send) Object.assign(send, {tries: [...send.tries, values], triedAtMs});
      else state.sends.push({key, name, tries: [values], triedAtMs});
    },
    tryRefused: (state, {payload: {key, values}}: PayloadAction<Try>) => {
      const tries = sendByKey(state, key)?.tries ?? [];
      const index = tries.findIndex(tried => isSame(tried, values));
      if (index >= 0) tries.splice(index, 1);
    },
    /** `values` are given when it is known which try arrived. */
    sendArrived: (
      state,
      {payload}: PayloadAction<{key: string; arrival: Arrival; values?: object}>,
    ) => {
      const {key, arrival, values} = payload;
      const send = sendByKey(state, key);
      if (!send || (send.arrival && !values)) return;
      send.arrival = arrival;
      if (values) send.tries = [values];
      const photo = photoOf(send);
      if (photo && arrival.id) state.unsentPhotos[arrival.id] = photo;
      if (send.detached || !send.tries.every(tried => isSame(tried, state.values[send.name])))
        return;
      delete state.values[send.name];
      send.detached = true;
    },
    sendForgotten: (state, {payload: key}: PayloadAction<string>) => forget(state, key),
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
    selectSends: state => state.sends,
    selectSend: sendByKey,
    selectDraftSend: sendOfDraft,
    /** An arrival that no open form has told of. */
    selectUntoldSend: state => state.sends.find(send => send.detached && send.arrival),
    selectUnsentPhotos: state => state.unsentPhotos,
    selectUnsentPhoto: (state, ticketId: string) => state.unsentPhotos[ticketId],
  },
});

export const {
  draftEdited,
  draftDiscarded,
  keyRetired,
  tryStarted,
  tryRefused,
  sendArrived,
  sendForgotten,
  photoQueued,
  photoSettled,
} = draftsSlice.actions;
export const {
  selectDrafts,
  selectDraft,
  selectSends,
  selectSend,
  selectDraftSend,
  selectUntoldSend,
  selectUnsentPhotos,
  selectUnsentPhoto,
} = draftsSlice.selectors;
