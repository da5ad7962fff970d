import { cartList } from '@/store/cartSlice';
import { acknowledgeCartChanges } from '@/store/cartSync';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listLineChanges, type StoredCartLine } from '@/utils/cartLines';

export function useCartNotices(lines: StoredCartLine[]) {
  const dispatch = useAppDispatch();
  return {
    changes: listLineChanges(lines),
    retiredCount: lines.filter((line) => line.isRetired).length,
    omittedCount: useAppSelector((state) => cartList.selectState(state).omittedCount),
    dismissChanges: () => dispatch(acknowledgeCartChanges()),
    dismissOmission: () => dispatch(cartList.actions.omissionDismissed()),
  };
}
