import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { QueryScrollView } from '../../components/query/QueryScrollView';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { usePoints } from '../../hooks/useLicences';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { PointEntryList } from './PointEntryList';
import { PointsCard, PointsSkeleton } from './PointsCard';

const BANNER_TONES = { warning: 'warning', suspension: 'danger' };

export function PointsScreen() {
  const { t } = useLocale();
  const query = usePoints();
  const needsOffice = query.data?.items.some(({ sanction, level }) => sanction || level === 'suspension');
  return (
    <Screen>
      <QueryScrollView query={query} errorTitle={t('points.loadError')} skeleton={<PointsSkeleton />}>
        {({ items }) => <PointsContent licences={items} />}
      </QueryScrollView>
      {needsOffice && (
        <Footer>
          <Button label={t('points.findOffice')} onPress={() => openScreen('Offices')} />
        </Footer>
      )}
    </Screen>
  );
}

function PointsContent({ licences }) {
  const { t } = useLocale();
  if (licences.length === 0) {
    return (
      <StatusMessage
        icon={SCREEN_ICONS.Points}
        title={t('points.noLicence.title')}
        message={t('points.noLicence.message')}
      />
    );
  }

  const licencesWithEntries = licences.filter((licence) => licence.entries.length > 0);
  const hasCleanRecord = licencesWithEntries.length === 0 && !licences.some((licence) => licence.sanction);
  return (
    <>
      <PointsReminder licences={licences} />
      {licences.map((licence) => (
        <PointsCard key={licence.kind} licence={licence} />
      ))}
      {licencesWithEntries.map((licence) => (
        <PointEntryList key={licence.kind} licence={licence} />
      ))}
      {hasCleanRecord && (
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
  const warnedLicences = licences.filter(({ sanction, level }) => sanction || level in BANNER_TONES);
  if (warnedLicences.length > 0) {
    return warnedLicences.map((licence) => <LicenceWarning key={licence.kind} licence={licence} />);
  }

  // Points that release 1.0 cached have no `suspensionPoints`.
  const [{ suspensionPoints }] = licences;
  return (
    suspensionPoints && (
      <Banner
        title={t('points.banners.normal.title', { suspensionPoints })}
        message={t('points.banners.normal.message')}
      />
    )
  );
}

function LicenceWarning({ licence }) {
  const { t } = useLocale();
  const { sanction, level, totalPoints, suspensionPoints } = licence;
  const kind = t(`common.vehicleKinds.${licence.kind}`);
  if (sanction) {
    const title = t(`notices.licence_${sanction}.title`, { kind });
    return <Banner tone="danger" title={title} message={t(`points.banners.${sanction}`)} />;
  }
  return (
    <Banner
      tone={BANNER_TONES[level]}
      title={t('points.banners.total', { kind, totalPoints })}
      message={t(`points.banners.${level}`, { suspensionPoints })}
    />
  );
}
