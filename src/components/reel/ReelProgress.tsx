import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createStyles, radii, withAlpha } from '@/theme';

export function ReelProgress({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View aria-hidden style={styles.track}>
      <Animated.View testID="reel-progress" style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.foreground, 0.3),
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.foreground },
}));
