import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { t } from '@/i18n';
import { MAX_COMPARED_RUGS } from '@/utils/comparison';

import { useToast } from './useToast';

/** The rugs ticked for comparison. `selectedRugIds` is null outside the selection mode. */
export function useCompareSelection() {
  const navigation = useNavigation();
  const showToast = useToast();
  const [selectedRugIds, setSelectedRugIds] = useState<string[] | null>(null);
  const rugIds = selectedRugIds ?? [];

  return {
    selectedRugIds,
    startSelection: () => setSelectedRugIds([]),
    cancelSelection: () => setSelectedRugIds(null),
    toggleRug(rugId: string) {
      if (rugIds.includes(rugId)) setSelectedRugIds(rugIds.filter((id) => id !== rugId));
      else if (rugIds.length < MAX_COMPARED_RUGS) setSelectedRugIds([...rugIds, rugId]);
      else showToast({ message: t('wishlist.compare.limit', { max: MAX_COMPARED_RUGS }) });
    },
    openComparison() {
      navigation.navigate('Compare', { rugIds });
      setSelectedRugIds(null);
    },
  };
}

export type CompareSelection = ReturnType<typeof useCompareSelection>;
