import { FormikProvider } from 'formik';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { DiscardChangesDialog } from '@/components/common/DiscardChangesDialog';
import { FormikTextField } from '@/components/common/FormikTextField';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useReviewForm } from '@/hooks/reviews/useReviewForm';
import type { ReviewAttachment } from '@/hooks/reviews/useReviewPhotos';
import { t } from '@/i18n';
import type { OwnReview, ReviewableLine } from '@/services/api/generatedApi';
import { formatBodyHint } from '@/utils/reviewForm';

import { PhotoAttachments } from './PhotoAttachments';
import { RefusedPhotoNotice } from './RefusedPhotoNotice';
import { ReviewedRug } from './ReviewedRug';
import { StarInput } from './StarInput';

/** A taller field would push the caret under the keyboard; this one scrolls instead. */
const MAX_BODY_INPUT_HEIGHT = 180;

interface ReviewEditorProps {
  line: ReviewableLine;
  onSubmitted: (review: OwnReview) => void;
}

function formatUploadStatus(attachments: ReviewAttachment[]): string | undefined {
  const index = attachments.findIndex(({ progress }) => progress !== undefined);
  if (index === -1) return undefined;
  return t('reviews.form.uploading', { number: index + 1, total: attachments.length });
}

export function ReviewEditor({ line, onSubmitted }: ReviewEditorProps) {
  const { formik, photos, submitError } = useReviewForm(line.orderLineId, onSubmitted);
  const { values, isSubmitting, submitForm } = formik;
  const isLargeText = useIsLargeText();
  const photoCount = photos.attachments.length;
  const uploadStatus = formatUploadStatus(photos.attachments);
  useAnnouncement(uploadStatus);

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<StackHeader title={t('reviews.form.title')} />}
        bottomBar={
          <>
            <RefusedPhotoNotice attachments={photos.attachments} onRemove={photos.removePhoto} />
            {submitError && <Notice tone="error" message={submitError} />}
            <Button
              label={uploadStatus ?? t('reviews.form.submit')}
              loading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <ReviewedRug line={line} />
        <StarInput disabled={isSubmitting} />
        <FormikTextField
          multiline
          name="body"
          label={t('reviews.form.body')}
          placeholder={t('reviews.form.bodyPlaceholder')}
          hint={formatBodyHint(values.body)}
          readOnly={isSubmitting}
          style={[styles.bodyInput, isLargeText && styles.largeTextBodyInput]}
        />
        <PhotoAttachments photos={photos} disabled={isSubmitting} />
        <Text variant="caption" color="foregroundMuted">
          {t('reviews.form.publicNotice')}
        </Text>
        {/* The draft omits photos: the system may delete a picker's files at any time. */}
        <DiscardChangesDialog
          hasUnsavedChanges={photoCount > 0}
          title={t('reviews.form.discardPhotosTitle', { count: photoCount })}
          message={t('reviews.form.discardPhotosMessage')}
        />
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  bodyInput: { maxHeight: MAX_BODY_INPUT_HEIGHT },
  largeTextBodyInput: { minHeight: MAX_BODY_INPUT_HEIGHT },
});
