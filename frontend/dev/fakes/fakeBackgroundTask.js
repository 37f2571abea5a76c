const REGISTRATION_KEY = 'fakeBackgroundTaskRegistration';

let definedTask = null;

/** Nothing runs the task but `triggerTask`. Set `localStorage.fakeBackgroundTask` to unavailable to preview that state. */
export const fakeBackgroundTask = {
  isAvailable: async () => localStorage.getItem('fakeBackgroundTask') !== 'unavailable',

  defineTask(runTask) {
    definedTask = runTask;
  },

  async registerTask() {
    if (await fakeBackgroundTask.isAvailable()) {
      localStorage.setItem(REGISTRATION_KEY, 'registered');
    }
  },

  unregisterTask: async () => localStorage.removeItem(REGISTRATION_KEY),

  /** Runs the task if it is registered, as the system would. */
  async triggerTask() {
    if (localStorage.getItem(REGISTRATION_KEY)) {
      await definedTask();
    }
  },
};
