import { createNativeModule } from './nativeModules';

const STATUSES = { restricted: 1, available: 2 };

export const TASK_RESULTS = { success: 1, failure: 2 };

/** Creates the native side of expo-background-task. `triggerTask` runs the registered task and returns its result. */
export function createNativeTaskModules({ isAvailable = true } = {}) {
  const taskNames = new Set();
  let resolveResult;
  const taskManager = createNativeModule({
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (taskName) => taskNames.has(taskName),
    notifyTaskFinishedAsync: async (taskName, { result }) => resolveResult(result),
  });
  const backgroundTask = {
    getStatusAsync: async () => (isAvailable ? STATUSES.available : STATUSES.restricted),
    registerTaskAsync: async (taskName) => taskNames.add(taskName),
    unregisterTaskAsync: async (taskName) => taskNames.delete(taskName),
  };

  function triggerTask() {
    const [taskName] = taskNames;
    if (!taskName) {
      return undefined;
    }
    return new Promise((resolve) => {
      resolveResult = resolve;
      taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
    });
  }

  return { nativeModules: { ExpoTaskManager: taskManager, ExpoBackgroundTask: backgroundTask }, triggerTask };
}
