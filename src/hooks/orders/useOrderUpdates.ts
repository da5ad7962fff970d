import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/common/useIsScreenVisible';
import { useServices } from '@/hooks/common/useServices';
import { api } from '@/services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';

/** Refetches the customer's orders as they change, for as long as the calling screen is visible. */
export function useOrderUpdates(): void {
  const { orderEvents } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!token || !isVisible) return;
    return orderEvents.subscribe(token, () => dispatch(api.util.invalidateTags(['orders'])));
  }, [orderEvents, dispatch, token, isVisible]);
}
