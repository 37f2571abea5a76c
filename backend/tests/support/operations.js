import { readFileSync } from 'node:fs';
import { parse as parseYaml } from 'yaml';
import { OPENAPI_PATH } from '../../src/middleware/openApiValidator.js';
import { computeHmac } from '../../src/utils/crypto.js';
import { bookSlot, insertSlot } from './appointments.js';
import { insertFuelFee, insertTicket } from './bills.js';
import { createMemberClient } from './clients.js';
import { reportCoach } from './coaches.js';
import { createDevice } from './devices.js';
import { insertLearnerPermit, insertLicence, insertPointEntry } from './licences.js';
import { insertMessage, putAddresses, RESIDENCE_ADDRESS, WORK_ADDRESS } from './members.js';
import { openPayment } from './payments.js';
import { PASSWORD } from './people.js';
import { config } from './testApp.js';
import { buildRequest, DRIVER, fileRequest, uploadAttachment } from './ticketRequests.js';
import { insertMileageReading, insertVehicle } from './vehicles.js';

export const POSITION = { lat: 25.033964, lng: 121.564468 };
export const EMAIL = 'driver@example.com';

const FIRST_PAGE_CURSOR = Buffer.from('9999-01-01T00:00:00.000Z A').toString('base64url');

/** Every operation of openapi.yaml. */
export const OPERATIONS = Object.entries(parseYaml(readFileSync(OPENAPI_PATH, 'utf8')).paths).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, { operationId, parameters, requestBody, 'x-access': accessLevel }]) => ({
      operationId,
      method,
      path,
      accessLevel,
      hasInput: Boolean(parameters ?? requestBody),
    })),
);

async function insertRecords(owner) {
  const ownership = { ownerRef: owner.userRef };
  const vehicle = await insertVehicle(ownership);
  await insertMileageReading(vehicle);
  await insertPointEntry(await insertLicence(ownership));
  await insertLearnerPermit(ownership);
  await insertFuelFee(ownership);
  await putAddresses(owner, { residenceAddress: RESIDENCE_ADDRESS }).expect(200);
  const ticket = await insertTicket({ ...ownership, photoCount: 1 });
  return {
    vehicle,
    ticket,
    ticketRequest: await fileRequest(owner, ticket, { attachmentIds: [await uploadAttachment(owner)] }),
    payment: await openPayment(owner, [await insertTicket(ownership)]),
    appointment: await bookSlot(owner, await insertSlot()),
    slot: await insertSlot({ type: 'inspection', slotStart: '2026-07-21 09:30' }),
    message: await insertMessage(ownership),
    coach: await reportCoach(),
    oldDevice: await createDevice(owner),
    device: await createDevice(owner),
  };
}

function buildInputs(
  person,
  { vehicle, ticket, ticketRequest, payment, appointment, slot, message, coach, oldDevice, device },
) {
  const { plate, kind } = vehicle;
  const { ticketNo, amount } = ticket;
  return {
    createSession: { body: { mode: 'member', username: person.username, password: PASSWORD } },
    createDevice: { body: { name: 'Pixel 9' } },
    deleteDevice: { params: { id: oldDevice.id } },
    getDeviceUpdates: { pollToken: device.pollToken },
    listTickets: { query: { status: 'unpaid' } },
    getTicket: { params: { ticketNo } },
    getTicketPhoto: { params: { ticketNo, index: 0 } },
    listTicketRequests: { query: { cursor: FIRST_PAGE_CURSOR } },
    createTicketRequest: { body: buildRequest(ticket, { type: 'driver_transfer', driver: DRIVER }) },
    getTicketRequest: { params: { id: ticketRequest.id } },
    withdrawTicketRequest: { params: { id: ticketRequest.id } },
    // Its body is not JSON. tickets/attachments.test.js has its invalid inputs.
    createAttachment: {},
    getOwnAttachment: { params: { id: ticketRequest.attachmentIds[0] } },
    getFiledAttachment: { params: { id: ticketRequest.attachmentIds[0] } },
    listFuelFees: { query: { status: 'unpaid' } },
    listPayments: { query: { from: '2026-01-01', to: '2026-12-31' } },
    createPayment: { body: { ticketNos: [ticketNo], expectedAmount: amount, returnUrl: 'luban://payment' } },
    receivePaymentCallback: { body: { orderId: payment.id, status: 'succeeded', amount, receiptNo: 'R001' } },
    getPayment: { params: { id: payment.id } },
    cancelPayment: { params: { id: payment.id } },
    getMileage: { params: { plate }, query: { kind } },
    lookUpMileage: { body: { plate, manufactureMonth: vehicle.manufactureMonth } },
    createEslip: { body: { plate, kind, email: EMAIL, locale: 'en' } },
    listAnnouncements: { query: POSITION },
    searchCoaches: { query: { plate: coach.plate } },
    getCoach: { params: { plate: coach.plate } },
    listSlots: { query: { type: slot.type, officeId: slot.officeId } },
    listAppointments: { query: { period: 'upcoming' } },
    createAppointment: { body: { slotId: slot.id, plate, kind } },
    getAppointment: { params: { id: appointment.id } },
    cancelAppointment: { params: { id: appointment.id } },
    putAddresses: { body: { residenceAddress: WORK_ADDRESS } },
    updateAddresses: { body: { residenceAddress: WORK_ADDRESS, workAddress: RESIDENCE_ADDRESS } },
    updatePreferences: { body: { locale: 'en', pushOptIn: false } },
    listMessages: { query: { cursor: FIRST_PAGE_CURSOR } },
    getMessage: { params: { id: message.id } },
    updateMessage: { params: { id: message.id }, body: { read: true } },
    getQuestionBank: { query: { class: 'car', locale: 'zh' } },
    askAssistant: { body: { text: `我是 ${person.nationalId}，我有罰單嗎`, locale: 'zh' } },
    exportRecords: { params: { recordType: 'payments' }, query: { since: '2026-07-01T00:00:00Z' } },
    putRecords: { params: { recordType: 'people' }, body: { items: [person] } },
  };
}

/** Returns a member who has a record of every type, and by operationId a valid `{ params, query, body }` for them. */
export async function setUpOwner() {
  const owner = await createMemberClient();
  return { owner, inputs: buildInputs(owner.person, await insertRecords(owner)) };
}

/** Sends `token`, or `pollToken`, the authority's key or the gateway's signature where the operation needs those. */
export function sendOperation(
  api,
  { method, path, accessLevel },
  { token, pollToken, params, query = {}, body, rawBody },
) {
  const url = path.replaceAll(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]));
  const bearerToken = accessLevel === 'authority' ? config.authorityApiKey : (pollToken ?? token);
  const request = api[method](url).query(query).auth(bearerToken, { type: 'bearer' });
  const content = rawBody ?? JSON.stringify(body);
  if (content === undefined) {
    return request;
  }
  return request.type('json').set('X-Signature', computeHmac(config.paymentCallbackSecret, content)).send(content);
}
