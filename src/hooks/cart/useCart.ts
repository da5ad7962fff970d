import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';
import { computeSubtotalCents, listPurchasableLines } from '@/utils/cartLines';

export function useCartItemCount(): number {
  return useAppSelector((state) =>
    listPurchasableLines(selectCartLines(state)).reduce((count, line) => count + line.qty, 0),
  );
}

export function useCartSubtotalCents(): number {
  return useAppSelector((state) => computeSubtotalCents(selectCartLines(state)));
}
