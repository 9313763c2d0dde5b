import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'findling-sync';
// The shortest interval that either platform accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at an entry point's module scope: a background launch mounts no component. */
export function registerBackgroundSync(runtime) {
  defineTask(TASK_NAME, async () => {
    try {
      await runtime.syncInBackground();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Background task ${TASK_NAME} failed.`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
    console.error(`Registering background task ${TASK_NAME} failed.`, error),
  );
}
