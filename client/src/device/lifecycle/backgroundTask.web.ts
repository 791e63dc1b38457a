// A hidden tab keeps polling, and a closed one can run nothing.
export function defineBackgroundTask(_work: () => Promise<void>): void {}

export async function scheduleBackgroundTask(): Promise<void> {}
