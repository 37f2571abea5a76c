import { DAY_MS } from '../../utils/time.js';
import { assertMember, assertNational } from '../accessRules.js';

const MAX_LINE_COUNT = 4;

/** One line a record. The linked screen has the rest. */
function describeRecords(records, { none, describeRecord }, replies) {
  const lines = records.slice(0, MAX_LINE_COUNT).map(describeRecord);
  if (records.length > MAX_LINE_COUNT) {
    lines.push(replies.describeRemainder(records.length - MAX_LINE_COUNT));
  }
  return lines.join('\n') || none;
}

/** `bills` is ordered by due date. */
function describeBills(bills, { none, describeTotal }, replies) {
  if (bills.length === 0) {
    return none;
  }
  const amount = bills.reduce((sum, bill) => sum + bill.balance, 0);
  const { overdue, processing, unpaid } = Object.groupBy(bills, (bill) => bill.status);
  const lines = [
    describeTotal(bills.length, amount),
    overdue && replies.bills.describeOverdue(overdue.length),
    processing && replies.bills.describeProcessing(processing.length),
    unpaid && replies.bills.describeNextDueDate(unpaid[0].dueDate),
  ];
  return lines.filter(Boolean).join('\n');
}

function getNextExpiry(pointEntries) {
  const countedEntries = pointEntries.filter((entry) => entry.isCounted && entry.points > 0);
  return countedEntries.map((entry) => entry.expiresAt).sort()[0];
}

async function answerAmountDue({ session, replies }, { summaryService }) {
  const { amountDue, payableAmount } = await summaryService.getSummary(session);
  return {
    text: amountDue > 0 ? replies.amountDue.describeTotal(amountDue) : replies.amountDue.none,
    screens: payableAmount > 0 ? ['Checkout', 'Tickets'] : ['Tickets'],
  };
}

async function answerTickets({ session, replies }, { ticketService }) {
  return { text: describeBills(await ticketService.listUnpaidBills(session.userRef), replies.tickets, replies) };
}

async function answerFuelFees({ session, replies }, { fuelFeeService }) {
  assertNational(session);
  return { text: describeBills(await fuelFeeService.listUnpaidBills(session.userRef), replies.fuelFees, replies) };
}

async function answerPoints({ session, replies }, { licenceService }) {
  assertNational(session);
  const licences = await licenceService.listPoints(session.userRef);
  const totals = licences.map((licence) => ({ ...licence, nextExpiry: getNextExpiry(licence.entries) }));
  return { text: describeRecords(totals, replies.points, replies) };
}

async function answerInspections({ session, replies, today }, { vehicleService }) {
  assertNational(session);
  const inspections = (await vehicleService.listVehicles(session.userRef))
    .filter((vehicle) => vehicle.nextInspection)
    .map((vehicle) => ({
      ...vehicle,
      dayCount: (Date.parse(vehicle.nextInspection) - Date.parse(today)) / DAY_MS,
      isOverdue: vehicle.inspectionDeadline < today,
    }))
    .sort((left, right) => left.dayCount - right.dayCount);
  const canBook = session.mode === 'member' && inspections.length > 0;
  return {
    text: describeRecords(inspections, replies.inspections, replies),
    screens: [canBook ? 'InspectionBooking' : 'Mileage'],
  };
}

async function answerVehicles({ session, replies }, { vehicleService }) {
  assertNational(session);
  return {
    text: describeRecords(await vehicleService.listVehicles(session.userRef), replies.vehicles, replies),
    screens: [session.mode === 'member' ? 'Member' : 'Mileage'],
  };
}

async function answerLicences({ session, replies }, { licenceService }) {
  assertNational(session);
  assertMember(session);
  return { text: describeRecords(await licenceService.listLicences(session.userRef), replies.licences, replies) };
}

async function answerLearnerPermits({ session, replies }, { licenceService }) {
  assertNational(session);
  const permits = await licenceService.listLearnerPermits(session.userRef);
  return { text: describeRecords(permits, replies.learnerPermits, replies) };
}

async function answerAppointments({ session, replies }, { appointmentService }) {
  assertNational(session);
  const appointments = await appointmentService.listUpcomingAppointments(session);
  const text = describeRecords(appointments, replies.appointments, replies);
  return { text: session.mode === 'member' ? text : `${text}\n${replies.appointments.guestNote}` };
}

/**
 * By a topic's `records` or `relatedRecords`. Each asserts the access rules of the matching endpoint, and returns `text`
 * and, where they depend on the records, the `screens` to link to.
 */
export const PERSONAL_ANSWERS = {
  amountDue: answerAmountDue,
  tickets: answerTickets,
  fuelFees: answerFuelFees,
  points: answerPoints,
  inspections: answerInspections,
  vehicles: answerVehicles,
  licences: answerLicences,
  learnerPermits: answerLearnerPermits,
  appointments: answerAppointments,
};
