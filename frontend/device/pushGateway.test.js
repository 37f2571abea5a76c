import http from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { insertMessage } from '../tests/support/members';
import { loadWithNativeModules } from '../tests/support/nativeModules';
import { createNativeNotificationModules } from '../tests/support/nativeNotificationModules';
import { createNativeTaskModules, TASK_RESULTS } from '../tests/support/nativeTaskModules';
import { insertPerson, insertTicket } from '../tests/support/records';
import { createTestTokenStorage } from '../tests/support/testDevice';

/** Starts the modules as the entry point does, with no React tree, and signs a new member in. */
async function launchGateway({ factoryName = 'createPushGateway', permission } = {}) {
  const { nativeModules: notificationModules, center } = createNativeNotificationModules({ permission });
  const { nativeModules: taskModules, triggerTask } = createNativeTaskModules();
  const modules = loadWithNativeModules({ ...notificationModules, ...taskModules }, () => ({
    ...require('../dev/fakes/fakePushGateway'),
    ...require('../services/api'),
    ...require('../stores/rememberedDeviceStore'),
    ...require('../stores/sessionStore'),
    ...require('./backgroundTask'),
    ...require('./defineBackgroundCheck'),
    ...require('./notifications'),
    ...require('./pushGateway'),
  }));
  const { notifications, backgroundTask, api } = modules;
  const pushGateway = modules[factoryName]({
    notifications,
    backgroundTask,
    backgroundTokenStorage: createTestTokenStorage(),
  });
  modules.defineBackgroundCheck({ apiUrl: process.env.TEST_API_URL, device: { backgroundTask, pushGateway } });

  const member = await insertPerson();
  const session = await api.post('/session', { mode: 'member', username: member.username, password: member.password });
  modules.startSession(session);
  const listTitles = () => center.delivered.map(({ content }) => content.title);
  return { modules, pushGateway, member, session, triggerTask, listTitles };
}

async function launchRememberedGateway(options) {
  const context = await launchGateway(options);
  const { modules, pushGateway, session } = context;
  const { id, pollToken } = await modules.api.post('/devices', { name: 'Pixel 9' });
  await pushGateway.startBackgroundChecks(pollToken);
  modules.setRememberedDevice(id, session);
  modules.endSession();
  return context;
}

// Each test loads its own axios, which adds its listeners to the keep-alive sockets.
afterEach(() => http.globalAgent.destroy());

describe.each([
  { factoryName: 'createPushGateway', sendMessage: ({ member }) => insertMessage(member) },
  { factoryName: 'createFakePushGateway', sendMessage: ({ pushGateway }) => pushGateway.emitMessage() },
])('$factoryName', ({ factoryName, sendMessage }) => {
  /** Returns the message that the listener received, and the titles of the notifications. */
  async function receiveMessage({ isOptedIn = true, permission } = {}) {
    const context = await launchGateway({ factoryName, permission });
    const { pushGateway, session, modules, listTitles } = context;
    const [onConnect, listener] = [jest.fn(), jest.fn()];
    pushGateway.setOptIn(isOptedIn);
    pushGateway.onMessage(listener);
    const unregister = pushGateway.register({ token: session.token, onConnect });
    await waitFor(() => expect(onConnect).toHaveBeenCalledWith(0));

    await sendMessage(context);
    await waitFor(() => expect(listener).toHaveBeenCalled());
    unregister();
    // The adapter runs its operations in order, so this one ends after any notification.
    await modules.notifications.replaceReminders([]);
    return { message: listener.mock.lastCall[0], titles: listTitles() };
  }

  it('passes a message to its listeners', async () => {
    expect((await receiveMessage()).message).toMatchObject({ titleEn: 'Road safety course' });
  });

  it("notifies in the app's own words", async () => {
    expect((await receiveMessage()).titles).toEqual(['You have a new message']);
  });

  it.each([{ isOptedIn: false }, { permission: 'blocked' }])('does not notify with %j', async (options) => {
    expect((await receiveMessage(options)).titles).toEqual([]);
  });

  it('notifies of a new ticket when the system runs the task', async () => {
    const { member, triggerTask, listTitles } = await launchRememberedGateway({ factoryName });
    await insertTicket(member);

    const result = await triggerTask();

    expect([result, listTitles()]).toEqual([TASK_RESULTS.success, ['You have a new ticket']]);
  });
});

it('reports a run without a network to the system as a failure', async () => {
  const { modules, triggerTask } = await launchRememberedGateway();
  modules.api.defaults.adapter = () => Promise.reject(new Error('Network Error'));

  expect(await triggerTask()).toBe(TASK_RESULTS.failure);
});

describe('a birthday greeting', () => {
  const GREETING = { topic: 'birthday', marker: '2040-07-01T16:05:00.000Z' };

  /** Runs the task at each Taipei time, against a server that creates the greeting at 00:05 on 2 July. */
  async function runChecks(times, { reminderOptIn = true, otherMarkers = [] } = {}) {
    const { modules, triggerTask, listTitles } = await launchRememberedGateway();
    for (const time of times) {
      const nowMs = Date.parse(`2040-${time}:00+08:00`);
      jest.spyOn(Date, 'now').mockReturnValue(nowMs);
      jest.spyOn(modules.api, 'get').mockResolvedValue({
        ticketMarker: null,
        messageMarkers: nowMs > Date.parse(GREETING.marker) ? [...otherMarkers, GREETING] : [],
        upcomingDates: [{ type: 'birthday', date: '2040-07-02' }],
        preferences: { pushOptIn: true, reminderOptIn },
      });
      await triggerTask();
    }
    return listTitles();
  }

  it('notifies once when reminders are off', async () => {
    expect(await runChecks(['07-01T12:00', '07-02T03:00', '07-02T12:00'], { reminderOptIn: false })).toEqual([
      'Happy birthday',
    ]);
  });

  it("notifies when the phone's own greeting was never scheduled", async () => {
    expect(await runChecks(['07-02T12:00'])).toEqual(['Happy birthday']);
  });

  it.each(['07-02T03:00', '07-02T12:00'])("is left to the phone's own greeting by a check at %s", async (time) => {
    expect(await runChecks(['07-01T12:00', time])).toEqual([]);
  });

  it('does not hide an earlier message', async () => {
    const otherMarkers = [{ topic: 'other', marker: '2040-07-01T15:00:00.000Z' }];

    expect(await runChecks(['07-01T12:00', '07-02T03:00'], { otherMarkers })).toEqual(['You have a new message']);
  });
});
