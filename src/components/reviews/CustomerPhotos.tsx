import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { usePhotoReviews } from '@/hooks/reviews/useReviews';
import { radii, spacing } from '@/theme';

import { ReviewPhotoRow } from './ReviewPhotoRow';

const THUMBNAIL_SIZE = 104;

/** A rug's newest customer photos. If they fail to load, the reviews show without them. */
export function CustomerPhotos({ rugId }: { rugId: string }) {
  const { currentData, isLoading } = usePhotoReviews(rugId);
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton height={THUMBNAIL_SIZE} radius={radii.md} />
      </SkeletonGroup>
    );
  }
  return (
    <ReviewPhotoRow
      reviews={currentData?.items ?? []}
      thumbnailSize={THUMBNAIL_SIZE}
      bleed={spacing.page}
    />
  );
}
