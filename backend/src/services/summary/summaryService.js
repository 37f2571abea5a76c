import { getTaipeiDate } from '../../utils/time.js';
import { summarizeAppointments } from './appointmentSummary.js';
import { summarizeBills } from './billSummary.js';
import { summarizeLicences } from './licenceSummary.js';
import { summarizeMarkers } from './markerSummary.js';
import { summarizeMember } from './memberSummary.js';
import { mergeUpcomingDates } from './upcomingDates.js';
import { summarizeVehicles } from './vehicleSummary.js';

// A contributor takes `{ session, today }` and the services, and returns its fields of the summary, its
// `notices` and its `upcomingDates`. It leaves out whatever the session may not see.
const CONTRIBUTORS = [
  // Notices of equal urgency keep this order.
  summarizeBills,
  summarizeVehicles,
  summarizeLicences,
  summarizeAppointments,
  summarizeMember,
  summarizeMarkers,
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

export function createSummaryService({ clock, ...services }) {
  return {
    async getSummary(session) {
      const context = { session, today: getTaipeiDate(clock.now()) };
      const contributions = await Promise.all(CONTRIBUTORS.map((summarize) => summarize(context, services)));
      const notices = contributions.flatMap((contribution) => contribution.notices ?? []).sort(compareUrgency);
      return Object.assign({}, ...contributions, {
        notices: notices.slice(0, MAX_NOTICE_COUNT),
        upcomingDates: mergeUpcomingDates(contributions, context.today),
      });
    },
  };
}
