import { milliseconds } from 'date-fns/milliseconds';
import { beforeEach } from 'vitest';

/** Every test starts at 10:00 in Taipei on this day. */
export const TODAY = '2026-07-15';

const START_TIME = new Date(`${TODAY}T10:00:00+08:00`);

let currentTime = START_TIME;

export const clock = {
  now: () => new Date(currentTime),
  setTime(timestamp) {
    currentTime = new Date(timestamp);
  },
  /** @param {import('date-fns').Duration} duration */
  advanceTime(duration) {
    currentTime = new Date(currentTime.getTime() + milliseconds(duration));
  },
};

beforeEach(() => clock.setTime(START_TIME));
