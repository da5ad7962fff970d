import { AddressList } from '@/components/account/AddressList';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { AddressCardSkeleton } from '@/components/account/skeletons/AddressCardSkeleton';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { useAddresses } from '@/hooks/account/useAddresses';
import { t } from '@/i18n';

export function AddressesScreen() {
  const addressesQuery = useAddresses();
  const title = t('addresses.title');
  return (
    <RequireSignIn title={title}>
      <QueryBoundary
        query={addressesQuery}
        skeleton={
          <PageSkeleton hasBottomBar title={title}>
            <AddressCardSkeleton />
            <AddressCardSkeleton />
          </PageSkeleton>
        }
      >
        {({ items }) => <AddressList addresses={items} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
