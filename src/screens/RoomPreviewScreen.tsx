import { QueryBoundary } from '@/components/common/QueryBoundary';
import { PreviewSurface } from '@/components/preview/PreviewSurface';
import { RoomPreview } from '@/components/preview/RoomPreview';
import { RoomPreviewSkeleton } from '@/components/preview/RoomPreviewSkeleton';
import { RugUnavailable } from '@/components/preview/RugUnavailable';
import { useRug } from '@/hooks/catalog/useRug';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';
import { selectVariant } from '@/utils/variants';

export function RoomPreviewScreen({ route }: RootStackScreenProps<'RoomPreview'>) {
  const { rugId, variantId } = route.params;
  const rugQuery = useRug(rugId);

  return (
    <PreviewSurface>
      <QueryBoundary
        query={rugQuery}
        skeleton={<RoomPreviewSkeleton />}
        renderError={(error) => getErrorStatus(error) === 404 && <RugUnavailable />}
      >
        {(rug) => {
          const variant = selectVariant(rug.variants, variantId);
          return variant ? (
            <RoomPreview key={rug.id} initialSelection={{ rug, variant }} />
          ) : (
            <RugUnavailable />
          );
        }}
      </QueryBoundary>
    </PreviewSurface>
  );
}
