import type {
  ChangeRequestInput,
  Day,
  RequestDetail,
  RequestKind,
  RequestRecord,
  Status,
} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export interface RequestKey {
  kind: RequestKind;
  id: string;
}

export interface TransitionInput {
  status?: Status;
  slotDate?: Day | null;
  facilityId?: string | null;
  replan?: boolean;
  overbook?: boolean;
  changeRequest?: 'grant' | 'decline';
  note?: string | null;
}

type TestWrite<Body> = {kind: 'test'; id: string; key: string; body: Body};

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    // Naming the version and epoch that are wanted makes each new one a fresh fetch.
    getRequest: build.query<RequestDetail, RequestKey & {version?: number; epoch?: string}>({
      query: ({kind, id}) => ({path: urls.request(kind, id)}),
      providesTags: ['Request'],
    }),
    createRequest: build.mutation<RequestRecord, {kind: RequestKind; key: string; body: object}>({
      query: ({kind, key, body}) => ({
        path: urls.requests(kind),
        method: 'POST',
        key,
        body,
      }),
    }),
    // A refused transition refetches too, so that a stale screen shows the colleague's transition.
    transitionRequest: build.mutation<
      RequestDetail,
      RequestKey & TransitionInput & {key: string; ifVersion: number}
    >({
      query: ({kind, id, key, ...body}) => ({
        path: urls.request(kind, id),
        method: 'PATCH',
        key,
        body,
      }),
      invalidatesTags: ['Request', 'Queue'],
    }),
    correctTest: build.mutation<RequestDetail, TestWrite<object>>({
      query: ({kind, id, key, body}) => ({path: urls.request(kind, id), method: 'PUT', key, body}),
      invalidatesTags: ['Request', 'Queue'],
    }),
    requestChange: build.mutation<RequestDetail, TestWrite<ChangeRequestInput>>({
      query: ({id, key, body}) => ({path: urls.changeRequest(id), method: 'POST', key, body}),
      invalidatesTags: ['Request', 'Queue'],
    }),
    replyToRequest: build.mutation<RequestDetail, RequestKey & {key: string; text: string}>({
      query: ({kind, id, key, text}) => ({
        path: urls.replies(kind, id),
        method: 'POST',
        key,
        body: {text},
      }),
      invalidatesTags: ['Request', 'Queue'],
    }),
  }),
});

export const {
  useGetRequestQuery,
  useReplyToRequestMutation,
  useCorrectTestMutation,
  useRequestChangeMutation,
} = requestsApi;
