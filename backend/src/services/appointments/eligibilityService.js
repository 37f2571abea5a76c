import { and, eq, gte, sql } from 'drizzle-orm';
import { learnerPermits, people } from '../../db/schema/index.js';
import { getTaipeiDate } from '../../utils/time.js';

// Road Traffic Safety Rules, article 60.
const MINIMUM_AGE = sql`interval '18 years'`;
const MINIMUM_PERMIT_AGE = sql`interval '3 months'`;
// A permit's class is the authority's own text.
const IS_CAR_PERMIT = sql`${learnerPermits.class} !~* '機車|motorcycle'`;

export function createEligibilityService({ database, clock }) {
  const userRefPlaceholder = sql.placeholder('userRef');
  const today = sql`${sql.placeholder('today')}::date`;
  // Never before today, so that the phone's cache does not hold an adult's birth date, which is a sign-in secret.
  const minimumAgeDate = sql`greatest((${people.birthDate} + ${MINIMUM_AGE})::date, ${today})`;

  const selectDates = database
    .select({ minimumAgeDate, newPermitDate: sql`(${minimumAgeDate} + ${MINIMUM_PERMIT_AGE})::date` })
    .from(people)
    .where(eq(people.userRef, userRefPlaceholder))
    .prepare('select_eligibility_dates');
  const selectCarPermitPeriods = database
    .select({ from: sql`(${learnerPermits.issuedAt} + ${MINIMUM_PERMIT_AGE})::date`, until: learnerPermits.expiresAt })
    .from(learnerPermits)
    .where(and(eq(learnerPermits.ownerRef, userRefPlaceholder), IS_CAR_PERMIT, gte(learnerPermits.expiresAt, today)))
    .orderBy(learnerPermits.issuedAt)
    .prepare('select_car_permit_periods');

  return {
    async getTestEligibility(userRef) {
      const parameters = { userRef, today: getTaipeiDate(clock.now()) };
      const [dates] = await selectDates.execute(parameters);
      return { ...dates, carPermitPeriods: await selectCarPermitPeriods.execute(parameters) };
    },
  };
}
