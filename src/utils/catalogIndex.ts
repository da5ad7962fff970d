/** The catalog index in the form that matching reads. */

import type { CatalogIndex, CategoryTile, IndexRug } from '@/services/api/generatedApi';

import { processInBatches } from './collections';
import { convertHexToLab } from './color/lab';
import type { RugColor } from './color/paletteDistance';
import type { Size } from './sizes';

export interface MatchableVariant extends Size {
  id: string;
  priceCents: number;
}

export interface MatchableRug extends Omit<IndexRug, 'colors' | 'variants'> {
  /** The largest share first. */
  colors: RugColor[];
  variants: MatchableVariant[];
  fromPriceCents: number;
  variantCount: number;
}

export interface MatchableCatalog {
  categories: CategoryTile[];
  rugs: MatchableRug[];
}

export function decodeRug(rug: IndexRug): MatchableRug {
  const totalSharePct = rug.colors.reduce((sum, [, sharePct]) => sum + sharePct, 0);
  const variants = rug.variants.map(([id, widthCm, lengthCm, priceCents]) => ({
    id,
    widthCm,
    lengthCm,
    priceCents,
  }));
  return {
    ...rug,
    colors: rug.colors
      .map(([hex, sharePct]) => ({ lab: convertHexToLab(hex), share: sharePct / totalSharePct }))
      .sort((first, second) => second.share - first.share),
    variants,
    fromPriceCents: Math.min(...variants.map((variant) => variant.priceCents)),
    variantCount: variants.length,
  };
}

export async function decodeCatalogIndex(index: CatalogIndex): Promise<MatchableCatalog> {
  const rugs: MatchableRug[] = [];
  await processInBatches(index.rugs, (batch) => rugs.push(...batch.map(decodeRug)));
  return { categories: index.categories, rugs };
}
