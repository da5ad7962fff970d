import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components/common/LinkButton';
import { Sheet } from '@/components/common/Sheet';
import { t } from '@/i18n';
import type { SortOrder } from '@/services/api/generatedApi';

import { OptionRow } from './OptionRow';

const SORT_ORDERS: SortOrder[] = ['relevance', 'price_asc', 'price_desc', 'newest'];

interface SortButtonProps {
  sort: SortOrder;
  onChange: (sort: SortOrder) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`search.sort.${sort}`);
  const chooseSort = (order: SortOrder) => {
    setIsSheetVisible(false);
    onChange(order);
  };

  return (
    <>
      <LinkButton
        icon={ArrowUpDown}
        color="foreground"
        label={label}
        aria-label={t('search.sortButton', { label })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('search.sortTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('search.sortTitle')}>
          {SORT_ORDERS.map((order) => (
            <OptionRow
              key={order}
              role="radio"
              label={t(`search.sort.${order}`)}
              selected={order === sort}
              onPress={() => chooseSort(order)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
