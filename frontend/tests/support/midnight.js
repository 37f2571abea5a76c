import { setTimeout } from 'node:timers/promises';
import { endOfDay } from 'date-fns/endOfDay';
import { toTaipeiTime } from '../../utils/dates';

// Jest's testTimeout, plus the minute by which some tests advance the device's clock.
const MIDNIGHT_MARGIN_MS = 2 * 60_000;
const POLL_INTERVAL_MS = 1000;

export const MIDNIGHT_WAIT_TIMEOUT_MS = 2 * MIDNIGHT_MARGIN_MS;

function isMidnightImminent() {
  const now = toTaipeiTime(Date.now());
  return endOfDay(now) - now < MIDNIGHT_MARGIN_MS;
}

/**
 * Delays a test that could span midnight in Taipei until the next day. The test's records, the app and the shared
 * server each read the system clock, and must agree on the date.
 */
export async function waitForStableDate() {
  while (isMidnightImminent()) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}
