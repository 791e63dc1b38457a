import {maxWaitSeconds} from '@covid-health/domain';

import type {PushGateway, PushHandler} from './PushGateway';
import {collectPushes} from './collectPushes';
import {storeTimelines} from './storeTimelines';
import {changeAccount} from '../../utils/accountApi';
import type {AppDispatch} from '../../utils/thunks';

const shortestPauseMs = 1000;
const longestPauseMs = 30_000;

/** Jittered, so that a state's phones do not all return at once to a server that has restarted. */
export function backoffMs(failures: number, random: number): number {
  const ceiling = Math.min(longestPauseMs, shortestPauseMs * 2 ** (failures - 1));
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

export function pollingGateway(dispatch: AppDispatch): PushGateway {
  const poll = async (handler: PushHandler, signal: AbortSignal): Promise<void> => {
    let failures = 0;
    while (!signal.aborted) {
      if (failures === 0) void dispatch(storeTimelines());
      const startedAt = Date.now();
      const outcome = await dispatch(collectPushes(handler, maxWaitSeconds, signal));
      // A server that is shutting down lets held polls go at once.
      const turnedAway = outcome === 'nothing' && Date.now() - startedAt < shortestPauseMs;
      failures = outcome === 'failed' || turnedAway ? failures + 1 : 0;
      if (failures > 0 && !signal.aborted) await pause(backoffMs(failures, Math.random()), signal);
    }
  };
  return {
    register: pushToken => dispatch(changeAccount({pushToken})),
    onMessage: handler => {
      const listening = new AbortController();
      void poll(handler, listening.signal);
      return () => listening.abort();
    },
  };
}
