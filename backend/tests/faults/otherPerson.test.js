import { describe, expect, it } from 'vitest';
import { createMemberClient } from '../support/clients.js';
import { OPERATIONS, sendOperation, setUpOwner } from '../support/operations.js';
import { api } from '../support/testApp.js';

const SESSION_OPERATIONS = OPERATIONS.filter(({ accessLevel }) => /session|national|member/.test(accessLevel));
const BODY_KEY_OPERATION_IDS = ['createPayment', 'createEslip', 'createAppointment', 'createTicketRequest'];

const hasRecordKey = ({ path, operationId }) => path.includes('{') || BODY_KEY_OPERATION_IDS.includes(operationId);
const isRead = ({ method }) => method === 'get';

/** Returns the response of every read operation that names no record, by operationId. */
async function readAllLists(client) {
  const bodies = {};
  for (const operation of SESSION_OPERATIONS.filter((candidate) => isRead(candidate) && !hasRecordKey(candidate))) {
    bodies[operation.operationId] = (await client.get(operation.path).expect(200)).body;
  }
  return bodies;
}

/** Returns `{ operationId, status }` for each of `operations`. */
async function sendAll(operations, inputs, { token }) {
  const results = [];
  for (const operation of operations) {
    const { status } = await sendOperation(api, operation, { ...inputs[operation.operationId], token });
    results.push({ operationId: operation.operationId, status });
  }
  return results;
}

describe('every operation that names a record', () => {
  const operations = SESSION_OPERATIONS.filter(hasRecordKey);

  it('succeeds for its owner', async () => {
    const { owner, inputs } = await setUpOwner();

    const results = await sendAll(operations, inputs, owner);

    expect(results.filter(({ status }) => status >= 300)).toEqual([]);
  });

  it('returns 404 to another person', async () => {
    const { inputs } = await setUpOwner();

    const results = await sendAll(operations, inputs, await createMemberClient());

    expect(results).toEqual(operations.map(({ operationId }) => ({ operationId, status: 404 })));
  });
});

describe("a person's records", () => {
  it("appear in none of another person's lists", async () => {
    const client = await createMemberClient();
    const emptyLists = await readAllLists(client);

    await setUpOwner();

    expect(await readAllLists(client)).toEqual(emptyLists);
  });

  it("are changed by none of another person's requests", async () => {
    const { owner, inputs } = await setUpOwner();
    const originalLists = await readAllLists(owner);

    // Reversed, so that the sign-out is last.
    await sendAll(SESSION_OPERATIONS.toReversed(), inputs, await createMemberClient());

    expect(await readAllLists(owner)).toEqual(originalLists);
  });
});
