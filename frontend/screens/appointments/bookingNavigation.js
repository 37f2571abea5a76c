import { navigationRef, openScreen } from '../../navigation/navigationRef';

const BOOKING_FLOW_SCREENS = ['Booking', 'InspectionBooking', 'BookingConfirmation', 'AppointmentDetail'];

export const openAppointment = ({ id }) => openScreen('AppointmentDetail', { appointmentId: id });

/** Opens the booking form for `type`. Pass an appointment to start from its office and vehicle. */
export function openBooking({ type, officeId, plate, kind }, replacesId) {
  if (type === 'inspection') {
    openScreen('InspectionBooking', { officeId, plate, kind, replacesId });
  } else {
    openScreen('Booking', { type, officeId, replacesId });
  }
}

/** Also closes the form and the replaced booking's details, so that Back returns to where the user started. */
export function openConfirmation({ id }) {
  const previousRoutes = navigationRef.getRootState().routes.filter(({ name }) => !BOOKING_FLOW_SCREENS.includes(name));
  navigationRef.reset({
    index: previousRoutes.length,
    routes: [...previousRoutes, { name: 'BookingConfirmation', params: { appointmentId: id } }],
  });
}
