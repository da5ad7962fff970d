import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useScreenInsets } from '@/hooks/common/useScreenInsets';
import { createStyles, durationsMs, sizes, spacing } from '@/theme';

/** A header row over a full-bleed picture. `solid` fades in a background for scrolled content. */
export function FloatingHeader({ solid, children }: PropsWithChildren<{ solid: boolean }>) {
  const styles = useStyles();
  const { top } = useScreenInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(solid ? 1 : 0, { duration: durationsMs.fast }),
  }));

  return (
    <View style={[styles.header, { paddingTop: top }, !solid && styles.passThrough]}>
      <Animated.View style={[styles.background, fadeStyle]} />
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
}));
