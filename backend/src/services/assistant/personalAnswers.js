import { assertMember, assertNational } from '../accessRules.js';
import { describeBills, describeInspection, getLocalizedField } from './recordDescriptions.js';

const MAX_LINE_COUNT = 4;

/** One line a record. The linked screen has the rest. */
function joinLines(lines, textKey, t) {
  if (lines.length === 0) {
    return t(`${textKey}.none`);
  }
  const remainingCount = lines.length - MAX_LINE_COUNT;
  const shownLines = lines.slice(0, MAX_LINE_COUNT);
  return (remainingCount > 0 ? [...shownLines, t('remainder', { remainingCount })] : shownLines).join('\n');
}

function describePoints({ kind, totalPoints, nextExpiry, sanction }, t) {
  const total = t(totalPoints === 0 ? 'points.zero' : 'points.total', { kind, nextExpiry, count: totalPoints });
  return sanction ? `${t(`licences.${sanction}`, { kind })}\n${total}` : total;
}

async function answerAmountDue({ session, t }, { summaryService }) {
  const { amountDue, payableAmount } = await summaryService.getSummary(session);
  const text = amountDue > 0 ? t('amountDue.total', { amount: amountDue }) : t('amountDue.none');
  if (session.isForeignOrEntity) {
    return { text: `${text}\n${t('amountDue.ticketsOnly')}`, screens: ['Tickets', 'RestrictionNotice'] };
  }
  return { text, screens: payableAmount > 0 ? ['Checkout', 'Tickets'] : ['Tickets'] };
}

async function answerTickets(context, { ticketService }) {
  const tickets = await ticketService.listUnpaidBills(context.session.userRef);
  return { text: describeBills(tickets, 'tickets', context) };
}

async function answerFuelFees(context, { fuelFeeService }) {
  assertNational(context.session);
  const fuelFees = await fuelFeeService.listUnpaidBills(context.session.userRef);
  return { text: describeBills(fuelFees, 'fuelFees', context) };
}

async function answerPoints({ session, t }, { licenceService }) {
  assertNational(session);
  const licences = await licenceService.listPoints(session.userRef);
  const lines = licences.map((licence) => describePoints(licence, t));
  return { text: joinLines(lines, 'points', t) };
}

async function answerInspections({ session, t, today }, { vehicleService }) {
  assertNational(session);
  const lines = (await vehicleService.listVehicles(session.userRef))
    .filter((vehicle) => vehicle.nextInspection)
    .sort((left, right) => left.nextInspection.localeCompare(right.nextInspection))
    .map((vehicle) => describeInspection(vehicle, { t, today }));
  const canBook = session.mode === 'member' && lines.length > 0;
  return { text: joinLines(lines, 'inspections', t), screens: [canBook ? 'InspectionBooking' : 'Mileage'] };
}

async function answerVehicles({ session, t }, { vehicleService }) {
  assertNational(session);
  const vehicles = await vehicleService.listVehicles(session.userRef);
  const lines = vehicles.map(({ kind, plate }) => t('vehicles.owned', { kind, plate }));
  return { text: joinLines(lines, 'vehicles', t) };
}

async function answerLicences({ session, t }, { licenceService }) {
  assertNational(session);
  assertMember(session);
  const licences = await licenceService.listLicences(session.userRef);
  const lines = licences.map(({ kind, status, expiresAt }) => t(`licences.${status}`, { kind, expiresAt }));
  return { text: joinLines(lines, 'licences', t) };
}

async function answerLearnerPermits({ session, t }, { licenceService }) {
  assertNational(session);
  const permits = await licenceService.listLearnerPermits(session.userRef);
  const lines = permits.map(({ permitNo, status, expiresAt }) =>
    t(`learnerPermits.${status}`, { permitNo, expiresAt }),
  );
  return { text: joinLines(lines, 'learnerPermits', t) };
}

async function answerAppointments({ session, t, locale }, { appointmentService }) {
  assertNational(session);
  const appointments = await appointmentService.listUpcomingAppointments(session);
  const lines = appointments.map(({ type, slotStart, office }) =>
    t('appointments.booked', { type, slotStart, officeName: getLocalizedField(office, 'name', locale) }),
  );
  const text = joinLines(lines, 'appointments', t);
  return { text: session.mode === 'member' ? text : `${text}\n${t('appointments.guestNote')}` };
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
