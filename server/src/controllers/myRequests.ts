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
import type {ServerResponse} from 'node:http';
import * as z from 'zod';

import type {Context} from '../context';
import {noContent, pageOf, type Api} from '../http/api';
import {authenticate} from '../http/auth';
import {writerFor} from '../http/schemas';
import {
  hasNews,
  noteReceived,
  parseCursor,
  readMyRequests,
  readOlderRequests,
} from '../services/readMyRequests';

const pollQuery = z.object({
  since: blankable(typedText()),
  wait: blankable(wholeNumber(0, maxWaitSeconds, 'wait_range')),
});

const olderWriters = forEachKind(kind => writerFor(pageOf(recordSchemas[kind])));

interface Hold {
  userId: string;
  seconds: number;
  response: ServerResponse;
  hasNews: () => Promise<boolean>;
}

/**
 * Resolves to whether news came in time. It subscribes before it reads, so that no change falls
 * between the two, and it always ends on a read, which checks the token again.
 */
async function holdForNews({wakeups}: Context, hold: Hold): Promise<boolean> {
  let isOver = hold.response.closed;
  let resume = (): void => {};
  const end = (): void => {
    isOver = true;
    resume();
  };
  const unsubscribe = wakeups.subscribe(hold.userId, () => resume());
  const timer = setTimeout(end, hold.seconds * 1000);
  hold.response.once('close', end);
  try {
    for (;;) {
      const isLastLook = isOver || wakeups.isReleased();
      const woken = new Promise<void>(resolve => (resume = resolve));
      if (await hold.hasNews()) return true;
      if (isLastLook) return false;
      await woken;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

export function myRequestRoutes(api: Api, context: Context): void {
  const {store} = context;

  api.get(
    '/requests/mine',
    {
      config: {access: 'signedIn'},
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

      const seconds = request.query.wait ?? 0;
      const lookAgain = async (): Promise<boolean> => {
        request.caller = await authenticate(store, request, 'signedIn');
        return hasNews(store, request.caller, since);
      };
      const hold = {userId: request.caller.id, seconds, response: reply.raw, hasNews: lookAgain};
      const isNew =
        (await hasNews(store, request.caller, since)) ||
        (seconds > 0 && (await holdForNews(context, hold)));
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
