import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { api } from '@/services/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';

/** Opens the order that a tapped notification is about. */
export function usePushTaps(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.subscribeToTaps(({ orderId }) => {
        if (typeof orderId !== 'string') return;
        dispatch(api.util.invalidateTags(['orders']));
        navigation.navigate('OrderDetail', { orderId });
      }),
    [push, dispatch, navigation],
  );
}
