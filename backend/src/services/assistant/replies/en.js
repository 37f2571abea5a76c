import { createFormatters } from './formatters.js';

const APPOINTMENT_TYPES = {
  licence_car: 'car licence test',
  licence_moto: 'motorcycle licence test',
  bus_training: 'bus driver training',
  inspection: 'inspection',
};

const { formatDate, formatTime, formatMoney } = createFormatters('en-GB');
const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const en = {
  fallback: "Sorry, I can't answer that. Try one of these, or call the Highway Bureau on 0800-231-035.",
  denials: {
    restricted: 'Foreign nationals and companies can see these records on the vehicle-services website.',
    member_required: 'Sign in with your member account to see these records.',
  },
  describeRemainder: (count) => `And ${count} more.`,
  amountDue: {
    none: 'You have nothing to pay.',
    describeTotal: (amount) => `You have ${formatMoney(amount)} to pay in all.`,
  },
  bills: {
    describeOverdue: (count) => `${count} ${count === 1 ? 'is' : 'are'} overdue.`,
    describeProcessing: (count) => `Payment for ${count} is being confirmed.`,
    describeNextDueDate: (date) => `The next due date is ${formatDate(date)}.`,
  },
  tickets: {
    none: 'You have no unpaid tickets. A new one can take up to 2 months to appear.',
    describeTotal: (count, amount) => `You have ${formatCount(count, 'unpaid ticket')}, for ${formatMoney(amount)}.`,
  },
  fuelFees: {
    none: 'You have no unpaid fuel fees.',
    describeTotal: (count, amount) => `You have ${formatCount(count, 'unpaid fuel fee')}, for ${formatMoney(amount)}.`,
  },
  points: {
    none: 'You have no points on record.',
    describeRecord({ kind, totalPoints, nextExpiry }) {
      const total = `Your ${kind} licence has ${formatCount(totalPoints, 'point')} from the last 12 months.`;
      return totalPoints > 0 ? `${total} The next entry expires on ${formatDate(nextExpiry)}.` : total;
    },
  },
  inspections: {
    none: 'You have no vehicle with an inspection date.',
    describeRecord({ plate, nextInspection, inspectionDeadline, dayCount, isOverdue }) {
      if (isOverdue) {
        return `${plate} is overdue. Its last day was ${formatDate(inspectionDeadline)}.`;
      }
      return dayCount > 0
        ? `${plate} is due on ${formatDate(nextInspection)}, in ${formatCount(dayCount, 'day')}.`
        : `${plate} is due now. You have until ${formatDate(inspectionDeadline)}.`;
    },
  },
  vehicles: {
    none: 'No vehicle is registered to you.',
    describeRecord: ({ kind, plate }) => `You own the ${kind} ${plate}.`,
  },
  licences: {
    none: 'You have no licence on record.',
    describeRecord: ({ kind, status, expiresAt }) =>
      status === 'valid'
        ? `Your ${kind} licence is valid until ${formatDate(expiresAt)}.`
        : `Your ${kind} licence is ${status}.`,
  },
  learnerPermits: {
    none: 'You have no learner permit on record.',
    describeRecord: ({ permitNo, status, expiresAt }) =>
      `Your learner permit ${permitNo} ${status === 'valid' ? 'is valid until' : 'expired on'} ${formatDate(expiresAt)}.`,
  },
  appointments: {
    none: 'You have no upcoming appointments.',
    guestNote: 'Inspection bookings show only when you sign in as a member.',
    describeRecord: ({ type, slotStart, office }) =>
      `Your ${APPOINTMENT_TYPES[type]} is on ${formatDate(slotStart)} at ${formatTime(slotStart)}, at ${office.nameEn ?? office.name}.`,
  },
};
