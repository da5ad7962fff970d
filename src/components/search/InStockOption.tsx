import { t } from '@/i18n';
import { useSearchRugsQuery } from '@/services/api/generatedApi';
import {
  isInStockSelected,
  toApiArguments,
  toggleInStock,
  type InterpretedRequest,
  type SearchRequest,
} from '@/utils/searchRequest';

import { OptionRow } from './OptionRow';

interface InStockOptionProps {
  search: InterpretedRequest;
  onChange: (request: SearchRequest) => void;
}

/** Stock is not among the facets, because it is costly to count, so this asks only when shown. */
export function InStockOption({ search, onChange }: InStockOptionProps) {
  const { data } = useSearchRugsQuery({ ...toApiArguments(search.request), inStock: true });
  return (
    <OptionRow
      label={t('search.inStock')}
      hint={t('search.inStockHint')}
      count={data?.totalCount}
      selected={isInStockSelected(search)}
      onPress={() => onChange(toggleInStock(search))}
    />
  );
}
