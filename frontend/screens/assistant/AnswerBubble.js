import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { openScreen } from '../../navigation/navigationRef';
import { openExternalUrl } from '../../navigation/openExternalUrl';
import { SCREEN_ICONS } from '../../navigation/screenIcons';
import { buildPhoneUrl, HOTLINE_NUMBER } from '../../utils/contacts';
import { AnswerAction, FooterAction, OtherMatches, SuggestedQuestions } from './AnswerActions';

const BUBBLE_CLASS = 'self-start rounded-2xl rounded-bl border border-border bg-surface p-4';

/** @param {{ turn: import('../../stores/chatStore').ChatTurn }} props */
export function AnswerBubble({ turn, onSend }) {
  const { t } = useLocale();
  const { question, text, source, links, suggestions, otherMatches = [], isFallback } = turn;
  return (
    <View className={`w-[90%] gap-2 ${BUBBLE_CLASS}`}>
      {question && (
        <Text role="heading" weight="bold" aria-label={t('assistant.answeredQuestionLabel', { question })}>
          {question}
        </Text>
      )}
      {text.split('\n').map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {source && (
        <View className="flex-row items-center gap-1.5 pb-1">
          <Icon name="book-outline" size={14} color="muted" />
          <Text variant="caption" color="muted" aria-label={t('assistant.sourceLabel', { source })} className="flex-1">
            {source}
          </Text>
        </View>
      )}
      {links.map(({ screen, params }, index) => (
        <AnswerAction
          key={index}
          icon={SCREEN_ICONS[screen]}
          label={t(`assistant.links.${screen}`, { ...params, context: params?.kind })}
          onPress={() => openScreen(screen, params)}
        />
      ))}
      <SuggestedQuestions questions={suggestions} onSend={onSend} />
      {otherMatches.length > 0 && <OtherMatches questions={otherMatches} onSend={onSend} />}
      {isFallback && (
        <FooterAction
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
