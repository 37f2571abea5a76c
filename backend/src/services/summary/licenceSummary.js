import { addCalendarDays } from '../../utils/time.js';
import { EXPIRY_NOTICE_DAY_COUNT } from '../licenceService.js';

function createSanctionNotice({ kind, sanction }) {
  const type = `licence_${sanction}`;
  return { id: `${type}:${kind}`, type, severity: 'danger', screen: 'Points', kind };
}

function createPointsNotice({ kind, level, totalPoints, suspensionPoints }) {
  const type = 'points_warning';
  const severity = level === 'suspension' ? 'danger' : 'warning';
  return { id: `${type}:${kind}`, type, severity, screen: 'Points', kind, points: totalPoints, suspensionPoints };
}

function createExpiryNotice({ kind, status, expiresAt }) {
  const isExpired = status === 'expired';
  const type = isExpired ? 'licence_expired' : 'licence_expiring';
  const severity = isExpired ? 'danger' : 'warning';
  return { id: `${type}:${kind}`, type, severity, screen: 'Offices', kind, date: expiresAt };
}

function createPermitNotice({ permitNo, expiresAt }) {
  const type = 'permit_expiring';
  return { id: `${type}:${permitNo}`, type, severity: 'warning', screen: 'LearnerPermit', date: expiresAt };
}

/** A later permit or a licence of the same class replaces a permit. */
function isSuperseded(permit, permits, licences) {
  return (
    permits.some((other) => other.class === permit.class && other.expiresAt > permit.expiresAt) ||
    licences.some((licence) => licence.class === permit.class && licence.sanction !== 'revoked')
  );
}

export async function summarizeLicences({ session, today }, { licenceService }) {
  if (session.isForeignOrEntity) {
    return {};
  }
  const [licencePoints, licences, permits] = await Promise.all([
    licenceService.listPoints(session.userRef),
    session.mode === 'member' ? licenceService.listLicences(session.userRef) : [],
    licenceService.listLearnerPermits(session.userRef),
  ]);
  const lastNoticeDate = addCalendarDays(today, EXPIRY_NOTICE_DAY_COUNT);
  const isExpiring = ({ status, expiresAt }) => status === 'valid' && expiresAt >= today && expiresAt <= lastNoticeDate;
  const needsPointsWarning = ({ level, sanction }) => level !== 'normal' && sanction !== 'revoked';
  const needsNewLicence = (licence) => licence.status === 'expired' || isExpiring(licence);
  const needsNewPermit = (permit) => isExpiring(permit) && !isSuperseded(permit, permits, licencePoints);

  return {
    notices: [
      ...licencePoints.filter((licence) => licence.sanction).map(createSanctionNotice),
      ...licencePoints.filter(needsPointsWarning).map(createPointsNotice),
      ...licences.filter(needsNewLicence).map(createExpiryNotice),
      ...permits.filter(needsNewPermit).map(createPermitNotice),
    ],
  };
}
