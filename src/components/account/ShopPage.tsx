import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useShop } from '@/hooks/catalog/useShop';
import type { Shop } from '@/services/api/generatedApi';

import { PageSkeleton } from './skeletons/PageSkeleton';
import { ParagraphSkeleton } from './skeletons/ParagraphSkeleton';
import { RowGroupSkeleton } from './skeletons/RowGroupSkeleton';

interface ShopPageProps {
  title: string;
  children: (shop: Shop) => ReactNode;
}

/** A help page whose content comes from the settings that staff edit. */
export function ShopPage({ title, children }: ShopPageProps) {
  const shopQuery = useShop();
  return (
    <QueryBoundary
      query={shopQuery}
      skeleton={
        <PageSkeleton title={title}>
          <RowGroupSkeleton rowCount={3} />
          <ParagraphSkeleton />
        </PageSkeleton>
      }
    >
      {(shop) => <Screen header={<StackHeader title={title} />}>{children(shop)}</Screen>}
    </QueryBoundary>
  );
}
