import { addCalendarDays } from '../../utils/time.js';

const WARNING_POINTS = 6;
const SUSPENSION_POINTS = 12;
const EXPIRY_NOTICE_DAY_COUNT = 30;

function createPointsNotice({ kind, totalPoints }) {
  const type = 'points_warning';
  const severity = totalPoints >= SUSPENSION_POINTS ? 'danger' : 'warning';
  return { id: `${type}:${kind}`, type, severity, screen: 'Points', kind, points: totalPoints };
}

function createExpiryNotice({ kind, status, expiresAt }) {
  const isExpired = status === 'expired';
  const type = isExpired ? 'licence_expired' : 'licence_expiring';
  const severity = isExpired ? 'danger' : 'warning';
  return { id: `${type}:${kind}`, type, severity, screen: 'Offices', kind, date: expiresAt };
}

export async function summarizeLicences({ session, today }, { licenceService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const [licencePoints, licences] = await Promise.all([
    licenceService.listPoints(session.userRef),
    session.mode === 'member' ? licenceService.listLicences(session.userRef) : [],
  ]);
  const lastNoticeDate = addCalendarDays(today, EXPIRY_NOTICE_DAY_COUNT);
  const needsRenewal = ({ status, expiresAt }) =>
    status === 'expired' || (status === 'valid' && expiresAt >= today && expiresAt <= lastNoticeDate);

  return {
    notices: [
      ...licencePoints.filter(({ totalPoints }) => totalPoints >= WARNING_POINTS).map(createPointsNotice),
      ...licences.filter(needsRenewal).map(createExpiryNotice),
    ],
  };
}
