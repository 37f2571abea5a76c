import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RoadCard } from '../../components/RoadCard';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { useSession } from '../../stores/sessionStore';
import { WEBSITE_URL } from '../../utils/contacts';
import { formatMoney, joinDetails } from '../../utils/formatters';

/** @param {{ summary: import('../../services/api-types').components['schemas']['Summary'] }} props */
export function SummaryCard({ summary }) {
  const { isForeignOrEntity } = useSession();
  // A restricted session's summary has no fuel fees.
  const textContext = isForeignOrEntity ? 'ticketsOnly' : undefined;
  return (
    <>
      {summary.amountDue > 0 ? (
        <AmountDueCard summary={summary} textContext={textContext} />
      ) : (
        <NothingDueCard notices={summary.notices} textContext={textContext} />
      )}
      {isForeignOrEntity && <FuelFeeWebsiteLink />}
    </>
  );
}

function AmountDueCard({ summary, textContext }) {
  const { t } = useLocale();
  const { amountDue, payableAmount, counterAmount, ticketCount, fuelFeeCount } = summary;
  const counts = joinDetails(
    ticketCount > 0 && t('home.summary.ticketCount', { count: ticketCount }),
    fuelFeeCount > 0 && t('home.summary.fuelFeeCount', { count: fuelFeeCount }),
  );
  const canPay = payableAmount > 0;
  return (
    <RoadCard className="items-start gap-3">
      <View accessible className="self-stretch">
        <Text variant="small" color="onInverseMuted">
          {t('home.summary.amountDue', { context: textContext })}
        </Text>
        <Figure value={formatMoney(amountDue)} color="onInverse" />
        <Text variant="small" color="onInverseMuted">
          {counts}
        </Text>
        {counterAmount > 0 && (
          <Text variant="small" color="onInverseMuted" className="w-3/4">
            {t('home.summary.counterAmount', {
              context: counterAmount === amountDue ? 'all' : undefined,
              amount: formatMoney(counterAmount),
            })}
          </Text>
        )}
      </View>
      <Button
        label={t(canPay ? 'home.summary.pay' : 'home.summary.viewDetails')}
        variant="accent"
        onPress={() => openScreen(canPay || ticketCount === 0 ? 'Checkout' : 'Tickets')}
      />
    </RoadCard>
  );
}

function FuelFeeWebsiteLink() {
  const { t } = useLocale();
  return (
    <ListCard>
      <ListRow
        icon="water-outline"
        title={t('home.summary.fuelFeesExcluded.title')}
        subtitle={t('home.summary.fuelFeesExcluded.detail')}
        onPress={() => openExternalUrl(WEBSITE_URL)}
      />
    </ListCard>
  );
}

function NothingDueCard({ notices, textContext }) {
  const { t } = useLocale();
  // The default text wishes a safe trip, which is wrong for a person who may not drive.
  const detailContext = notices.some((notice) => notice.severity === 'danger') ? 'danger' : textContext;
  return (
    <RoadCard accessible className="min-h-36 justify-between gap-3">
      <Icon name="shield-checkmark-outline" size={32} color="accent" />
      <View className="w-2/3 gap-1">
        <Text variant="title" color="onInverse">
          {t('home.summary.nothingDue', { context: textContext })}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {t('home.summary.nothingDueDetail', { context: detailContext })}
        </Text>
      </View>
    </RoadCard>
  );
}

export function SummarySkeleton() {
  return (
    <Skeleton>
      <RoadCard className="gap-2">
        <View className="h-4 w-20 rounded-lg bg-road" />
        <View className="h-9 w-44 rounded-lg bg-road" />
        <View className="h-4 w-36 rounded-lg bg-road" />
        <View className="mt-1 h-14 w-28 rounded-2xl bg-road" />
      </RoadCard>
    </Skeleton>
  );
}
