import { AddressList } from '@/components/account/AddressList';
import { CardListSkeleton } from '@/components/account/CardListSkeleton';
import { RequireSignIn } from '@/components/account/RequireSignIn';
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
        skeleton={<CardListSkeleton title={title} heights={[168, 168]} />}
      >
        {({ items }) => <AddressList addresses={items} />}
      </QueryBoundary>
    </RequireSignIn>
  );
}
