import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { t } from '@/i18n';
import { createStyles, radii, spacing, useTheme } from '@/theme';
import { MAX_POINTS, SCORE_PARTS } from '@/utils/fitScore/points';
import type { Match } from '@/utils/fitScore/types';

import { getFitColor } from './fitColor';

export function ScoreBreakdown({ points }: Pick<Match, 'points'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.parts}>
      {SCORE_PARTS.map((part) => {
        const ratio = points[part] / MAX_POINTS[part];
        const values = {
          part: t(`studio.matches.part.${part}`),
          points: points[part],
          maximum: MAX_POINTS[part],
        };
        const fill = { flex: ratio, backgroundColor: colors[getFitColor(ratio)] };
        return (
          <View key={part} style={[styles.part, isLargeText && styles.widePart]}>
            <View style={styles.track}>
              <View style={[styles.fill, fill]} />
              <View style={{ flex: 1 - ratio }} />
            </View>
            <Text
              variant="caption"
              color="foregroundMuted"
              accessibilityLabel={t('studio.matches.partLabel', values)}
              style={styles.label}
            >
              {t('studio.matches.partPoints', values)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  part: { flexGrow: 1, gap: spacing.xs },
  widePart: { flexBasis: '45%' },
  track: {
    height: 4,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { borderRadius: radii.pill },
  label: { fontSize: 12, lineHeight: 16 },
}));
