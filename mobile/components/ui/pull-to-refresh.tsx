import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/hooks/ui/colors';

/** Spins only for a pull, never for a refetch in the background. Browsers have no such gesture. */
export function usePullToRefresh(
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const colors = useColors();
  if (!refresh || Platform.OS === 'web') return undefined;
  const pull = async (): Promise<void> => {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={colors.quiet} />;
}
