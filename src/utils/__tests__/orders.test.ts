import type { OrderDetail } from '@/services/api/generatedApi';
import { buildOrder, buildOrderEvent, buildOrderItem } from '@/testing/orderBuilders';

import { buildTimeline } from '../orders';

const MADE_TO_ORDER = { items: [buildOrderItem({ madeToOrderQty: 1 })] };
const REVISION = buildOrderEvent('shipped', { id: 'revision', kind: 'estimate_revision' });

const CASES: [string, OrderDetail, string][] = [
  [
    'an unpaid order',
    buildOrder(),
    'pending_payment:current paid:upcoming shipped:upcoming delivered:upcoming',
  ],
  ['a rug from stock', buildOrder(['paid']), 'paid:current shipped:upcoming delivered:upcoming'],
  [
    'a made-to-order rug',
    buildOrder(['paid'], MADE_TO_ORDER),
    'paid:current weaving:upcoming finishing:upcoming shipped:upcoming delivered:upcoming',
  ],
  [
    'skipped stages',
    buildOrder(['paid', 'shipped'], MADE_TO_ORDER),
    'paid:past shipped:current delivered:upcoming',
  ],
  ['a cancelled order', buildOrder(['paid', 'cancelled']), 'paid:past cancelled:current'],
  [
    'an order reinstated by a late payment',
    buildOrder(['cancelled', 'paid']),
    'paid:current shipped:upcoming delivered:upcoming',
  ],
  [
    'a revised estimate',
    buildOrder(['shipped'], { events: [buildOrderEvent('shipped'), REVISION] }),
    'shipped:current shipped:past delivered:upcoming',
  ],
];

it.each(CASES)('builds the timeline of %s', (_name, order, expectedSteps) => {
  const steps = buildTimeline(order).map(({ status, state }) => `${status}:${state}`);

  expect(steps.join(' ')).toBe(expectedSteps);
});
