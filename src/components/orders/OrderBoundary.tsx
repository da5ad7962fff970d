import type { ReactNode } from 'react';

import { RequireSignIn } from '@/components/account/RequireSignIn';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useOrder } from '@/hooks/orders/useOrderQueries';
import { t } from '@/i18n';
import type { OrderDetail } from '@/services/api/generatedApi';

import { OrderSkeleton } from './OrderSkeleton';

interface OrderBoundaryProps {
  orderId: string;
  children: (order: OrderDetail) => ReactNode;
}

function OrderQueryBoundary({ orderId, children }: OrderBoundaryProps) {
  return (
    <QueryBoundary query={useOrder(orderId)} skeleton={<OrderSkeleton />}>
      {children}
    </QueryBoundary>
  );
}

/** Shows the signed-out, loading and error states of a screen about one order. */
export function OrderBoundary(props: OrderBoundaryProps) {
  return (
    <RequireSignIn title={t('orders.loadingTitle')}>
      <OrderQueryBoundary {...props} />
    </RequireSignIn>
  );
}
