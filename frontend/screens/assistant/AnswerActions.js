import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';

export function AnswerAction({ icon, label, onPress }) {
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

/** A quiet action at the foot of a bubble, for when its content doesn't help. */
export function FooterAction({ icon, label, isExpanded, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="-mb-2 min-h-11 flex-row items-center gap-1.5 active:opacity-70"
    >
      <Icon name={icon} size={16} color="link" />
      <Text variant="small" weight="bold" color="link" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function SuggestedQuestions({ questions, onSend }) {
  return questions.map((text) => (
    <AnswerAction key={text} icon="chatbubble-outline" label={text} onPress={() => onSend({ text })} />
  ));
}

export function OtherMatches({ questions, onSend }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View className="gap-2">
      <FooterAction
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('assistant.otherMatches')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <SuggestedQuestions questions={questions} onSend={onSend} />}
    </View>
  );
}
