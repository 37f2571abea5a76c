import { View } from 'react-native';
import { SkeletonBlock, SkeletonCards } from '../../../components/Skeleton';

export function BillSkeleton() {
  return (
    <SkeletonCards>
      <View className="flex-row gap-3">
        <SkeletonBlock className="h-6 w-6" />
        <View className="flex-1 gap-2">
          <View className="flex-row justify-between">
            <SkeletonBlock className="h-5 w-2/5" />
            <SkeletonBlock className="h-5 w-1/4" />
          </View>
          <SkeletonBlock className="h-3.5 w-3/4" />
          <SkeletonBlock className="h-3.5 w-3/5" />
          <SkeletonBlock className="h-6 w-1/3" />
        </View>
      </View>
    </SkeletonCards>
  );
}
