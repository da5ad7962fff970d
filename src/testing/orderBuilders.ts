import type {
  OrderDetail,
  OrderItem,
  OrderStatus,
  OrderTimelineEvent,
} from '@/services/api/generatedApi';

export const CHECKOUT_URL = 'https://shop.example.com/invoices/7';

export function buildOrderItem(overrides: Partial<OrderItem> = {}): OrderItem {
  return {
    id: '70',
    rugId: '1',
    variantId: '12',
    rugName: 'Amer Medallion',
    shape: 'rectangle',
    widthCm: 160,
    lengthCm: 230,
    unitPriceCents: 54_900,
    qty: 1,
    madeToOrderQty: 0,
    leadTimeWeeks: 10,
    imageUrl: 'https://api.kargha.test/media/1/card.webp',
    imagePlaceholder: '',
    imageAspectRatio: 0.68,
    ...overrides,
  };
}

export function buildOrderEvent(
  status: OrderStatus,
  overrides: Partial<OrderTimelineEvent> = {},
): OrderTimelineEvent {
  return {
    id: status,
    kind: 'status_change',
    status,
    occurredAt: '2027-01-10T09:41:00Z',
    note: null,
    photoUrl: null,
    refundCents: null,
    ...overrides,
  };
}

/** Order 7, which went through `statuses` after `pending_payment`. */
export function buildOrder(
  statuses: OrderStatus[] = [],
  overrides: Partial<OrderDetail> = {},
): OrderDetail {
  const status = statuses.at(-1) ?? 'pending_payment';
  return {
    id: '7',
    orderNumber: 'K-10007',
    status,
    createdAt: '2027-01-10T09:40:00Z',
    subtotalCents: 54_900,
    discountPct: 10,
    discountCents: 5_490,
    totalCents: 49_410,
    shippingCents: 0,
    taxCents: 0,
    receivedCents: 0,
    refundedCents: 0,
    estimatedDeliveryFrom: '2027-03-14',
    estimatedDeliveryTo: '2027-03-18',
    items: [buildOrderItem()],
    address: {
      recipientName: 'Test Customer',
      phone: '+15035550142',
      line1: '1221 SW Salmon St',
      line2: null,
      city: 'Portland',
      region: 'OR',
      postalCode: '97205',
      country: 'US',
    },
    paymentRef: null,
    checkoutUrl: status === 'pending_payment' ? CHECKOUT_URL : null,
    isPaymentUnderReview: false,
    cancellationReason: null,
    carrier: null,
    trackingNumber: null,
    trackingUrl: null,
    events: ['pending_payment' as const, ...statuses].map((stage) => buildOrderEvent(stage)),
    ...overrides,
  };
}
