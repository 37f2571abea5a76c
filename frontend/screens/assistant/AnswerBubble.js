import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { buildPhoneUrl, HOTLINE_NUMBER } from '../../utils/contacts';

const BUBBLE_CLASS = 'self-start rounded-2xl rounded-bl border border-border bg-surface p-4';

/** @param {{ turn: import('../../stores/chatStore').ChatTurn }} props */
export function AnswerBubble({ turn, onSend }) {
  const { t } = useLocale();
  return (
    <View className={`w-[85%] gap-2 ${BUBBLE_CLASS}`}>
      {turn.text.split('\n').map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {turn.links.map(({ screen }) => (
        <AnswerAction
          key={screen}
          icon={SCREEN_ICONS[screen]}
          label={t(`assistant.links.${screen}`)}
          onPress={() => openScreen(screen)}
        />
      ))}
      {turn.suggestions.map((text) => (
        <AnswerAction key={text} icon="chatbubble-outline" label={text} onPress={() => onSend({ text })} />
      ))}
      {turn.isFallback && (
        <AnswerAction
          icon="call-outline"
          label={t('assistant.callHotline')}
          onPress={() => openExternalUrl(buildPhoneUrl(HOTLINE_NUMBER))}
        />
      )}
    </View>
  );
}

export function PendingAnswerBubble() {
  return (
    <Skeleton>
      <View className={`h-12 flex-row items-center gap-1.5 ${BUBBLE_CLASS}`}>
        <View className="h-2 w-2 rounded-full bg-muted" />
        <View className="h-2 w-2 rounded-full bg-muted opacity-70" />
        <View className="h-2 w-2 rounded-full bg-muted opacity-40" />
      </View>
    </Skeleton>
  );
}

function AnswerAction({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-surfaceSubtle px-3 py-2 active:opacity-70"
    >
      <Icon name={icon} size={20} />
      <Text variant="small" weight="bold" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Pressable>
  );
}
