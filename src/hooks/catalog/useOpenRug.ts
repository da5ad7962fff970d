import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { rugTapped, selectTappedRug } from '@/store/viewedRugsSlice';
import type { RugSummary } from '@/utils/rugSummary';

/** Returns a function that opens Product, which shows `rug`'s image and name while it loads. */
export function useOpenRug(): (rug: RugSummary, variantId?: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return useCallback(
    (rug, variantId) => {
      // The second press of a double tap arrives after this screen has lost focus.
      if (!navigation.isFocused()) return;
      dispatch(rugTapped(rug));
      navigation.dispatch(StackActions.push('Product', { rugId: rug.id, variantId }));
    },
    [navigation, dispatch],
  );
}

export function useTappedRug(rugId: string): RugSummary | null {
  return useAppSelector((state) => selectTappedRug(state, rugId));
}
