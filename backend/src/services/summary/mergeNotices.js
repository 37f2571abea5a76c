// Most serious consequence first. An open payment leads, because it expires within minutes and locks its bills.
const RANKED_TYPES = [
  'payment_processing',
  'licence_revoked',
  'licence_suspended',
  'ticket_overdue',
  'appointment_withdrawn',
  'licence_expired',
  'inspection_overdue',
  'fuel_fee_overdue',
  'appointment_upcoming',
  'ticket_due',
  'licence_expiring',
  'inspection_due',
  'points_warning',
  'fuel_fee_due',
  'permit_expiring',
  'refund_due',
];
const SEVERITY_RANKS = { danger: 1, warning: 2, info: 3 };
// A person can have any number of these. Bills are already totalled, and every other type has at most four.
const GROUPED_TYPES = [
  'payment_processing',
  'appointment_withdrawn',
  'inspection_overdue',
  'inspection_due',
  'permit_expiring',
];

const getSeverityRank = ({ type, severity }) => (type === 'payment_processing' ? 0 : SEVERITY_RANKS[severity]);

function compareNotices(left, right) {
  return (
    getSeverityRank(left) - getSeverityRank(right) ||
    RANKED_TYPES.indexOf(left.type) - RANKED_TYPES.indexOf(right.type) ||
    (left.date ?? '').localeCompare(right.date ?? '')
  );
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
