import { sql } from 'drizzle-orm';
import { getTaipeiDate } from '../../utils/time.js';
import { summarizeAppointments } from './appointmentSummary.js';
import { summarizeBills } from './billSummary.js';
import { summarizeLicences } from './licenceSummary.js';
import { summarizeMember } from './memberSummary.js';
import { mergeUpcomingDates } from './upcomingDates.js';
import { summarizeVehicles } from './vehicleSummary.js';

// A contributor takes `{ session, today, records }` and the services, and returns its fields of the summary, its
// `notices` and its `upcomingDates`. It leaves out whatever the session may not see.
const CONTRIBUTORS = [
  // Notices of equal urgency keep this order.
  summarizeBills,
  summarizeVehicles,
  summarizeLicences,
  summarizeAppointments,
  summarizeMember,
];

const MAX_NOTICE_COUNT = 20;
const SEVERITY_RANKS = { danger: 1, warning: 2, info: 3 };
const LAST_DATE = '9999-12-31';

function getRank(notice) {
  return notice.type === 'payment_processing' ? 0 : SEVERITY_RANKS[notice.severity];
}

function compareUrgency(left, right) {
  return getRank(left) - getRank(right) || (left.date ?? LAST_DATE).localeCompare(right.date ?? LAST_DATE);
}

export function createSummaryService({ database, clock, ...services }) {
  // One statement reads all the records, because a round trip costs more than any of these subqueries.
  const selectRecords = database
    .select({
      tickets: sql`${services.ticketService.summarySubquery}`,
      fuelFees: sql`${services.fuelFeeService.summarySubquery}`,
      vehicles: sql`${services.vehicleService.summarySubquery}`,
      licences: sql`${services.licenceService.summarySubquery}`,
      appointments: sql`${services.appointmentService.summarySubquery}`,
      member: sql`${services.profileService.summarySubquery}`,
      unreadCount: sql`${services.messageService.summarySubquery}`.mapWith(Number),
    })
    .from(sql`(select) single_row`)
    .prepare('select_summary_records');

  return {
    async getSummary(session) {
      const { userRef, mode } = session;
      const now = clock.now();
      const today = getTaipeiDate(now);
      const [records] = await selectRecords.execute({ userRef, isMember: mode === 'member', now, today });
      const context = { session, today, records };
      const contributions = await Promise.all(CONTRIBUTORS.map((summarize) => summarize(context, services)));
      const notices = contributions.flatMap((contribution) => contribution.notices ?? []).sort(compareUrgency);
      return Object.assign({}, ...contributions, {
        notices: notices.slice(0, MAX_NOTICE_COUNT),
        upcomingDates: session.mode === 'member' ? mergeUpcomingDates(contributions, context.today) : undefined,
      });
    },
  };
}
