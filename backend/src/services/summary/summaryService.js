import { getTaipeiDate } from '../../utils/time.js';
import { summarizeAppointments } from './appointmentSummary.js';
import { summarizeBills } from './billSummary.js';
import { summarizeLicences } from './licenceSummary.js';
import { summarizeMarkers } from './markerSummary.js';
import { summarizeMember } from './memberSummary.js';
import { mergeNotices } from './mergeNotices.js';
import { mergeUpcomingDates } from './upcomingDates.js';
import { summarizeVehicles } from './vehicleSummary.js';

// A contributor takes `{ session, today }` and the services, and returns its fields of the summary, its
// `notices` and its `upcomingDates`. It leaves out whatever the session may not see.
const CONTRIBUTORS = [
  summarizeBills,
  summarizeVehicles,
  summarizeLicences,
  summarizeAppointments,
  summarizeMember,
  summarizeMarkers,
];

export function createSummaryService({ clock, ...services }) {
  return {
    async getSummary(session) {
      const context = { session, today: getTaipeiDate(clock.now()) };
      const contributions = await Promise.all(CONTRIBUTORS.map((summarize) => summarize(context, services)));
      return Object.assign({}, ...contributions, {
        notices: mergeNotices(contributions),
        upcomingDates: mergeUpcomingDates(contributions, context.today),
      });
    },
  };
}
