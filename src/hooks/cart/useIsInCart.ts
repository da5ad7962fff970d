import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';

export function useIsInCart(variantId: string): boolean {
  return useAppSelector((state) =>
    selectCartLines(state).some((line) => line.variantId === variantId),
  );
}
