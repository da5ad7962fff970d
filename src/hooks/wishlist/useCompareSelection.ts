import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { MAX_COMPARED_RUGS } from '@/utils/comparison';

import { useSavedRugs } from './useWishlist';

/** The rugs selected for comparison. `selectedRugIds` is null outside the selection mode. */
export function useCompareSelection() {
  const navigation = useNavigation();
  const showToast = useToast();
  const savedRugs = useSavedRugs();
  const [checkedRugIds, setCheckedRugIds] = useState<string[] | null>(null);
  // A rug can leave the wishlist meanwhile, from another tab or at sign-out.
  const rugIds = (checkedRugIds ?? []).filter((id) => savedRugs.some(({ rug }) => rug.id === id));

  return {
    selectedRugIds: checkedRugIds && rugIds,
    startSelection: () => setCheckedRugIds([]),
    cancelSelection: () => setCheckedRugIds(null),
    toggleRug(rugId: string) {
      if (rugIds.includes(rugId)) setCheckedRugIds(rugIds.filter((id) => id !== rugId));
      else if (rugIds.length < MAX_COMPARED_RUGS) setCheckedRugIds([...rugIds, rugId]);
      else showToast({ message: t('wishlist.compare.limit', { max: MAX_COMPARED_RUGS }) });
    },
    openComparison() {
      navigation.navigate('RugComparison', { rugIds });
      setCheckedRugIds(null);
    },
  };
}

export type CompareSelection = ReturnType<typeof useCompareSelection>;
