function createInspectionNotice({ kind, plate, nextInspection, inspectionDeadline }, today) {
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
  };
}

export async function summarizeVehicles({ session, today }, { vehicleService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const vehicles = await vehicleService.listVehicles(session.userRef);
  return {
    notices: vehicles
      .filter(({ inspectionNoticeDate }) => inspectionNoticeDate && inspectionNoticeDate <= today)
      .map((vehicle) => createInspectionNotice(vehicle, today)),
    upcomingDates: vehicles.map(({ nextInspection }) => ({ type: 'inspection_due', date: nextInspection })),
  };
}
