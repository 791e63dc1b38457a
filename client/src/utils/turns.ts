export type InTurn = (name: string, work: () => Promise<void>) => Promise<void>;

/**
 * Runs work of one name one at a time. Those who ask while it runs share one further run, since
 * the run under way may have started before the change that they want to see.
 */
export function takeTurns(): InTurn {
  const latest = new Map<string, Promise<void>>();
  const waiting = new Set<string>();
  return (name, work) => {
    const before = latest.get(name) ?? Promise.resolve();
    if (waiting.has(name)) return before;
    waiting.add(name);
    const run = (): Promise<void> => {
      waiting.delete(name);
      return work();
    };
    const turn = before.then(run, run);
    latest.set(name, turn);
    return turn;
  };
}
