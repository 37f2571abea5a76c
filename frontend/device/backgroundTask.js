import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const { BackgroundTaskResult, BackgroundTaskStatus } = BackgroundTask;

const TASK_NAME = 'luban.backgroundCheck';
// A ticket arrives weeks after its offence, so a shorter interval would only cost battery and requests.
const MIN_INTERVAL_MINUTES = 4 * 60;

/** False in Expo Go, on an iOS simulator, and where the system forbids background work. */
async function isAvailable() {
  return (await BackgroundTask.getStatusAsync()) === BackgroundTaskStatus.Available;
}

/** The app's one periodic task. The system decides when it runs. */
export const backgroundTask = {
  isAvailable,

  /** Call it at the top level of the entry point, which is all that a launch in the background runs. */
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch {
        return BackgroundTaskResult.Failed;
      }
    });
  },

  async registerTask() {
    if (await isAvailable()) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
    }
  },

  async unregisterTask() {
    if (await isAvailable()) {
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    }
  },
};
