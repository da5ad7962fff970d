import { useOptionCount } from '@/hooks/search/useOptionCount';
import { t } from '@/i18n';
import { isInStockSelected, toggleInStock } from '@/utils/searchRequest';

import { OptionRow } from './OptionRow';
import type { SearchEditorProps } from './types';

export function InStockOption({ search, onChange }: SearchEditorProps) {
  const isSelected = isInStockSelected(search);
  const toggledRequest = toggleInStock(search);
  const count = useOptionCount(search, isSelected ? search.request : toggledRequest);
  return (
    <OptionRow
      label={t('search.inStock')}
      hint={t('search.inStockHint')}
      count={count}
      selected={isSelected}
      onPress={() => onChange(toggledRequest)}
    />
  );
}
