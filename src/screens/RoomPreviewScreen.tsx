import { QueryBoundary } from '@/components/common/QueryBoundary';
import { PreviewMessage } from '@/components/preview/PreviewMessage';
import { PreviewSurface } from '@/components/preview/PreviewSurface';
import { RoomPreview } from '@/components/preview/RoomPreview';
import { RoomPreviewSkeleton } from '@/components/preview/RoomPreviewSkeleton';
import { useRug } from '@/hooks/catalog/useRug';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';
import { selectVariant } from '@/utils/variants';

export function RoomPreviewScreen({ route }: RootStackScreenProps<'RoomPreview'>) {
  const { rugId, variantId } = route.params;
  const rugQuery = useRug(rugId);

  return (
    <PreviewSurface>
      <QueryBoundary query={rugQuery} skeleton={<RoomPreviewSkeleton />}>
        {(rug) => {
          const variant = selectVariant(rug.variants, variantId);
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
