import { and, desc, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { deleteRowsInJob, runTransaction } from '../../db/database.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { devices, people, sessions } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { generateToken, hashToken } from '../../utils/crypto.js';
import { getIdleCutoff, isValidDeviceOfPerson } from './deviceValidity.js';

const MAX_DEVICE_COUNT = 10;

/** An ID number and a birth date are weak proof, so a guest neither sees nor affects a member's devices. */
const canManageDevice = (session, device) => session.mode === 'member' || device.mode !== 'member';

/** Returns the least recently used guest device or, for a member who has none, the least recently used one. */
function chooseDisplacedDevice(session, devicesByRecency) {
  const device = devicesByRecency.findLast(({ mode }) => mode !== 'member') ?? devicesByRecency.at(-1);
  if (!canManageDevice(session, device)) {
    throw createApiError(
      409,
      'device_limit',
      `The person has ${MAX_DEVICE_COUNT} devices that a guest cannot displace`,
    );
  }
  return device;
}

function setSessionDevice(transaction, session, deviceId) {
  return transaction.update(sessions).set({ deviceId }).where(eq(sessions.tokenHash, session.tokenHash));
}

export function createDeviceService({ database, clock }) {
  const updateSigningInDevice = database
    .update(devices)
    .set({ lastUsedAt: sql.placeholder('now') })
    .from(people)
    .where(and(isValidDeviceOfPerson, eq(devices.signInTokenHash, sql.placeholder('tokenHash'))))
    .returning({ deviceId: devices.id, mode: devices.mode, person: getTableColumns(people) })
    .prepare('update_signing_in_device');

  /** Returns the person's devices of both modes, the most recently used first. */
  function listValidDevices(executor, userRef) {
    const { id, name, mode, createdAt, lastUsedAt } = devices;
    return executor
      .select({ id, name, mode, createdAt, lastUsedAt })
      .from(devices)
      .innerJoin(people, isValidDeviceOfPerson)
      .where(eq(devices.userRef, userRef))
      .orderBy(desc(lastUsedAt), id)
      .execute({ idleCutoff: getIdleCutoff(clock.now()) });
  }

  async function listDevices(session) {
    const validDevices = await listValidDevices(database, session.userRef);
    return validDevices.filter((device) => canManageDevice(session, device));
  }

  async function upsertDevice(transaction, { userRef, mode, credentialVersion }, { id, name }) {
    const tokens = { signInToken: generateToken(), pollToken: generateToken() };
    const values = {
      name: name.trim(),
      credentialVersion,
      signInTokenHash: hashToken(tokens.signInToken),
      pollTokenHash: hashToken(tokens.pollToken),
      createdAt: clock.now(),
      lastUsedAt: clock.now(),
    };
    const [device] = await transaction
      .insert(devices)
      .values({ id, userRef, mode, ...values })
      .onConflictDoUpdate({
        target: devices.id,
        set: values,
        setWhere: and(eq(devices.userRef, userRef), eq(devices.mode, mode)),
      })
      .returning({ id: devices.id });
    if (!device) {
      throw createNotFoundError('device', id);
    }
    return { ...device, ...tokens };
  }

  return {
    listDevices,

    createDevice(session, fields) {
      return runTransaction(database, async (transaction) => {
        await acquireTransactionLock(transaction, `devices:${session.userRef}`);
        const device = await upsertDevice(transaction, session, fields);
        await setSessionDevice(transaction, session, device.id);

        const validDevices = await listValidDevices(transaction, session.userRef);
        const otherDevices = validDevices.filter(({ id }) => id !== device.id);
        if (otherDevices.length >= MAX_DEVICE_COUNT) {
          await transaction.delete(devices).where(eq(devices.id, chooseDisplacedDevice(session, otherDevices).id));
        }
        return device;
      });
    },

    /** Also ends the device's sessions, except `session`. */
    async deleteDevice(session, id) {
      const device = (await listDevices(session)).find((candidate) => candidate.id === id.toLowerCase());
      if (!device) {
        throw createNotFoundError('device', id);
      }
      await runTransaction(database, async (transaction) => {
        if (session.deviceId === device.id) {
          await setSessionDevice(transaction, session, null);
        }
        await transaction.delete(devices).where(eq(devices.id, device.id));
      });
    },

    /** Records a use, and returns `{ deviceId, mode, person }`, or undefined if no valid device has `signInToken`. */
    async authenticateDevice(signInToken) {
      const now = clock.now();
      const parameters = { now, idleCutoff: getIdleCutoff(now), tokenHash: hashToken(signInToken) };
      const [device] = await updateSigningInDevice.execute(parameters);
      return device;
    },

    async deleteExpiredDevices() {
      await deleteRowsInJob(database, devices, lte(devices.lastUsedAt, getIdleCutoff(clock.now())));
    },
  };
}
