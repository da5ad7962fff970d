import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { ReviewAttachment } from '@/hooks/reviews/useReviewPhotos';
import { t } from '@/i18n';
import { createStyles, radii, spacing } from '@/theme';

interface AttachmentTileProps {
  attachment: ReviewAttachment;
  /** Counted from 1. */
  photoNumber: number;
  /** Absent while the review is being sent. */
  onRemove?: () => void;
}

export function AttachmentTile({ attachment, photoNumber, onRemove }: AttachmentTileProps) {
  const styles = useStyles();
  const label = t('reviews.form.attachedPhoto', { number: photoNumber });
  const percent = Math.round(100 * (attachment.key ? 1 : (attachment.progress ?? 0)));
  return (
    <View style={styles.tile}>
      <Image
        accessible
        accessibilityLabel={label}
        source={attachment.photo.uri}
        style={[styles.image, attachment.refusalReason !== undefined && styles.refusedImage]}
      />
      {onRemove ? (
        <IconButton
          compact
          variant="glass"
          icon={X}
          label={t('reviews.form.removePhoto', { number: photoNumber })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: '23%', flexShrink: 1, aspectRatio: 1 },
  image: { flex: 1, borderRadius: radii.md, backgroundColor: colors.imageBackground },
  refusedImage: { borderWidth: 2, borderColor: colors.error },
  removeButton: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  track: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    height: 8,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  bar: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
