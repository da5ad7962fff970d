import type { OrderDetail, OrderStatus, OrderTimelineEvent } from '@/services/api/generatedApi';

const STAGES: OrderStatus[] = [
  'pending_payment',
  'paid',
  'weaving',
  'finishing',
  'shipped',
  'delivered',
];
const WORKSHOP_STAGES: OrderStatus[] = ['weaving', 'finishing'];

export type OrderProgressStep =
  | { state: 'past' | 'current'; status: OrderStatus; event: OrderTimelineEvent }
  | { state: 'upcoming'; status: OrderStatus; event?: undefined };

interface OrderAmounts {
  totalCents: number;
  shippingCents: number;
  taxCents?: number;
}

/** What the customer pays. `totalCents` is only the subtotal minus the discount. */
export function getOrderTotalCents({ totalCents, shippingCents, taxCents = 0 }: OrderAmounts) {
  return totalCents + shippingCents + taxCents;
}

export function isAwaitingDelivery(status: OrderStatus): boolean {
  return STAGES.slice(1, -1).includes(status);
}

function listUpcomingStages({ status, items }: Pick<OrderDetail, 'status' | 'items'>) {
  if (!STAGES.includes(status)) return [];
  const visitsWorkshop =
    WORKSHOP_STAGES.includes(status) || items.some((item) => item.madeToOrderQty > 0);
  return STAGES.slice(STAGES.indexOf(status) + 1).filter(
    (stage) => visitsWorkshop || !WORKSHOP_STAGES.includes(stage),
  );
}

/** What has happened, then the stages still to come. A skipped stage is not shown. */
export function buildTimeline(
  order: Pick<OrderDetail, 'status' | 'items' | 'events'>,
): OrderProgressStep[] {
  // The timeline starts at the payment, once there is one.
  const paymentIndex = order.events.findIndex((event) => event.status === 'paid');
  const events = order.events.slice(Math.max(paymentIndex, 0));
  const currentEvent = events.filter((event) => event.kind === 'status_change').at(-1);

  return [
    ...events.map<OrderProgressStep>((event) => ({
      state: event === currentEvent ? 'current' : 'past',
      status: event.status,
      event,
    })),
    ...listUpcomingStages(order).map<OrderProgressStep>((status) => ({
      state: 'upcoming',
      status,
    })),
  ];
}
