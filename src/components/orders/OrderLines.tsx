import { Fragment } from 'react';

import { OrderLineReview } from '@/components/reviews/OrderLineReview';
import type { OrderDetail } from '@/services/api/generatedApi';

import { OrderLineRow } from './OrderLineRow';

export function OrderLines({ order }: { order: OrderDetail }) {
  return order.items.map((line) => (
    <Fragment key={line.id}>
      <OrderLineRow line={line} />
      {order.status === 'delivered' && <OrderLineReview orderId={order.id} orderLineId={line.id} />}
    </Fragment>
  ));
}
