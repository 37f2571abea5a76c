import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';

export function AnnouncementScreen({ route }) {
  const { t, localizeField, formatLongDate } = useLocale();
  const { announcement } = route.params;
  return (
    <Screen>
      <ScrollContent>
        <Card className="gap-4">
          <View className="gap-1">
            <Text role="heading" variant="title">
              {localizeField(announcement, 'title')}
            </Text>
            <Text variant="small" color="muted">
              {t('announcements.publishedAt', { date: formatLongDate(announcement.publishedAt) })}
            </Text>
          </View>
          <Divider />
          <Text selectable>{localizeField(announcement, 'body')}</Text>
        </Card>
        <ListCard>
          <ListRow
            icon="business-outline"
            title={localizeField(announcement, 'officeName')}
            subtitle={t('announcements.officeLink')}
            onPress={() => openScreen('OfficeDetail', { officeId: announcement.officeId })}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
