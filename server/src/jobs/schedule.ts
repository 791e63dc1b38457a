import {minuteMs} from '@covid-health/domain';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Context} from '../context';
import {forgetLapsedAlerts} from '../services/alerts';
import {announceCentreEdits} from '../services/announceCentreEdits';
import {applyAllTimedTransitions} from '../services/applyTimedTransitions';
import {sendDueAlerts} from '../services/sendDueAlerts';
import {forgetExpiredSignIns} from '../services/signIn';

interface Job {
  name: string;
  everyMs: number;
  run: (context: Context, stopping: AbortSignal) => Promise<void> | undefined;
}

/** Every server runs them all. The database's locks see that each thing is done once. */
const jobs: Job[] = [
  {name: 'SMS alerts', everyMs: 1000, run: sendDueAlerts},
  {name: 'timed transitions', everyMs: 5000, run: ({store}) => applyAllTimedTransitions(store)},
  {name: 'centre edits', everyMs: 5000, run: ({store}) => announceCentreEdits(store)},
  {name: 'expired sign-ins', everyMs: 10 * minuteMs, run: ({store}) => forgetExpiredSignIns(store)},
  {name: 'lapsed alerts', everyMs: 10 * minuteMs, run: ({store}) => forgetLapsedAlerts(store)},
  {
    name: 'database upkeep',
    everyMs: minuteMs,
    run: ({store}, stopping) => store.maintain?.(stopping),
  },
];

async function repeat(
  {name, everyMs, run}: Job,
  context: Context,
  signal: AbortSignal,
): Promise<void> {
  while (await sleep(everyMs, true, {signal}).catch(() => false)) {
    try {
      await run(context, signal);
    } catch (error) {
      context.log.error({job: name, error}, 'A job failed, and will run again');
    }
  }
}

/** Returns a function that stops them, letting any run under way finish. */
export function startJobs(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const running = jobs.map(job => repeat(job, context, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
