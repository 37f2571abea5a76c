// Most serious consequence first. An open payment leads, because it expires within minutes and locks its bills.
const RANKING = [
  'info:payment_processing',
  'danger:licence_revoked',
  'danger:licence_suspended',
  'danger:ticket_overdue',
  'danger:appointment_withdrawn',
  'danger:licence_expired',
  'danger:points_warning',
  'danger:inspection_overdue',
  'danger:fuel_fee_overdue',
  'warning:appointment_upcoming',
  'warning:ticket_due',
  'warning:licence_expiring',
  'warning:inspection_due',
  'warning:points_warning',
  'warning:fuel_fee_due',
  'warning:permit_expiring',
  'info:appointment_upcoming',
  'info:refund_due',
];
// A person can have any number of these. Bills are already totalled, and every other type has at most four.
const GROUPED_TYPES = [
  'payment_processing',
  'appointment_withdrawn',
  'inspection_overdue',
  'inspection_due',
  'permit_expiring',
];

const getRank = ({ severity, type }) => RANKING.indexOf(`${severity}:${type}`);

function compareNotices(left, right) {
  return getRank(left) - getRank(right) || (left.date ?? '').localeCompare(right.date ?? '');
}

/** A group keeps the fields of its earliest notice, which is all that release 1.0 of the app reads. */
function mergeGroup(notices) {
  const [firstNotice] = notices;
  if (!GROUPED_TYPES.includes(firstNotice.type)) {
    return firstNotice;
  }
  const vehicles = firstNotice.vehicles && notices.flatMap((notice) => notice.vehicles);
  return { ...firstNotice, count: notices.length, vehicles };
}

/** Returns the contributors' `notices`, ranked, with one notice for each of `GROUPED_TYPES`. */
export function mergeNotices(contributions) {
  const notices = contributions.flatMap((contribution) => contribution.notices ?? []).sort(compareNotices);
  const groups = Map.groupBy(notices, ({ type, id }) => (GROUPED_TYPES.includes(type) ? type : id));
  return [...groups.values()].map(mergeGroup);
}
