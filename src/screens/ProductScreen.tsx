import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ProductPage } from '@/components/product/ProductPage';
import { ProductSkeleton } from '@/components/product/ProductSkeleton';
import { RetiredRugPage } from '@/components/product/RetiredRugPage';
import { RugNotFound } from '@/components/product/RugNotFound';
import { useRecordRugView } from '@/hooks/useRecentlyViewed';
import { useRug } from '@/hooks/useRug';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';
import type { RugDetail } from '@/services/api/generatedApi';
import { findClosestSize } from '@/utils/roomPreview';

/** Without a requested size, the page opens on the one nearest to a living-room rug. */
const DEFAULT_SIZE = { widthCm: 160, lengthCm: 230 };

export function ProductScreen({ navigation, route }: RootStackScreenProps<'Product'>) {
  const { rugId, variantId } = route.params;
  const rugQuery = useRug(rugId);
  useRecordRugView(rugQuery.currentData);

  function renderRug(rug: RugDetail) {
    const variant =
      rug.variants.find(({ id }) => id === variantId) ??
      findClosestSize(rug.variants, DEFAULT_SIZE);
    if (!variant) return <RetiredRugPage key={rug.id} rug={rug} />;
    return (
      <ProductPage
        key={rug.id}
        rug={rug}
        variant={variant}
        onVariantChange={(id) => navigation.setParams({ variantId: id })}
      />
    );
  }

  return (
    <QueryBoundary
      query={rugQuery}
      skeleton={<ProductSkeleton rugId={rugId} />}
      renderError={(error) => getErrorStatus(error) === 404 && <RugNotFound />}
    >
      {renderRug}
    </QueryBoundary>
  );
}
