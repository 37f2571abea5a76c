import { FlatList, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { MAX_ATTEMPT_COUNT, useMockHistoryStore } from '../../stores/mockHistoryStore';
import { AttemptRow } from './AttemptRow';
import { ScoreTrend } from './ScoreTrend';

export function MockHistoryScreen() {
  const { t } = useLocale();
  const attempts = useMockHistoryStore((state) => state.attempts);
  return (
    <Screen>
      <FlatList
        data={attempts}
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <View className="gap-3">
            <ScoreTrend attempts={attempts} vehicleKind="car" />
            <ScoreTrend attempts={attempts} vehicleKind="motorcycle" />
          </View>
        }
        renderItem={({ item }) => (
          <ListCard>
            <AttemptRow attempt={item} />
          </ListCard>
        )}
        ListFooterComponent={
          <Text variant="small" color="muted" className="text-center">
            {t('mockTest.history.limit', { attemptCount: MAX_ATTEMPT_COUNT })}
          </Text>
        }
      />
    </Screen>
  );
}
