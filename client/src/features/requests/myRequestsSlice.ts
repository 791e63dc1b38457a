import {
  epochOf,
  listNames,
  type Declaration,
  type MyRequests,
  type Registration,
  type RequestDetail,
  type RequestKind,
  type RequestRecord,
  type Ticket,
  type TimelineEntry,
} from '@covid-health/domain';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {requestsApi} from './requestsApi';
import {accountWiped} from '../session/sessionSlice';

interface MyRequestsState {
  tests: Registration[];
  declarations: Declaration[];
  tickets: Ticket[];
  /** Kept on the phone so that a timeline opens with no network. */
  timelines: Record<string, {version: number; entries: TimelineEntry[]}>;
  unseenIds: string[];
  /** By test, the centre whose address changed after this device had shown it. */
  newAddresses: Record<string, string>;
  /** Where each kind's older requests start, if it has any. */
  older?: MyRequests['older'];
  /** Null until this sign-in has heard from the server. */
  cursor: string | null;
}

const initialState: MyRequestsState = {
  tests: [],
  declarations: [],
  tickets: [],
  timelines: {},
  unseenIds: [],
  newAddresses: {},
  cursor: null,
};

function listOf(state: MyRequestsState, kind: RequestKind): RequestRecord[] {
  return state[listNames[kind]];
}

function noteNewAddress(state: MyRequestsState, {id, facilityId, facility}: Registration): void {
  const before = state.tests.find(test => test.id === id);
  if (before?.facilityId === facilityId && before.facility.addressText !== facility.addressText)
    state.newAddresses[id] = facilityId;
}

const {getRequest, createRequest, transitionRequest, replyToRequest, correctTest, requestChange} =
  requestsApi.endpoints;

export const myRequestsSlice = createSlice({
  name: 'myRequests',
  initialState,
  reducers: {
    myRequestsReceived: (state, {payload}: PayloadAction<MyRequests>) => {
      const {tests, declarations, tickets, older, cursor, pushes} = payload;
      const listed = new Set([...tests, ...declarations, ...tickets].map(({id}) => id));
      const restored = epochOf(cursor) !== epochOf(state.cursor);
      for (const id of Object.keys(state.timelines)) {
        if (restored || !listed.has(id)) delete state.timelines[id];
      }
      for (const test of tests) noteNewAddress(state, test);
      for (const id of Object.keys(state.newAddresses)) {
        if (!listed.has(id)) delete state.newAddresses[id];
      }
      const unseenIds = new Set([
        ...state.unseenIds.filter(id => !restored || listed.has(id)),
        ...pushes.filter(({byOwner}) => !byOwner).map(({entityId}) => entityId),
      ]);
      Object.assign(state, {
        tests,
        declarations,
        tickets,
        older,
        cursor,
        unseenIds: [...unseenIds],
      });
    },
    requestSeen: (state, {payload}: PayloadAction<string>) => {
      state.unseenIds = state.unseenIds.filter(id => id !== payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountWiped, () => initialState)
      .addMatcher(createRequest.matchFulfilled, (state, {payload, meta}) => {
        const list = listOf(state, meta.arg.originalArgs.kind);
        if (!list.some(({id}) => id === payload.id)) list.unshift(payload);
      })
      .addMatcher(
        isAnyOf(
          getRequest.matchFulfilled,
          transitionRequest.matchFulfilled,
          replyToRequest.matchFulfilled,
          correctTest.matchFulfilled,
          requestChange.matchFulfilled,
        ),
        (state, {payload, meta}) => {
          const {timeline, ...record}: RequestDetail = payload;
          const asked = meta.arg.originalArgs;
          if ('epoch' in asked && asked.epoch !== epochOf(state.cursor)) return;
          const list = listOf(state, asked.kind);
          // Only the account's own requests are listed, so nothing from a staff queue is stored.
          const own = list.find(({id}) => id === record.id);
          if (!own || own.version > record.version) return;
          // A centre changes under the same version, and the poll has the latest word on that.
          if (own.version < record.version) {
            if (asked.kind === 'test') noteNewAddress(state, record as Registration);
            Object.assign(own, record);
          }
          state.timelines[record.id] = {version: record.version, entries: timeline};
        },
      ),
  selectors: {
    selectMyList: listOf,
    selectMyTests: state => state.tests,
    selectMyRequest: (state, kind: RequestKind, id: string) =>
      listOf(state, kind).find(record => record.id === id),
    selectTimeline: (state, id: string) => state.timelines[id],
    selectHasNewAddress: (state, {id, facilityId}: Registration) =>
      state.newAddresses[id] === facilityId,
    selectUnseenIds: state => state.unseenIds,
    selectCursor: state => state.cursor,
    selectEpoch: state => epochOf(state.cursor),
    selectOlderCursor: (state, kind: RequestKind) => state.older?.[kind],
  },
});

export const {myRequestsReceived, requestSeen} = myRequestsSlice.actions;
export const {
  selectMyList,
  selectMyTests,
  selectMyRequest,
  selectTimeline,
  selectHasNewAddress,
  selectUnseenIds,
  selectCursor,
  selectEpoch,
  selectOlderCursor,
} = myRequestsSlice.selectors;
