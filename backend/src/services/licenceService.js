import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { learnerPermits, licences, pointEntries } from '../db/schema/index.js';
import { getTaipeiDate } from '../utils/time.js';

const LICENCE_COLUMNS = {
  kind: licences.kind,
  licenceNo: licences.licenceNo,
  class: licences.class,
  classEn: licences.classEn,
};

function sumPoints(entries) {
  const pointSum = entries.filter((entry) => entry.isCounted).reduce((sum, entry) => sum + entry.points, 0);
  // A course's deduction can outlast the points that it removed.
  return Math.max(pointSum, 0);
}

/** `rows` holds one licence, joined with each of its entries. */
function buildLicencePoints(rows) {
  const [{ licence }] = rows;
  const entries = rows
    .filter((row) => row.entry)
    .map(({ entry, isCounted }) => ({ ...entry, licenceNo: licence.licenceNo, isCounted }));
  return { ...licence, totalPoints: sumPoints(entries), entries };
}

export function createLicenceService({ database, clock }) {
  const userRefPlaceholder = sql.placeholder('userRef');
  const today = sql`${sql.placeholder('today')}::date`;
  const getParameters = (userRef) => ({ userRef, today: getTaipeiDate(clock.now()) });

  const selectLicences = database
    .select({
      ...LICENCE_COLUMNS,
      expiresAt: licences.expiresAt,
      // An ordinary licence stays valid after its printed date (Road Traffic Safety Rules, article 52).
      status: licences.status,
    })
    .from(licences)
    .where(eq(licences.ownerRef, userRefPlaceholder))
    .orderBy(licences.kind)
    .prepare('select_licences');

  const isCounted = sql`${pointEntries.expiresAt} >= ${today} and ${pointEntries.date} >= ${today} - interval '12 months'`;
  const isEntryOfLicence = and(
    eq(pointEntries.ownerRef, licences.ownerRef),
    eq(pointEntries.kind, licences.kind),
    isNull(pointEntries.voidedAt),
  );
  const selectPointEntries = database
    .select({
      licence: LICENCE_COLUMNS,
      entry: {
        id: pointEntries.id,
        date: pointEntries.date,
        points: pointEntries.points,
        reason: pointEntries.reason,
        reasonEn: pointEntries.reasonEn,
        expiresAt: pointEntries.expiresAt,
      },
      isCounted,
    })
    .from(licences)
    .leftJoin(pointEntries, isEntryOfLicence)
    .where(eq(licences.ownerRef, userRefPlaceholder))
    .orderBy(licences.kind, desc(pointEntries.date), pointEntries.id)
    .prepare('select_point_entries');

  const selectLearnerPermits = database
    .select({
      permitNo: learnerPermits.permitNo,
      class: learnerPermits.class,
      classEn: learnerPermits.classEn,
      issuedAt: learnerPermits.issuedAt,
      expiresAt: learnerPermits.expiresAt,
      status: sql`case when ${learnerPermits.expiresAt} < ${today} then 'expired' else 'valid' end`,
    })
    .from(learnerPermits)
    .where(eq(learnerPermits.ownerRef, userRefPlaceholder))
    .orderBy(desc(learnerPermits.expiresAt), learnerPermits.permitNo)
    .prepare('select_learner_permits');

  return {
    listLicences: (userRef) => selectLicences.execute(getParameters(userRef)),
    listLearnerPermits: (userRef) => selectLearnerPermits.execute(getParameters(userRef)),

    async listPoints(userRef) {
      const rows = await selectPointEntries.execute(getParameters(userRef));
      return Object.values(Object.groupBy(rows, (row) => row.licence.kind)).map(buildLicencePoints);
    },
  };
}
