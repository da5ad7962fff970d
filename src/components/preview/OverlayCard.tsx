import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { announce } from '@/hooks/common/useAnnouncement';
import { createStyles, radii, spacing } from '@/theme';

import { MAX_OVERLAY_FONT_SCALE } from './layout';

interface OverlayCardProps extends PropsWithChildren {
  title: string;
  /** Sets `title` in the sans-serif face, whose feet and inch marks are easier to read. */
  isMeasurement?: boolean;
  message?: string;
}

/** A result or problem shown over the room and announced; `children` are its actions. */
export function OverlayCard({ title, isMeasurement, message, children }: OverlayCardProps) {
  const styles = useStyles();

  useEffect(() => announce(message ? `${title}. ${message}` : title), [title, message]);

  return (
    <View style={styles.card}>
      <Text
        role="heading"
        variant={isMeasurement ? 'price' : 'title'}
        align="center"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
      >
        {title}
      </Text>
      {message && (
        <Text color="foregroundMuted" align="center" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
