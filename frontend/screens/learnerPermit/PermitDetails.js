import { View } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { RoadCard } from '../../components/RoadCard';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { countDaysUntil } from '../../utils/dates';
import { joinDetails, joinLabels, spellOut } from '../../utils/formatters';
import { getPermitStatus } from '../../utils/learnerPermits';

const STATUS_TONES = { valid: 'success', expiring: 'warning', expired: 'danger' };
// At a larger scale, "motorcycle" breaks within the word on a 320-point screen.
const MAX_CLASS_FONT_SCALE = 1.4;

/** @param {{ permit: import('../../utils/learnerPermits').LearnerPermit }} props */
export function PermitDetails({ permit }) {
  const { t, formatLongDate, localizeField } = useLocale();
  const status = getPermitStatus(permit);
  const statusLabel = t(`learnerPermit.status.${status}`);
  const permitClass = localizeField(permit, 'class');
  const spokenNumber = t('learnerPermit.permitNo', { permitNo: spellOut(permit.permitNo) });

  return (
    <>
      <RoadCard accessible aria-label={joinLabels(permitClass, statusLabel, spokenNumber)}>
        <View className="mb-7 flex-row flex-wrap items-center gap-2.5 pr-12">
          <Text variant="small" color="onInverseMuted">
            {t('learnerPermit.documentName')}
          </Text>
          <Pill label={statusLabel} tone={STATUS_TONES[status]} />
        </View>
        <View className="gap-0.5 pr-16">
          <Text variant="title" color="onInverse" maxFontSizeMultiplier={MAX_CLASS_FONT_SCALE}>
            {permitClass}
          </Text>
          <Text variant="small" color="onInverseMuted">
            {t('learnerPermit.permitNo', { permitNo: permit.permitNo })}
          </Text>
        </View>
      </RoadCard>
      <Card className="gap-3.5">
        {status !== 'expired' && <RemainingDays permit={permit} isExpiring={status === 'expiring'} />}
        <DetailRow label={t('learnerPermit.issuedAt')} value={formatLongDate(permit.issuedAt)} />
        <DetailRow label={t('learnerPermit.expiresAt')} value={formatLongDate(permit.expiresAt)} />
      </Card>
    </>
  );
}

function RemainingDays({ permit, isExpiring }) {
  const { t } = useLocale();
  const remainingDayCount = countDaysUntil(permit.expiresAt);
  const totalDayCount = Math.max(countDaysUntil(permit.expiresAt, permit.issuedAt), 1);
  return (
    <View className="mb-1 gap-2">
      <Text variant="title" isTabular>
        {t(remainingDayCount === 0 ? 'learnerPermit.lastDay' : 'learnerPermit.daysLeft', { count: remainingDayCount })}
      </Text>
      <ProgressBar fraction={remainingDayCount / totalDayCount} color={isExpiring ? 'caution' : 'primary'} />
    </View>
  );
}

export function EarlierPermitRow({ permit }) {
  const { t, formatDate, localizeField } = useLocale();
  const title = localizeField(permit, 'class');
  const expiry = t('learnerPermit.expiredOn', { date: formatDate(permit.expiresAt) });
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(permit.permitNo, expiry)}
      label={joinLabels(title, spellOut(permit.permitNo), expiry)}
    />
  );
}

export function PermitSkeleton() {
  return (
    <Skeleton>
      <View className="h-36 rounded-3xl bg-border" />
      <Card className="gap-4">
        <SkeletonBlock className="h-6 w-2/5" />
        <SkeletonBlock className="h-2.5 w-full" />
        <SkeletonBlock className="h-3.5 w-4/5" />
        <SkeletonBlock className="h-3.5 w-4/5" />
      </Card>
    </Skeleton>
  );
}
