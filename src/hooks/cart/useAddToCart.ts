import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { cartList } from '@/store/cartSlice';
import { useAppStore } from '@/store/hooks';
import { createCartLine, MAX_CART_LINES, MAX_LINE_QTY } from '@/utils/cartLines';
import type { RugSummary, VariantSummary } from '@/utils/rugSummary';

import { useChangeCartLine } from './useChangeCartLine';

/** Returns a function that adds one unit, shows the outcome, and resolves with whether it held. */
export function useAddToCart() {
  const store = useAppStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const changeLine = useChangeCartLine();

  return useCallback(
    async (rug: RugSummary, variant: VariantSummary): Promise<boolean> => {
      const showCartToast = (message: string) =>
        showToast({
          message,
          actionLabel: t('cart.view'),
          onActionPress: () => navigation.navigate('Cart', undefined, { pop: true }),
        });
      const lines = cartList.selectItemsByKey(store.getState());
      const existingLine = lines.get(variant.id);
      const qty = (existingLine?.qty ?? 0) + 1;

      if (qty > MAX_LINE_QTY) {
        showCartToast(t('cart.qtyLimit', { limit: MAX_LINE_QTY }));
        return false;
      }
      if (!existingLine && lines.size >= MAX_CART_LINES) {
        showCartToast(t('cart.lineLimit', { limit: MAX_CART_LINES }));
        return false;
      }
      showCartToast(t('cart.added', { name: rug.name }));
      return changeLine(existingLine ?? createCartLine(rug, variant), qty);
    },
    [store, navigation, showToast, changeLine],
  );
}
