import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

import { useExclusiveAction } from './useExclusiveAction';

/** Props for a `RefreshControl`, which spins only for a pull and not for a background refetch. */
export function usePullToRefresh(refetch: () => unknown): RefreshControlProps {
  const { colors } = useTheme();
  const [onRefresh, refreshing] = useExclusiveAction(async () => void (await refetch()));
  return {
    refreshing,
    onRefresh,
    tintColor: colors.foregroundMuted,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
