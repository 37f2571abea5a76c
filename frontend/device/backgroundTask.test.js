import { fakeBackgroundTask } from '../dev/fakes/fakeBackgroundTask';
import { installBrowserGlobals, removeBrowserGlobals } from '../tests/support/browserGlobals';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativeTaskModules, TASK_RESULTS } from '../tests/support/nativeTaskModules';

function loadAdapter({ isAvailable, isExpoGo } = {}) {
  const { nativeModules, triggerTask } = createNativeTaskModules({ isAvailable });
  const { backgroundTask } = loadWithNativeModules({ ...nativeModules, ExpoGo: isExpoGo ? {} : null }, () =>
    require('./backgroundTask'),
  );
  return { backgroundTask, triggerTask };
}

function loadFake({ isAvailable = true } = {}) {
  installBrowserGlobals();
  localStorage.setItem('fakeBackgroundTask', isAvailable ? 'available' : 'unavailable');
  return { backgroundTask: fakeBackgroundTask, triggerTask: fakeBackgroundTask.triggerTask };
}

async function registerMockTask(backgroundTask) {
  const runTask = jest.fn();
  backgroundTask.defineTask(runTask);
  await backgroundTask.registerTask();
  return runTask;
}

afterEach(removeBrowserGlobals);

describe.each([
  ['backgroundTask', loadAdapter],
  ['fakeBackgroundTask', loadFake],
])('%s', (_name, loadBackgroundTask) => {
  it('runs a registered task', async () => {
    const { backgroundTask, triggerTask } = loadBackgroundTask();
    const runTask = await registerMockTask(backgroundTask);

    await triggerTask();

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('does not run an unregistered task', async () => {
    const { backgroundTask, triggerTask } = loadBackgroundTask();
    const runTask = await registerMockTask(backgroundTask);
    await backgroundTask.unregisterTask();

    await triggerTask();

    expect(runTask).not.toHaveBeenCalled();
  });

  it.each([true, false])('reports the availability %s', async (isAvailable) => {
    expect(await loadBackgroundTask({ isAvailable }).backgroundTask.isAvailable()).toBe(isAvailable);
  });

  it('registers nothing where it is unavailable', async () => {
    const { backgroundTask, triggerTask } = loadBackgroundTask({ isAvailable: false });
    const runTask = await registerMockTask(backgroundTask);

    await triggerTask();

    expect(runTask).not.toHaveBeenCalled();
  });
});

it('is unavailable in Expo Go', async () => {
  expect(await loadAdapter({ isExpoGo: true }).backgroundTask.isAvailable()).toBe(false);
});

it('reports a task that rejects to the system as a failure', async () => {
  const { backgroundTask, triggerTask } = loadAdapter();
  const runTask = await registerMockTask(backgroundTask);
  runTask.mockRejectedValue(new Error('Network Error'));

  expect(await triggerTask()).toBe(TASK_RESULTS.failure);
});
