import { filterByPlate } from '../../utils/plates.js';
import { describeBills, describeInspection, getLocalizedField } from './recordDescriptions.js';

async function findTicket(ticketNos, session, ticketService) {
  for (const ticketNo of ticketNos) {
    try {
      return await ticketService.getBill(session.userRef, ticketNo);
    } catch (error) {
      if (error.apiCode !== 'not_found') {
        throw error;
      }
    }
  }
  return null;
}

async function lookUpTicket(ticketNos, { session, t, locale }, { ticketService }) {
  const ticket = await findTicket(ticketNos, session, ticketService);
  if (!ticket) {
    return null;
  }
  const { ticketNo, issuedAt, balance, dueDate } = ticket;
  const offence = getLocalizedField(ticket, 'offence', locale);
  const place = getLocalizedField(ticket, 'place', locale);
  const status = ticket.isVoided ? 'withdrawn' : ticket.status;
  const lines = [
    t('lookup.ticket', { ticketNo, offence, issuedAt, place }),
    t(`lookup.ticketStatuses.${status}`, { balance, dueDate }),
  ];
  return { text: lines.join('\n'), links: [{ screen: 'TicketDetail', params: { ticketNo } }] };
}

/** A plate is the person's if it is on one of their vehicles or unpaid tickets. A restricted session sees only tickets. */
async function lookUpPlate(typedPlates, context, { ticketService, fuelFeeService, vehicleService }) {
  if (typedPlates.length === 0) {
    return null;
  }
  const { userRef, isForeignOrEntity } = context.session;
  const tickets = (await ticketService.listUnpaidBills(userRef)).filter((ticket) => ticket.plate);
  const ownVehicles = isForeignOrEntity ? [] : await vehicleService.listVehicles(userRef);
  const ownPlates = [...new Set([...ownVehicles, ...tickets].map(({ plate }) => plate))].map((plate) => ({ plate }));
  const plate = typedPlates.flatMap((typedPlate) => filterByPlate(ownPlates, typedPlate))[0]?.plate;
  if (!plate) {
    return null;
  }

  const hasPlate = (record) => record.plate === plate;
  const vehicles = ownVehicles.filter(hasPlate);
  const ticketLines = [
    context.t('lookup.plate', { plate }),
    describeBills(tickets.filter(hasPlate), 'tickets', context),
  ];
  if (vehicles.length === 0) {
    return { text: ticketLines.join('\n'), links: [{ screen: 'Tickets' }] };
  }
  const fuelFees = await fuelFeeService.listUnpaidBills(userRef);
  const lines = [
    ...ticketLines,
    describeBills(fuelFees.filter(hasPlate), 'fuelFees', context),
    ...vehicles.filter((vehicle) => vehicle.nextInspection).map((vehicle) => describeInspection(vehicle, context)),
  ];
  return {
    text: lines.join('\n'),
    links: vehicles.map(({ kind }) => ({ screen: 'Vehicle', params: { plate, kind } })),
  };
}

/**
 * Describes the person's own ticket or plate that the question names, or returns null.
 *
 * @param {ReturnType<import('./questionText.js').findIdentifiers>} identifiers
 */
export async function lookUpRecord({ ticketNoCandidates, plateCandidates }, context, services) {
  return (await lookUpTicket(ticketNoCandidates, context, services)) ?? lookUpPlate(plateCandidates, context, services);
}
