import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/common/useServices';
import { getErrorStatus } from '@/services/api/errors';
import { synchronizeCart } from '@/store/cartSync';
import { pendingOrderChanged } from '@/store/checkoutSlice';
import { useAppDispatch } from '@/store/hooks';

import { usePendingOrder } from './usePendingOrder';

/** The screens that start a payment. Going back to them after it would make no sense. */
const PAYMENT_ROUTE_NAMES = ['Cart', 'OrderDetail'];

/** Ends a checkout when its order leaves `pending_payment`, wherever and whenever that is seen. */
export function usePaymentWatcher(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { checkoutBrowser } = useServices();
  const { currentData: order, error } = usePendingOrder();
  const orderId = order?.id;
  const status = order?.status;
  const isSettled = getErrorStatus(error) === 404 || (!!status && status !== 'pending_payment');

  useEffect(() => {
    if (!isSettled) return;
    checkoutBrowser.close();
    dispatch(pendingOrderChanged({ orderId: null }));
    void dispatch(synchronizeCart());
    if (status !== 'paid') return;
    navigation.dispatch(({ routes, index }) =>
      PAYMENT_ROUTE_NAMES.includes(routes[index].name)
        ? StackActions.replace('OrderConfirmed', { orderId })
        : StackActions.push('OrderConfirmed', { orderId }),
    );
  }, [isSettled, status, orderId, checkoutBrowser, dispatch, navigation]);
}
