import { useListCategoriesQuery } from '@/services/api/generatedApi';
import type { LabelContext } from '@/utils/searchLabels';

import { useUnitSystem } from './useUnitSystem';

export function useSearchLabelContext(): LabelContext {
  const unitSystem = useUnitSystem();
  const { data } = useListCategoriesQuery();
  return { unitSystem, categories: data?.items ?? [] };
}
