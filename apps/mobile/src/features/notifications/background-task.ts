import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppServices } from '../../services/app-services';
import { runBackgroundSync } from './background-sync';

const TASK_NAME = 'background-sync';
/** The shortest interval that the systems accept. They may run the task much less often. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at the top level of the entry point: a background launch mounts no component. */
export function registerBackgroundTask(services: AppServices): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await runBackgroundSync(services))
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
