import { useUnitSystem } from '@/hooks/common/useUnitSystem';
import { useListCategoriesQuery } from '@/services/api/generatedApi';
import type { LabelContext } from '@/utils/searchLabels';

export function useSearchLabelContext(): LabelContext {
  const unitSystem = useUnitSystem();
  const { data } = useListCategoriesQuery();
  return { unitSystem, categories: data?.items ?? [] };
}
