import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getLocales } from 'expo-localization';
import { defineTask } from 'expo-task-manager';

import {
  type BackgroundServices,
  refreshAlertsAndWidget,
} from '@/services/background/refreshAlertsAndWidget';

const TASK_NAME = 'refreshAlertsAndWidget';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/**
 * Call it at module scope of the entry file: the system starts the task without mounting a view.
 * It never rejects. Where background work is refused, foreground events still refresh everything.
 */
export async function registerBackgroundTask(services: BackgroundServices): Promise<void> {
  defineTask(TASK_NAME, async () => {
    const languageCodes = getLocales().map(({ languageCode }) => languageCode);
    const isRefreshed = await refreshAlertsAndWidget(services, languageCodes);
    return isRefreshed ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    () => undefined,
  );
}
