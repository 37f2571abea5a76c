import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Plate } from '../../components/Plate';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { joinLabels, spellOut } from '../../utils/formatters';

export function CoachList({ coaches, onPressCoach }) {
  return (
    <ListCard>
      {coaches.map((coach) => (
        <CoachRow key={coach.plate} coach={coach} onPress={() => onPressCoach(coach)} />
      ))}
    </ListCard>
  );
}

/** Unlike the title of a ListRow, an operator that does not fit beside the plate moves below it. */
function CoachRow({ coach, onPress }) {
  const { localizeField } = useLocale();
  const operator = localizeField(coach, 'operator');
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(spellOut(coach.plate), operator)}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-70"
    >
      <View className="flex-1 items-start gap-1">
        <Plate plate={coach.plate} isCoach />
        <Text weight="bold" className="shrink">
          {operator}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  );
}
