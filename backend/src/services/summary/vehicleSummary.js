import { getTaipeiDate } from '../../utils/time.js';

function createInspectionNotice(vehicle, today) {
  const { kind, plate, nextInspection, inspectionDeadline } = vehicle;
  const isOverdue = inspectionDeadline < today;
  const type = isOverdue ? 'inspection_overdue' : 'inspection_due';
  return {
    id: `${type}:${kind}:${plate}`,
    type,
    severity: isOverdue ? 'danger' : 'warning',
    screen: 'Mileage',
    kind,
    plate,
    date: nextInspection,
    deadline: inspectionDeadline,
    vehicles: [vehicle],
  };
}

function isBookedByDeadline(vehicle, appointments) {
  return appointments.some(
    ({ kind, plate, slotStart }) =>
      kind === vehicle.kind && plate === vehicle.plate && getTaipeiDate(slotStart) <= vehicle.inspectionDeadline,
  );
}

export async function summarizeVehicles({ session, today }, { vehicleService, appointmentService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const [vehicles, appointments] = await Promise.all([
    vehicleService.listVehicles(session.userRef),
    session.mode === 'member' ? appointmentService.listUpcomingAppointments(session) : [],
  ]);
  const unbookedVehicles = vehicles.filter((vehicle) => !isBookedByDeadline(vehicle, appointments));
  return {
    notices: unbookedVehicles
      .filter(({ inspectionNoticeDate }) => inspectionNoticeDate && inspectionNoticeDate <= today)
      .map((vehicle) => createInspectionNotice(vehicle, today)),
    upcomingDates: unbookedVehicles.map(({ nextInspection }) => ({ type: 'inspection_due', date: nextInspection })),
  };
}
