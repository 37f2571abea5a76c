import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { learnerPermits, licences, pointEntries } from '../db/schema/index.js';
import { getTaipeiDate } from '../utils/time.js';
import { computePoints } from './pointRules.js';

export const EXPIRY_NOTICE_DAY_COUNT = 30;

const LICENCE_COLUMNS = {
  kind: licences.kind,
  licenceNo: licences.licenceNo,
  class: licences.class,
  classEn: licences.classEn,
};

// A guest sees penalties, so these two statuses are the only ones that the points reveal.
const SANCTION = sql`case when ${licences.status} in ('suspended', 'revoked') then ${licences.status} end`;

/** `rows` holds one licence, joined with each of its entries. */
function buildLicencePoints(rows, today) {
  const [{ licence }] = rows;
  const entries = rows
    .filter((row) => row.entry)
    .map(({ entry, lastCountedDate }) => ({ ...entry, licenceNo: licence.licenceNo, lastCountedDate }));
  return { ...licence, ...computePoints(entries, today) };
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

  const isEntryOfLicence = and(
    eq(pointEntries.ownerRef, licences.ownerRef),
    eq(pointEntries.kind, licences.kind),
    isNull(pointEntries.voidedAt),
  );
  const selectPointEntries = database
    .select({
      licence: { ...LICENCE_COLUMNS, sanction: SANCTION },
      entry: {
        id: pointEntries.id,
        date: pointEntries.date,
        points: pointEntries.points,
        reason: pointEntries.reason,
        reasonEn: pointEntries.reasonEn,
        expiresAt: pointEntries.expiresAt,
      },
      lastCountedDate: sql`least(${pointEntries.expiresAt}, (${pointEntries.date} + interval '12 months')::date)`,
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
      expiryNoticeDate: sql`${learnerPermits.expiresAt} - ${EXPIRY_NOTICE_DAY_COUNT}::integer`,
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
      const parameters = getParameters(userRef);
      const rowsByKind = Object.groupBy(await selectPointEntries.execute(parameters), (row) => row.licence.kind);
      return Object.values(rowsByKind).map((rows) => buildLicencePoints(rows, parameters.today));
    },
  };
}
