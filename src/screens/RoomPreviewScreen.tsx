import { QueryBoundary } from '@/components/common/QueryBoundary';
import { PreviewMessage } from '@/components/preview/PreviewMessage';
import { PreviewSurface } from '@/components/preview/PreviewSurface';
import { RoomPreview } from '@/components/preview/RoomPreview';
import { RoomPreviewSkeleton } from '@/components/preview/RoomPreviewSkeleton';
import { useRug } from '@/hooks/useRug';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { findClosestSize } from '@/utils/roomPreview';

/** Without a `variantId`, the preview opens near the most common living-room size. */
const DEFAULT_SIZE = { widthCm: 160, lengthCm: 230 };

export function RoomPreviewScreen({ route }: RootStackScreenProps<'RoomPreview'>) {
  const { rugId, variantId } = route.params;
  const rugQuery = useRug(rugId);

  return (
    <PreviewSurface>
      <QueryBoundary query={rugQuery} skeleton={<RoomPreviewSkeleton />}>
        {(rug) => {
          const variant =
            rug.variants.find(({ id }) => id === variantId) ??
            findClosestSize(rug.variants, DEFAULT_SIZE);
          return variant ? (
            <RoomPreview key={rug.id} initialSelection={{ rug, variant }} />
          ) : (
            <PreviewMessage
              title={t('preview.unavailable.title')}
              message={t('preview.unavailable.message')}
            />
          );
        }}
      </QueryBoundary>
    </PreviewSurface>
  );
}
