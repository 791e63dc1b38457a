import {setTimeout as sleep} from 'node:timers/promises';

/** How many requests one step of a long job changes. */
export const stepSize = 250;

/**
 * Runs `step` until it says that there is no more, resting after each for as long as it took. The
 * embedded database has one connection, and would otherwise answer nobody else meanwhile.
 */
export async function inSteps(step: () => Promise<boolean>): Promise<void> {
  for (let startMs = performance.now(); await step(); startMs = performance.now()) {
    await sleep(performance.now() - startMs);
  }
}
