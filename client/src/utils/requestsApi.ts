import {
  requestPaths,
  type Day,
  type RequestDetail,
  type RequestKind,
  type RequestRecord,
  type Status,
} from '@covid-health/domain';

import {api} from './api';

export interface RequestKey {
  kind: RequestKind;
  id: string;
}

export interface Change {
  status?: Status;
  slotDate?: Day;
  note?: string | null;
}

export function pathOf({kind, id}: RequestKey): string {
  return `${requestPaths[kind]}/${encodeURIComponent(id)}`;
}

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    // Naming the version that is wanted makes each new one a fresh fetch.
    request: build.query<RequestDetail, RequestKey & {version?: number}>({
      query: key => ({path: pathOf(key)}),
      providesTags: ['Request'],
    }),
    createRequest: build.mutation<RequestRecord, {kind: RequestKind; key: string; body: object}>({
      query: ({kind, key, body}) => ({
        path: requestPaths[kind],
        method: 'POST',
        headers: {'Idempotency-Key': key},
        body,
      }),
    }),
    // A refused change refetches too, so that a stale screen shows the colleague's move.
    changeRequest: build.mutation<RequestDetail, RequestKey & Change & {ifVersion: number}>({
      query: ({kind, id, ...body}) => ({path: pathOf({kind, id}), method: 'PATCH', body}),
      invalidatesTags: ['Request', 'Queue'],
    }),
    replyToRequest: build.mutation<RequestDetail, RequestKey & {key: string; text: string}>({
      query: ({key, text, ...request}) => ({
        path: `${pathOf(request)}/replies`,
        method: 'POST',
        headers: {'Idempotency-Key': key},
        body: {text},
      }),
      invalidatesTags: ['Request', 'Queue'],
    }),
  }),
});

export const {useRequestQuery, useReplyToRequestMutation} = requestsApi;
