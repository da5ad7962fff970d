import { Text } from '@/components/common/Text';
import { ProductReviews } from '@/components/reviews/ProductReviews';
import { WishlistToggle } from '@/components/wishlist/WishlistToggle';

import { GalleryActions } from './GalleryActions';
import { PreviewActions } from './PreviewActions';
import { ProductLayout } from './ProductLayout';
import { ProductTitle } from './ProductTitle';
import { PurchaseBar } from './PurchaseBar';
import { RugFacts } from './RugFacts';
import { SizeSelector } from './SizeSelector';
import type { VariantSelection } from './types';

export function ProductPage(selection: VariantSelection) {
  const { rug, variant } = selection;
  return (
    <ProductLayout
      rug={rug}
      galleryActions={<GalleryActions rug={rug} variantId={variant.id} />}
      headerAction={<WishlistToggle rug={rug} variantId={variant.id} />}
      bottomBar={<PurchaseBar rug={rug} variant={variant} />}
    >
      <ProductTitle rug={rug} />
      <PreviewActions rugId={rug.id} variantId={variant.id} />
      <SizeSelector {...selection} />
      {rug.description ? <Text color="foregroundMuted">{rug.description}</Text> : null}
      <RugFacts rug={rug} variant={variant} />
      <ProductReviews rug={rug} />
    </ProductLayout>
  );
}
