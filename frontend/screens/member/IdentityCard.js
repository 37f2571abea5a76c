import { View } from 'react-native';
import { RoadCard } from '../../components/RoadCard';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';

/** @param {{ session: import('../../services/api-types').components['schemas']['Session'] }} props */
export function IdentityCard({ session }) {
  const { t } = useLocale();
  return (
    <RoadCard accessible className="min-h-36 justify-between gap-4">
      <Text variant="small" color="onInverseMuted">
        {t(`member.modes.${session.mode}`)}
      </Text>
      <View className="w-3/4">
        <Text variant="title" color="onInverse">
          {session.name}
        </Text>
        <Text variant="small" color="onInverseMuted">
          {session.maskedNationalId}
        </Text>
      </View>
    </RoadCard>
  );
}
