import { addCalendarDays, getTaipeiDate } from '../../utils/time.js';

function createAppointmentNotice({ id, type, status, date }, today) {
  const fields = { id: `appointment:${id}`, screen: 'Appointments', appointmentType: type, date };
  if (status === 'cancelled') {
    return { ...fields, type: 'appointment_withdrawn', severity: 'danger' };
  }
  return { ...fields, type: 'appointment_upcoming', severity: date <= addCalendarDays(today, 1) ? 'warning' : 'info' };
}

export function summarizeAppointments({ session, today, records }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const appointments = records.appointments.map((appointment) => ({
    ...appointment,
    date: getTaipeiDate(new Date(appointment.slotStart)),
  }));
  const { booked = [], cancelled = [] } = Object.groupBy(appointments, ({ status }) => status);
  const notRebooked = cancelled.filter(({ type }) => !booked.some((booking) => booking.type === type));
  return {
    notices: [...notRebooked, ...booked].map((appointment) => createAppointmentNotice(appointment, today)),
    upcomingDates: booked.map(({ date }) => ({ type: 'appointment', date })),
  };
}
