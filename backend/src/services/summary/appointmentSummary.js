import { addCalendarDays, getTaipeiDate } from '../../utils/time.js';

function createAppointmentNotice({ id, type, slotStart }, today) {
  const date = getTaipeiDate(slotStart);
  return {
    id: `appointment_upcoming:${id}`,
    type: 'appointment_upcoming',
    severity: date <= addCalendarDays(today, 1) ? 'warning' : 'info',
    screen: 'Appointments',
    appointmentType: type,
    date,
  };
}

export async function summarizeAppointments({ session, today }, { appointmentService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const appointments = await appointmentService.listUpcomingAppointments(session);
  return {
    notices: appointments.map((appointment) => createAppointmentNotice(appointment, today)),
    upcomingDates: appointments.map(({ slotStart }) => ({ type: 'appointment', date: getTaipeiDate(slotStart) })),
  };
}
