// The app schedules no more local notifications than this.
const MAX_DATE_COUNT = 60;

/** Returns the contributors' distinct `upcomingDates` from `today` on, earliest first. */
export function mergeUpcomingDates(contributions, today) {
  const entries = contributions
    .flatMap((contribution) => contribution.upcomingDates ?? [])
    .filter(({ date }) => date !== null && date >= today)
    .map((upcomingDate) => [`${upcomingDate.date} ${upcomingDate.type}`, upcomingDate]);
  return [...new Map(entries).values()]
    .sort((left, right) => left.date.localeCompare(right.date))
    .slice(0, MAX_DATE_COUNT);
}
