// Jest's fake timers would stop the real HTTP calls' own. These run in real time unless hurried.
const pending = new Map<unknown, {ms: number; fire: () => void}>();
const lengthsSet = new Set<number>();
const realNow = Date.now;
let aheadMs = 0;

Date.now = () => realNow() + aheadMs;

for (const [set, clear] of [
  ['setTimeout', 'clearTimeout'],
  ['setInterval', 'clearInterval'],
]) {
  const [start, stop] = [globalThis[set], globalThis[clear]];
  globalThis[clear] = timer => {
    pending.delete(timer);
    stop(timer);
  };
  globalThis[set] = (work, ms, ...args) => {
    const fire = () => {
      if (set === 'setTimeout') clearTimeout(timer);
      work(...args);
    };
    const timer = start(fire, ms);
    pending.set(timer, {ms, fire});
    lengthsSet.add(ms);
    return timer;
  };
}

export const timers = {
  moveClock: (ms: number) => void (aheadMs += ms),
  reset() {
    aheadMs = 0;
    lengthsSet.clear();
  },
  /** Fires at once the timers that were set for that long, unless they have fired by themselves. */
  hurry(ms: number) {
    const due = [...pending.values()].filter(timer => timer.ms === ms);
    if (!lengthsSet.has(ms)) throw new Error(`No timer was set for ${ms} ms.`);
    for (const {fire} of due) fire();
  },
};
