import { Fragment } from 'react';

import { Divider } from '@/components/common/Divider';
import type { DeliveryAddress } from '@/hooks/useDeliveryAddress';
import type { Shop } from '@/services/api/generatedApi';
import { computeSubtotalCents, type StoredCartLine } from '@/utils/cartLines';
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
  const pricing = computeCartPricing(computeSubtotalCents(lines), shop.discountTiers);
  return (
    <>
      <TierProgress pricing={pricing} tiers={shop.discountTiers} />
      {lines.map((line) => (
        <Fragment key={line.variantId}>
          <CartLineRow line={line} />
          <Divider />
        </Fragment>
      ))}
      <DeliveryAddressRow delivery={delivery} />
      <PriceSummary amounts={{ ...pricing, shippingCents: shop.shippingCents }} />
    </>
  );
}
