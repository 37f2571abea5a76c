import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { OFFICES } from '../dev/seed/offices.js';
import { startFeedSimulator } from '../dev/simulator/feedSimulator.js';
import { clock } from './support/clock.js';
import { storeRecords } from './support/records.js';
import { api, config } from './support/testApp.js';

const STEP_MS = 15_000;

beforeEach(() => storeRecords('offices', OFFICES));

it.each([
  ['moves a coach', '/coaches/KAA-6001', (coach) => coach.lat],
  [
    'changes the queues',
    '/offices',
    ({ items }) => items[0].counters[0] && items[0].counters.map((counter) => counter.waiting),
  ],
])('%s through the feed', async (title, path, selectValue) => {
  vi.useFakeTimers({ now: clock.now(), toFake: ['Date', 'setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  onTestFinished(startFeedSimulator(config));
  const readValue = async () => selectValue((await api.get(path)).body);
  vi.advanceTimersByTime(STEP_MS);
  await expect.poll(readValue, { timeout: 15_000 }).toBeDefined();
  const firstValue = await readValue();

  vi.advanceTimersByTime(STEP_MS);

  await expect.poll(readValue, { timeout: 15_000 }).not.toEqual(firstValue);
});
