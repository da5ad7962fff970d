import { View } from 'react-native';

import { RoomDrawing } from '@/components/studio/RoomDrawing';
import { createStyles, radii, spacing, useTheme } from '@/theme';

/** A drawn room above its swatches: a preview of what a photo becomes. */
export function SnapIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  const swatchColors = [
    colors.primary,
    colors.foregroundMuted,
    colors.link,
    colors.success,
    colors.warning,
  ];

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.drawing}>
        <RoomDrawing roomType="living_room" />
      </View>
      <View style={styles.swatches}>
        {swatchColors.map((backgroundColor, index) => (
          <View
            key={backgroundColor}
            style={{ flex: swatchColors.length + 1 - index, backgroundColor }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.imageBackground },
  drawing: { aspectRatio: 1.6, padding: spacing.md },
  swatches: { height: spacing.xxl, flexDirection: 'row' },
}));
