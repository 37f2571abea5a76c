import { addCalendarDays, getTaipeiDate } from '../../utils/time.js';

function createAppointmentNotice({ id, type, status, slotStart, kind, plate }, today) {
  const date = getTaipeiDate(slotStart);
  const vehicleKey = type === 'inspection' ? { kind, plate } : {};
  const fields = { id: `appointment:${id}`, screen: 'Appointments', appointmentType: type, date, ...vehicleKey };
  if (status === 'cancelled') {
    return { ...fields, type: 'appointment_withdrawn', severity: 'danger' };
  }
  return { ...fields, type: 'appointment_upcoming', severity: date <= addCalendarDays(today, 1) ? 'warning' : 'info' };
}

export async function summarizeAppointments({ session, today }, { appointmentService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const [booked, withdrawn] = await Promise.all([
    appointmentService.listUpcomingAppointments(session),
    appointmentService.listWithdrawnAppointments(session),
  ]);
  return {
    notices: [...withdrawn, ...booked].map((appointment) => createAppointmentNotice(appointment, today)),
    upcomingDates: booked.map(({ slotStart }) => ({ type: 'appointment', date: getTaipeiDate(slotStart) })),
  };
}
