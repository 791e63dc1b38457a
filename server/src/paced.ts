import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Gives a wait that ends at most once in `everyMs`, for all who are waiting then. So work that
 * comes seldom is done at once, and work that comes often is done together.
 */
export function paced(everyMs: number): () => Promise<void> {
  let turn: Promise<void> | undefined;
  let lastMs = -Infinity;
  const nextTurn = async (): Promise<void> => {
    await sleep(Math.max(0, lastMs + everyMs - performance.now()));
    turn = undefined;
    lastMs = performance.now();
  };
  return () => (turn ??= nextTurn());
}
