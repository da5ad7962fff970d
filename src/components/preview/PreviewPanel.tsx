import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { useToastClearance } from '@/hooks/common/useToastClearance';
import { createStyles, radii, spacing } from '@/theme';

export function PreviewPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useScreenInsets();
  const measurePanel = useToastClearance();

  return (
    <View
      onLayout={measurePanel}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    gap: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
