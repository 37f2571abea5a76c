import { getCalendarEventKey } from '../appointments/describeAppointment';
import { getMessageEventKey } from './describeMessage';

it("gives an appointment's reminder the calendar event of the appointment", () => {
  const appointment = { id: 'appointment-1', slotStart: '2027-01-12T01:30:00.000Z' };
  const message = { id: 'message-1', appointmentId: appointment.id, eventStart: appointment.slotStart };

  expect(getMessageEventKey(message)).toEqual(getCalendarEventKey(appointment));
});
