import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useShop } from '@/hooks/catalog/useShop';
import type { Shop } from '@/services/api/generatedApi';

interface ShopPageProps {
  title: string;
  skeleton: ReactNode;
  children: (shop: Shop) => ReactNode;
}

/** A help page whose content comes from the settings that staff edit. */
export function ShopPage({ title, skeleton, children }: ShopPageProps) {
  const shopQuery = useShop();
  return (
    <QueryBoundary query={shopQuery} skeleton={skeleton}>
      {(shop) => <Screen header={<StackHeader title={title} />}>{children(shop)}</Screen>}
    </QueryBoundary>
  );
}
