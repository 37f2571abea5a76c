import { endSession, startSession } from '../stores/sessionStore';
import { authorityClient, generateKey } from '../tests/support/records';
import { api, setApiUrl } from './api';
import { recordUserActivity } from './userActivity';

const echoHeaders = async (config) => ({ config, status: 200, headers: {}, data: config.headers });

afterEach(() => endSession());

it('marks a read that no touch caused as a background request', async () => {
  jest.useFakeTimers();
  recordUserActivity();
  jest.advanceTimersByTime(15_000);

  const headers = await api.get('/summary', { adapter: echoHeaders });

  expect(headers['Background-Request']).toBe('true');
});

it('lets a read that follows a touch extend the session', async () => {
  recordUserActivity();

  const headers = await api.get('/summary', { adapter: echoHeaders });

  expect(headers['Background-Request']).toBeUndefined();
});

it('rejects with the code "timeout" when the server is too slow', async () => {
  const token = generateKey();
  setApiUrl(process.env.TEST_API_URL);
  startSession({ token });
  await authorityClient.put('/dev/faults', { mode: 'delay', delayMs: 1000, token });

  await expect(api.get('/health', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

it.each([
  ['/coaches', 'plate', {}],
  ['/questions', 'version', { class: 'car', locale: 'en' }],
])('sends %s a %s with a space and reserved characters', async (path, name, otherParams) => {
  setApiUrl(process.env.TEST_API_URL);

  await expect(api.get(path, { params: { ...otherParams, [name]: "a b+c:d,(e)'" } })).resolves.toBeTruthy();
});
