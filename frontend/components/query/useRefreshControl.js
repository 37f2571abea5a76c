import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '../../theme/useColors';

/** A pull-to-refresh control that spins only for the user's own pull, not for polling. */
export function useRefreshControl(refetch) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return <RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} tintColor={colors.muted} />;
}
