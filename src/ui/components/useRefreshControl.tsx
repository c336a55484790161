import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useColors } from '@/ui/theme';

/** Returns a list's `refreshControl`, which shows its spinner until `refresh` settles. */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
