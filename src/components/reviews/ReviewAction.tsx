import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { RatingStars } from '@/components/common/RatingStars';
import { Text } from '@/components/common/Text';
import { t } from '@/i18n';
import type { ReviewableLine } from '@/services/api/generatedApi';
import { createStyles, radii, sizes, spacing } from '@/theme';

/** Write Review for a delivered line, or the status of the review that it already has. */
export function ReviewAction({ line }: { line: ReviewableLine }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { orderLineId, rugId, review } = line;
  const openReview = () => navigation.navigate('WriteReview', { orderLineId, rugId });

  if (!review) {
    return (
      <Button
        compact
        variant="secondary"
        icon={PenLine}
        label={t('reviews.write')}
        aria-label={t('reviews.writeFor', { name: line.rugName })}
        onPress={openReview}
      />
    );
  }
  return (
    <PressableScale role="link" onPress={openReview} style={styles.status}>
      <View style={styles.summary}>
        <Text variant="bodyStrong">{t(`reviews.status.${review.status}.label`)}</Text>
        <RatingStars rating={review.stars} />
      </View>
      <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
