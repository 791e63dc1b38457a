import {
  blankable,
  forEachKind,
  maxWaitSeconds,
  myRequestsSchema,
  oneOf,
  pageCursorField,
  recordSchemas,
  requestKinds,
  typedText,
  wholeNumber,
} from '@covid-health/domain';
import * as z from 'zod';

import type {Context} from '../context';
import {noContent, pageOf, type Api} from '../http/api';
import {authenticate} from '../http/auth';
import {holdPoll} from '../http/holdPoll';
import {writerFor} from '../http/schemas';
import {hasNews, noteReceived, parseCursor} from '../services/pollCursors';
import {readMyRequests, readOlderRequests} from '../services/readMyRequests';

const pollQuery = z.object({
  since: blankable(typedText()),
  wait: blankable(wholeNumber(0, maxWaitSeconds, 'wait_range')),
});

const olderWriters = forEachKind(kind => writerFor(pageOf(recordSchemas[kind])));

export function myRequestRoutes(api: Api, {store, wakeups}: Context): void {
  api.get(
    '/requests/mine',
    {
      config: {
        access: 'signedIn',
        mayWait: ({query}) => Number((query as {wait?: string}).wait) > 0,
      },
      schema: {
        summary: 'My requests, and the pushes since a cursor; 204 when nothing is new',
        querystring: pollQuery,
        response: {200: myRequestsSchema, 204: noContent},
      },
    },
    async (request, reply) => {
      const since = parseCursor(request.query.since);
      if (!since) return readMyRequests(store, request.caller, null);
      await noteReceived(store, request.caller, since);

      const {wait: seconds} = request.query;
      let isNew = hasNews(store, request.caller, since);
      if (seconds && !isNew) {
        isNew = await holdPoll(
          wakeups,
          {userId: request.caller.id, seconds, response: reply.raw},
          async () => {
            request.caller = await authenticate(store, request, 'signedIn');
            return hasNews(store, request.caller, since);
          },
        );
      }
      return isNew ? readMyRequests(store, request.caller, since) : reply.code(204).send();
    },
  );

  api.get(
    '/requests/mine/older',
    {
      config: {access: 'signedIn'},
      schema: {
        summary: 'The next page of my requests of one kind, from a cursor in `older` or `next`',
        querystring: z.object({kind: oneOf(requestKinds), cursor: pageCursorField}),
        response: {200: pageOf(z.union(Object.values(recordSchemas)))},
      },
    },
    async ({caller, query}, reply) => {
      const page = await readOlderRequests(store, caller, query);
      return reply.type('application/json').serializer(olderWriters[query.kind]).send(page);
    },
  );
}
