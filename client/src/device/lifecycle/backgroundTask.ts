import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const TASK_NAME = 'check-for-updates';
const SHORTEST_ALLOWED_MINUTES = 15;

/** Call at module load: the system runs the task without mounting any screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** The library itself skips this where background work is restricted or already scheduled. */
export function scheduleBackgroundTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, {minimumInterval: SHORTEST_ALLOWED_MINUTES});
}
