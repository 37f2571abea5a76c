import { and, desc, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import { announcements, offices } from '../db/schema/index.js';

const MAX_DISTANCE_KM = 20;
const MAX_ANNOUNCEMENT_COUNT = 10;
const EARTH_RADIUS_KM = 6371;

const lat = sql`${sql.placeholder('lat')}::float8`;
const lng = sql`${sql.placeholder('lng')}::float8`;
const now = sql`${sql.placeholder('now')}::timestamptz`;

// The haversine formula. `least` keeps a rounding error inside the domain of asin.
const distanceKm = sql`2 * ${EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
  sind((${offices.lat} - ${lat}) / 2) ^ 2 + cosd(${lat}) * cosd(${offices.lat}) * sind((${offices.lng} - ${lng}) / 2) ^ 2
)))`;

// The app caches the response, and exact distances to several offices would give away the position.
const roundDistance = (row) => ({ ...row, distanceKm: Math.max(Math.round(row.distanceKm), 1) });

export function createAnnouncementService({ database, clock }) {
  const { id, officeId, title, titleEn, body, bodyEn, publishedAt, expiresAt } = announcements;
  const latest = database
    .select({ id, title, titleEn, body, bodyEn, publishedAt })
    .from(announcements)
    .where(and(eq(officeId, offices.id), lte(publishedAt, now), or(isNull(expiresAt), gt(expiresAt, now))))
    .orderBy(desc(publishedAt), id)
    .limit(MAX_ANNOUNCEMENT_COUNT)
    .as('latest');

  const selectAnnouncements = database
    .select({
      id: latest.id,
      officeId: offices.id,
      officeName: offices.name,
      officeNameEn: offices.nameEn,
      distanceKm,
      title: latest.title,
      titleEn: latest.titleEn,
      body: latest.body,
      bodyEn: latest.bodyEn,
      publishedAt: latest.publishedAt,
    })
    .from(offices)
    .crossJoinLateral(latest)
    .where(lte(distanceKm, MAX_DISTANCE_KM))
    .orderBy(distanceKm, desc(latest.publishedAt), latest.id)
    .limit(MAX_ANNOUNCEMENT_COUNT)
    .prepare('select_announcements');

  const selectNearestOffice = database
    .select({ id: offices.id, name: offices.name, nameEn: offices.nameEn, distanceKm })
    .from(offices)
    .orderBy(distanceKm)
    .limit(1)
    .prepare('select_nearest_office');

  return {
    /** @param {{ lat: number, lng: number }} position */
    async listAnnouncements(position) {
      const items = await selectAnnouncements.execute({ ...position, now: clock.now() });
      if (items.length > 0) {
        return { items: items.map(roundDistance) };
      }
      const [office] = await selectNearestOffice.execute(position);
      return office?.distanceKm > MAX_DISTANCE_KM ? { items, nearestOffice: roundDistance(office) } : { items };
    },
  };
}
