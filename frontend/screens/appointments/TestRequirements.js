import { Banner } from '../../components/Banner';
import { useTestEligibility } from '../../hooks/useAppointments';
import { useLocale } from '../../locales/useLocale';
import { listUnmetRequirements } from '../../utils/testEligibility';

/**
 * What the licence test `type` needs, checked against the person's records for `date` once they have loaded.
 * It only warns, because driving schools are exempt.
 */
export function TestRequirements({ type, date, isWarningOnly = false }) {
  const { t, formatDate } = useLocale();
  const { data: eligibility } = useTestEligibility();
  const unmetRequirements = eligibility ? listUnmetRequirements(eligibility, type, date) : [];

  if (unmetRequirements.length > 0) {
    const lines = unmetRequirements.map((unmet) =>
      t(`appointments.requirements.${unmet.code}`, { date: formatDate(unmet.date) }),
    );
    return <Banner tone="warning" title={t('appointments.requirements.unmet')} message={lines.join('\n')} />;
  }
  if (isWarningOnly) {
    return null;
  }
  return (
    <Banner
      tone={eligibility ? 'success' : 'info'}
      title={t(eligibility ? 'appointments.requirements.met' : 'appointments.requirements.unchecked')}
      message={t(`appointments.requirements.${type}`)}
    />
  );
}
