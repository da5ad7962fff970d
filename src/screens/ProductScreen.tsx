import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ProductPage } from '@/components/product/ProductPage';
import { ProductSkeleton } from '@/components/product/ProductSkeleton';
import { RetiredRugPage } from '@/components/product/RetiredRugPage';
import { RugNotFound } from '@/components/product/RugNotFound';
import { useRecordRugView } from '@/hooks/catalog/useRecentRugs';
import { useRug } from '@/hooks/catalog/useRug';
import type { RootStackScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';
import type { RugDetail } from '@/services/api/generatedApi';
import { selectVariant } from '@/utils/variants';

export function ProductScreen({ navigation, route }: RootStackScreenProps<'Product'>) {
  const { rugId, variantId } = route.params;
  const rugQuery = useRug(rugId);
  useRecordRugView(rugQuery.currentData);

  function renderRug(rug: RugDetail) {
    const variant = selectVariant(rug.variants, variantId);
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
