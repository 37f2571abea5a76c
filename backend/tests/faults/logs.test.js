import { expect, it } from 'vitest';
import { signInAsGuest } from '../support/clients.js';
import { WORK_ADDRESS } from '../support/members.js';
import { EMAIL, OPERATIONS, POSITION, sendOperation, setUpOwner } from '../support/operations.js';
import { disableGateway } from '../support/payments.js';
import { PASSWORD } from '../support/people.js';
import { POLL_OPTIONS, startSharedServerProcess } from '../support/servers.js';
import { startSmtpServer } from '../support/smtp.js';
import { connectSocket } from '../support/sockets.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { config } from '../support/testApp.js';

const SIGN_OUT_LOG_TEXT = '"method":"DELETE","route":"/session","status"';

const databaseProxy = await startTcpProxy(config.databaseUrl);
const server = await startSharedServerProcess({
  DATABASE_URL: databaseProxy.url,
  SMTP_URL: await startSmtpServer({ onRcptTo: ({ address }, _, callback) => callback(new Error(`No ${address}`)) }),
});

/** Calls every operation, and returns all that the process printed meanwhile. */
async function runWholeFlow({ person, token }, inputs, transformInput) {
  const outputOffset = server.getOutput().length;
  const getNewOutput = () => server.getOutput().slice(outputOffset);

  connectSocket(`${server.url}/members`, { token });
  await signInAsGuest(person, server.api);
  for (const operation of OPERATIONS.filter(({ operationId }) => operationId !== 'deleteSession')) {
    await sendOperation(server.api, operation, transformInput({ ...inputs[operation.operationId], token }));
  }
  await server.createAgent({ token }).delete('/session');

  await expect.poll(getNewOutput, POLL_OPTIONS).toContain(SIGN_OUT_LOG_TEXT);
  return getNewOutput();
}

function listPrivateValues({ person, token }, inputs) {
  return [
    ...[person.nationalId, person.birthDate, person.name, person.username, person.passwordHash, PASSWORD, token],
    inputs.getDeviceUpdates.pollToken,
    ...[POSITION.lat, POSITION.lng, EMAIL, WORK_ADDRESS.street],
    ...[inputs.getTicket.params.ticketNo, inputs.getMileage.params.plate],
    ...[config.authorityApiKey, config.paymentGateway.apiKey, config.paymentCallbackSecret, config.nationalIdHmacKey],
  ];
}

const truncateBody = (input) => ({ ...input, rawBody: JSON.stringify(input.body)?.slice(0, -1) });

it.each([
  { condition: 'valid requests' },
  { condition: 'truncated bodies', transformInput: truncateBody },
  { condition: 'the gateway down', injectFault: disableGateway },
  { condition: 'the database down', injectFault: databaseProxy.startOutage },
])('logs no personal data or secret in a whole flow with $condition', async (testCase) => {
  const { injectFault, transformInput = (input) => input } = testCase;
  const { owner, inputs } = await setUpOwner();
  injectFault?.();

  const output = await runWholeFlow(owner, inputs, transformInput);

  expect(listPrivateValues(owner, inputs).filter((value) => output.includes(value))).toEqual([]);
});
