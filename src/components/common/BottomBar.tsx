import { View, type ViewProps } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useToastClearance } from '@/hooks/common/useToastClearance';
import { createStyles, spacing } from '@/theme';

/** Holds a screen's main action, clear of the tab bar or home bar. */
export function BottomBar({ style, ...props }: Omit<ViewProps, 'onLayout'>) {
  const styles = useStyles();
  const { bottom } = useScreenInsets();
  const measureBar = useToastClearance();
  return (
    <View
      onLayout={measureBar}
      style={[styles.bar, { paddingBottom: bottom + spacing.md }, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
