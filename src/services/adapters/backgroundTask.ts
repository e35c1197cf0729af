import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refreshAlertsAndWidget';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/**
 * Call it at module scope of the entry file: the system starts the task without mounting a view.
 * `runTask` resolves to whether it succeeded. Registration never rejects, because foreground events
 * do the same work on a phone that restricts background tasks.
 */
export async function registerBackgroundTask(runTask: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}
