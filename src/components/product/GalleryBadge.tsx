import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { createStyles, MAX_HEADER_FONT_SCALE, radii, spacing } from '@/theme';

export function GalleryBadge({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.glass,
  },
}));
