import { Fragment } from 'react';

import { Divider } from '@/components/common/Divider';
import { useCartItemCount } from '@/hooks/cart/useCart';
import type { DeliveryAddress } from '@/hooks/cart/useDeliveryAddress';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { t } from '@/i18n';
import type { Shop } from '@/services/api/generatedApi';
import { computeSubtotalCents, type StoredCartLine } from '@/utils/cartLines';
import { formatCents } from '@/utils/money';
import { getOrderTotalCents } from '@/utils/orders';
import { computeCartPricing } from '@/utils/pricing';

import { CartLineRow } from './CartLineRow';
import { DeliveryAddressRow } from './DeliveryAddressRow';
import { PriceSummary } from './PriceSummary';
import { TierProgress } from './TierProgress';

interface CartContentProps {
  lines: StoredCartLine[];
  shop: Shop;
  delivery: DeliveryAddress;
}

export function CartContent({ lines, shop, delivery }: CartContentProps) {
  const itemCount = useCartItemCount();
  const pricing = computeCartPricing(computeSubtotalCents(lines), shop.discountTiers);
  const amounts = { ...pricing, shippingCents: shop.shippingCents };

  // One sentence, because a screen reader drops an announcement when the next one starts.
  useAnnouncement(
    t(pricing.discountPct > 0 ? 'cart.announcement.discounted' : 'cart.announcement.fullPrice', {
      count: itemCount,
      total: formatCents(getOrderTotalCents(amounts)),
      pct: pricing.discountPct,
    }),
  );

  return (
    <>
      <TierProgress pricing={pricing} tiers={shop.discountTiers} />
      {lines.map((line) => (
        <Fragment key={line.variantId}>
          <CartLineRow line={line} />
          <Divider />
        </Fragment>
      ))}
      {itemCount > 0 && (
        <>
          <DeliveryAddressRow delivery={delivery} />
          <PriceSummary amounts={amounts} />
        </>
      )}
    </>
  );
}
