import {maxWaitSeconds} from '@covid-health/domain';

import {prefetchTimelines} from './prefetchTimelines';
import {syncMyRequests} from './syncMyRequests';
import type {AppThunk} from '../../utils/redux';
import type {PushHandler} from '../push/PushGateway';

const shortestPauseMs = 1000;
const longestPauseMs = 30_000;

/** Jittered, so that a state's phones do not all return at once to a server that has restarted. */
export function backoffMs(retries: number, random: number): number {
  const ceiling = Math.min(longestPauseMs, shortestPauseMs * 2 ** (retries - 1));
  return (ceiling * (1 + random)) / 2;
}

function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const finish = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, ms);
    signal.addEventListener('abort', finish);
  });
}

/** Holds one poll after another until the signal aborts. */
export function watchMyRequests(onPush: PushHandler, signal: AbortSignal): AppThunk<Promise<void>> {
  return async dispatch => {
    let retries = 0;
    while (!signal.aborted) {
      if (retries === 0) void dispatch(prefetchTimelines());
      const startedAt = Date.now();
      const outcome = await dispatch(syncMyRequests(onPush, maxWaitSeconds, signal));
      // A server that is shutting down lets held polls go at once.
      const turnedAway = outcome === 'nothing' && Date.now() - startedAt < shortestPauseMs;
      retries = outcome === 'failed' || turnedAway ? retries + 1 : 0;
      if (retries > 0 && !signal.aborted) await pause(backoffMs(retries, Math.random()), signal);
    }
  };
}
