import type {ServerResponse} from 'node:http';

import type {Wakeups} from '../gateways/wakeups';

interface Poll {
  userId: string;
  seconds: number;
  response: ServerResponse;
}

/**
 * Resolves to whether news came in time. It reads only when the account is woken, so a poll with
 * nothing to tell costs no more than its token's check. The next poll finds whatever had no wake-up.
 */
export async function holdPoll(
  wakeups: Wakeups,
  {userId, seconds, response}: Poll,
  hasNews: () => Promise<boolean>,
): Promise<boolean> {
  let isOver = response.closed;
  // A change may have been made since the caller was read, and before this subscribes.
  let isWoken = wakeups.wasWokenLately(userId);
  let resume = (): void => {};
  const end = (): void => {
    isOver = true;
    resume();
  };
  const unsubscribe = wakeups.subscribe(userId, () => {
    isWoken = true;
    resume();
  });
  const timer = setTimeout(end, seconds * 1000);
  response.once('close', end);
  try {
    while (!isOver && !wakeups.isReleased()) {
      if (isWoken) {
        isWoken = false;
        if (await hasNews()) return true;
      } else await new Promise<void>(resolve => (resume = resolve));
    }
    return false;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
