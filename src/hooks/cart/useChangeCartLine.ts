import { useCallback } from 'react';

import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import { getErrorCode, type RequestError } from '@/services/api/errors';
import { changeCartLine } from '@/store/cartSync';
import { useAppDispatch } from '@/store/hooks';
import { MAX_CART_LINES, type StoredCartLine } from '@/utils/cartLines';

function getFailureMessage(error: RequestError, name: string): string {
  const code = getErrorCode(error);
  if (code === 'cart_full') return t('cart.lineLimit', { limit: MAX_CART_LINES });
  if (code === 'variant_retired') return t('cart.retiredRefusal', { name });
  return t('cart.changeFailed');
}

/**
 * Returns a function that sets a line's quantity at once; 0 removes the line. It resolves with
 * false, after telling the shopper, when the change was rolled back.
 */
export function useChangeCartLine() {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    async (line: StoredCartLine, qty: number): Promise<boolean> => {
      const item = qty > 0 ? { ...line, qty } : null;
      const { error } = await dispatch(changeCartLine({ key: line.variantId, item }));
      if (error) showToast({ message: getFailureMessage(error, line.rug.name) });
      return !error;
    },
    [dispatch, showToast],
  );
}
