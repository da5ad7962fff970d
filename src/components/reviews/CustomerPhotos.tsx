import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { usePhotoReviews } from '@/hooks/reviews/useReviews';
import { spacing } from '@/theme';

import { CUSTOMER_PHOTO_SIZE, CustomerPhotosSkeleton } from './CustomerPhotosSkeleton';
import { ReviewPhotoRow } from './ReviewPhotoRow';

/** A rug's newest customer photos. If they fail to load, the reviews show without them. */
export function CustomerPhotos({ rugId }: { rugId: string }) {
  const { currentData, isLoading } = usePhotoReviews(rugId);
  if (isLoading) {
    return (
      <SkeletonGroup>
        <CustomerPhotosSkeleton />
      </SkeletonGroup>
    );
  }
  return (
    <ReviewPhotoRow
      reviews={currentData?.items ?? []}
      thumbnailSize={CUSTOMER_PHOTO_SIZE}
      bleed={spacing.page}
    />
  );
}
