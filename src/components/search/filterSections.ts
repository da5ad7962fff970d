import type { TermKind } from '@/services/api/generatedApi';
import type { ListFilter } from '@/utils/searchRequest';

export type FilterSection = ListFilter | 'price' | 'inStock';

/** In display order, each with the kinds of chip that show it is in use. */
export const CHIP_KINDS_BY_SECTION: Record<FilterSection, TermKind[]> = {
  color: ['color'],
  sizeBand: ['size_band', 'size'],
  shape: ['shape'],
  material: ['material'],
  categoryId: ['category'],
  price: ['price'],
  inStock: ['in_stock'],
};

export const FILTER_SECTIONS = Object.keys(CHIP_KINDS_BY_SECTION) as FilterSection[];
