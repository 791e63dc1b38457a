import {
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
  /** Null until this sign-in has heard from the server. */
  cursor: string | null;
}

const initialState: MyRequestsState = {
  tests: [],
  declarations: [],
  tickets: [],
  timelines: {},
  unseenIds: [],
  cursor: null,
};

function listOf(state: MyRequestsState, kind: RequestKind): RequestRecord[] {
  return state[listNames[kind]];
}

const {getRequest, createRequest, transitionRequest, replyToRequest} = requestsApi.endpoints;

export const myRequestsSlice = createSlice({
  name: 'myRequests',
  initialState,
  reducers: {
    myRequestsReceived: (state, {payload}: PayloadAction<MyRequests>) => {
      const {tests, declarations, tickets, cursor, pushes} = payload;
      const unseenIds = [...new Set([...state.unseenIds, ...pushes.map(push => push.entityId)])];
      return {...state, tests, declarations, tickets, cursor, unseenIds};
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
        ),
        (state, {payload, meta}) => {
          const {timeline, ...record}: RequestDetail = payload;
          const list = listOf(state, meta.arg.originalArgs.kind);
          // Only the account's own requests are listed, so nothing from a staff queue is stored.
          const own = list.find(({id}) => id === record.id);
          if (!own || own.version > record.version) return;
          Object.assign(own, record);
          state.timelines[record.id] = {version: record.version, entries: timeline};
        },
      ),
  selectors: {
    selectMyList: listOf,
    selectMyTests: state => state.tests,
    selectMyRequest: (state, kind: RequestKind, id: string) =>
      listOf(state, kind).find(record => record.id === id),
    selectTimeline: (state, id: string) => state.timelines[id],
    selectUnseenIds: state => state.unseenIds,
    selectCursor: state => state.cursor,
  },
});

export const {myRequestsReceived, requestSeen} = myRequestsSlice.actions;
export const {
  selectMyList,
  selectMyTests,
  selectMyRequest,
  selectTimeline,
  selectUnseenIds,
  selectCursor,
} = myRequestsSlice.selectors;
