import { View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { SCREEN_ICONS } from '../../navigation/screenIcons';

const SUGGESTION_ICONS = {
  tickets: SCREEN_ICONS.Tickets,
  inspection: SCREEN_ICONS.InspectionBooking,
  scam: 'shield-outline',
  objection: 'hand-left-outline',
  licenceTest: SCREEN_ICONS.Appointments,
};

export function ChatWelcome({ banner, onSend }) {
  const { t } = useLocale();
  return (
    <ScrollContent>
      {banner}
      <View className="items-center gap-1 px-4 py-3">
        <IconBadge icon={SCREEN_ICONS.Assistant} tone="accent" size="large" />
        <Text role="heading" variant="title" className="mt-3 text-center">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="muted" className="text-center">
          {t('assistant.welcome.message')}
        </Text>
      </View>
      <ListCard>
        {Object.entries(SUGGESTION_ICONS).map(([name, icon]) => {
          const text = t(`assistant.suggestions.${name}`);
          return <ListRow key={name} icon={icon} title={text} onPress={() => onSend({ text })} />;
        })}
      </ListCard>
      <Text variant="caption" color="muted" className="px-4 text-center">
        {t('assistant.welcome.disclaimer')}
      </Text>
    </ScrollContent>
  );
}
