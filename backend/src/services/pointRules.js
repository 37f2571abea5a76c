// Penalty Act, article 63.
const WARNING_POINTS = 6;
const SUSPENSION_POINTS = 12;

/** @typedef {{ date: string, points: number, lastCountedDate: string }} Entry A course has negative `points`. */

const sumPoints = (items) => items.reduce((sum, item) => sum + item.points, 0);

function getPointLevel(totalPoints) {
  if (totalPoints >= SUSPENSION_POINTS) {
    return 'suspension';
  }
  return totalPoints >= WARNING_POINTS ? 'warning' : 'normal';
}

function getRemainingPoints(violation, deductions) {
  return violation.points - sumPoints(deductions.filter((deduction) => deduction.violation === violation));
}

/** Assigns each course's points to the violations that were on record at its date, oldest first. */
function listDeductions(entries) {
  const sortedEntries = entries.toSorted((left, right) => left.date.localeCompare(right.date));
  const deductions = [];
  for (const course of sortedEntries.filter((entry) => entry.points < 0)) {
    const violations = sortedEntries.filter(
      (entry) => entry.points > 0 && entry.date <= course.date && course.date <= entry.lastCountedDate,
    );
    let unassignedPoints = -course.points;
    for (const violation of violations) {
      const points = Math.min(unassignedPoints, getRemainingPoints(violation, deductions));
      deductions.push({ course, violation, points });
      unassignedPoints -= points;
    }
  }
  return deductions;
}

/**
 * Totals one licence's `entries` on the date `today`. A deduction lapses with the points that it removed.
 *
 * @param {Entry[]} entries
 */
export function computePoints(entries, today) {
  const isUnexpired = (entry) => entry.lastCountedDate >= today;
  const violations = entries.filter((entry) => entry.points > 0 && isUnexpired(entry));
  const deductions = listDeductions(entries).filter(
    ({ course, violation }) => isUnexpired(course) && isUnexpired(violation),
  );
  const totalPoints = sumPoints(violations) - sumPoints(deductions);
  const [nextExpiry = null] = violations
    .filter((violation) => getRemainingPoints(violation, deductions) > 0)
    .map((violation) => violation.lastCountedDate)
    .sort();

  function addCountedState(entry) {
    if (entry.points >= 0) {
      return { ...entry, isCounted: isUnexpired(entry) };
    }
    const deductedPoints = sumPoints(deductions.filter(({ course }) => course === entry));
    return { ...entry, isCounted: deductedPoints > 0, deductedPoints };
  }

  return {
    totalPoints,
    level: getPointLevel(totalPoints),
    suspensionPoints: SUSPENSION_POINTS,
    nextExpiry,
    entries: entries.map(addCountedState),
  };
}
