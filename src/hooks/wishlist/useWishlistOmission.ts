import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { wishlist } from '@/store/wishlistSlice';

/** The number of a guest's rugs that did not fit into the account's wishlist. */
export function useWishlistOmission() {
  const dispatch = useAppDispatch();
  return {
    omittedCount: useAppSelector((state) => wishlist.selectState(state).omittedCount),
    dismissOmission: () => dispatch(wishlist.actions.omissionDismissed()),
  };
}
