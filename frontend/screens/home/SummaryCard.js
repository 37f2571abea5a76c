import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { RoadCard } from '../../components/RoadCard';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { formatMoney, joinDetails } from '../../utils/formatters';

/** @param {{ summary: import('../../services/api-types').components['schemas']['Summary'] }} props */
export function SummaryCard({ summary: { amountDue, payableAmount, ticketCount, fuelFeeCount } }) {
  const { t } = useLocale();
  if (amountDue === 0) {
    return <NothingDueCard />;
  }

  const counts = joinDetails(
    ticketCount > 0 && t('home.summary.ticketCount', { count: ticketCount }),
    fuelFeeCount > 0 && t('home.summary.fuelFeeCount', { count: fuelFeeCount }),
  );
  const canPay = payableAmount > 0;
  return (
    <RoadCard className="items-start gap-3">
      <View accessible className="self-stretch">
        <Text variant="small" color="onInverseMuted">
          {t('home.summary.amountDue')}
        </Text>
        <Figure value={formatMoney(amountDue)} color="onInverse" />
        <Text variant="small" color="onInverseMuted">
          {counts}
        </Text>
      </View>
      <Button
        label={t(canPay ? 'home.summary.pay' : 'home.summary.viewDetails')}
        variant="accent"
        onPress={() => openScreen(canPay || ticketCount === 0 ? 'Checkout' : 'Tickets')}
      />
    </RoadCard>
  );
}

function NothingDueCard() {
  const { t } = useLocale();
  return (
    <RoadCard accessible className="min-h-36 justify-between gap-3">
      <Icon name="shield-checkmark-outline" size={32} color="accent" />
      <View className="w-2/3 gap-1">
        <Text variant="title" color="onInverse">
          {t('home.summary.nothingDue')}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {t('home.summary.nothingDueDetail')}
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
