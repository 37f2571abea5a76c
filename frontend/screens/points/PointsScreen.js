import { Banner } from '../../components/Banner';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { usePoints } from '../../hooks/useLicences';
import { useLocale } from '../../locales/useLocale';
import { getPointLevel } from '../../utils/points';
import { PointEntryList } from './PointEntryList';
import { PointsCard, PointsSkeleton } from './PointsCard';

const BANNER_TONES = { warning: 'warning', suspension: 'danger' };

export function PointsScreen() {
  const { t } = useLocale();
  const query = usePoints();
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('points.loadError')} skeleton={<PointsSkeleton />}>
        {({ items }) => <PointsContent licences={items} />}
      </QueryScrollView>
    </Screen>
  );
}

function PointsContent({ licences }) {
  const { t } = useLocale();
  if (licences.length === 0) {
    return (
      <StatusMessage
        icon="speedometer-outline"
        title={t('points.noLicence.title')}
        message={t('points.noLicence.message')}
      />
    );
  }

  const licencesWithEntries = licences.filter((licence) => licence.entries.length > 0);
  return (
    <>
      <PointsReminder licences={licences} />
      {licences.map((licence) => (
        <PointsCard key={licence.kind} licence={licence} />
      ))}
      {licencesWithEntries.map((licence) => (
        <PointEntryList key={licence.kind} licence={licence} />
      ))}
      {licencesWithEntries.length === 0 && (
        <StatusMessage
          icon="shield-checkmark-outline"
          tone="success"
          title={t('points.noEntries.title')}
          message={t('points.noEntries.message')}
        />
      )}
    </>
  );
}

/** A warning for each licence that needs one, or else the general reminder. */
function PointsReminder({ licences }) {
  const { t } = useLocale();
  const warnedLicences = licences.filter((licence) => getPointLevel(licence.totalPoints) !== 'normal');
  if (warnedLicences.length === 0) {
    return <Banner title={t('points.banners.normal.title')} message={t('points.banners.normal.message')} />;
  }

  return warnedLicences.map(({ kind, totalPoints }) => {
    const level = getPointLevel(totalPoints);
    return (
      <Banner
        key={kind}
        tone={BANNER_TONES[level]}
        title={t('points.banners.total', { kind: t(`common.vehicleKinds.${kind}`), totalPoints })}
        message={t(`points.banners.${level}`)}
      />
    );
  });
}
