import { StyleSheet, View } from 'react-native';

import { createStyles, radii, withAlpha } from '@/theme';
import type { Point } from '@/utils/geometry/primitives';

import { TapSurface } from '../TapSurface';

const RING_SIZE = 84;
const DOT_SIZE = 10;

/** Takes taps on the floor, and marks the view's center, where the equivalent button acts. */
export function FloorTarget({ onTap }: { onTap(viewPoint: Point): void }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <TapSurface onTap={onTap} />
      <View style={styles.ring}>
        <View style={styles.dot} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.foreground,
    backgroundColor: withAlpha(colors.background, 0.2),
    boxShadow: shadows.floating,
    // Foreshortened, so that it appears to lie on the floor.
    transform: [{ scaleY: 0.55 }],
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.foreground,
  },
}));
