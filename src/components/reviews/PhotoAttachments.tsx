import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';

import { ButtonPair } from '@/components/common/ButtonPair';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useReviewPhotoPicker } from '@/hooks/reviews/useReviewPhotoPicker';
import type { useReviewPhotos } from '@/hooks/reviews/useReviewPhotos';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { MAX_PHOTO_COUNT } from '@/utils/reviewForm';

import { AttachmentTile } from './AttachmentTile';

interface PhotoAttachmentsProps {
  photos: ReturnType<typeof useReviewPhotos>;
  disabled: boolean;
}

export function PhotoAttachments({ photos, disabled }: PhotoAttachmentsProps) {
  const { attachments, addPhotos, removePhoto } = photos;
  const remainingCount = MAX_PHOTO_COUNT - attachments.length;
  const picker = useReviewPhotoPicker(remainingCount, addPhotos);
  const hintKey = remainingCount > 0 ? 'reviews.form.photoHint' : 'reviews.form.photoLimit';

  return (
    <View style={styles.field}>
      <Text variant="caption" color="foregroundMuted">
        {t('reviews.form.photos')}
      </Text>
      {attachments.length > 0 && (
        <View style={styles.tiles}>
          {attachments.map((attachment, index) => (
            <AttachmentTile
              key={attachment.photo.uri}
              attachment={attachment}
              photoNumber={index + 1}
              onRemove={disabled ? undefined : () => removePhoto(attachment.photo)}
            />
          ))}
        </View>
      )}
      {picker.problem === 'unreadable' && (
        <Notice tone="error" message={t('reviews.form.photoUnreadable')} />
      )}
      {picker.problem === 'cameraDenied' && (
        <Notice
          tone="warning"
          message={t('reviews.form.cameraDenied')}
          actionLabel={t('reviews.form.openSettings')}
          onActionPress={picker.openSettings}
        />
      )}
      {remainingCount > 0 && !disabled && (
        <ButtonPair
          actions={[
            {
              label: t('reviews.form.choosePhotos'),
              icon: ImagePlus,
              variant: 'secondary',
              onPress: picker.choosePhotos,
            },
            {
              label: t('reviews.form.takePhoto'),
              icon: Camera,
              variant: 'secondary',
              onPress: picker.takePhoto,
            },
          ]}
        />
      )}
      <Text variant="caption" color="foregroundMuted">
        {t(hintKey, { max: MAX_PHOTO_COUNT })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
