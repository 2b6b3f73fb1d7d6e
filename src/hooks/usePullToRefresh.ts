import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

/** Returns RefreshControl props that show the spinner until `refresh` settles. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    colors: [colors.primary],
    tintColor: colors.primary,
    progressBackgroundColor: colors.card,
  };
}
