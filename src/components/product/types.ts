import type { RugDetail, Variant } from '@/services/api/generatedApi';

export interface VariantSelection {
  rug: RugDetail;
  variant: Variant;
  onVariantChange: (variantId: string) => void;
}
