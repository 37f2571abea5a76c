import { View } from 'react-native';

/** Decorative: the text beside it gives the same count. */
export function QuestionProgress({ fraction }) {
  return (
    <View aria-hidden className="h-1 overflow-hidden rounded-full bg-border">
      <View className="h-1 rounded-full bg-primary" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
