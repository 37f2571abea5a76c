import { and, eq, gt, sql } from 'drizzle-orm';
import { devices, people } from '../../db/schema/index.js';
import { DAY_MS } from '../../utils/time.js';

const MAX_IDLE_MS = 365 * DAY_MS;

/** A device that was last used at or before the returned time has expired. */
export const getIdleCutoff = (now) => new Date(now - MAX_IDLE_MS);

/** Joins `devices` and `people` for the devices that are still valid. It needs the placeholder `idleCutoff`. */
export const isValidDeviceOfPerson = and(
  eq(people.userRef, devices.userRef),
  eq(people.credentialVersion, devices.credentialVersion),
  gt(devices.lastUsedAt, sql.placeholder('idleCutoff')),
);
