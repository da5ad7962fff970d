import { Notice } from '@/components/common/Notice';
import type { ReviewAttachment } from '@/hooks/reviews/useReviewPhotos';
import { t } from '@/i18n';
import type { Photo } from '@/services/photos';

interface RefusedPhotoNoticeProps {
  attachments: ReviewAttachment[];
  onRemove: (photo: Photo) => void;
}

/** Has its own remove action, because the photo's tile can be scrolled out of view. */
export function RefusedPhotoNotice({ attachments, onRemove }: RefusedPhotoNoticeProps) {
  const index = attachments.findIndex(({ refusalReason }) => refusalReason !== undefined);
  const reason = attachments[index]?.refusalReason;
  if (!reason) return null;
  return (
    <Notice
      tone="error"
      message={t('reviews.form.photoRefused', { number: index + 1, reason })}
      actionLabel={t('reviews.form.removeRefusedPhoto')}
      onActionPress={() => onRemove(attachments[index].photo)}
    />
  );
}
