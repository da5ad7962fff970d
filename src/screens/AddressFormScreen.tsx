import { AddressEditor } from '@/components/account/AddressEditor';
import { CardListSkeleton } from '@/components/account/CardListSkeleton';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useAddressRules } from '@/hooks/account/useAddressRules';
import { useGoBack } from '@/hooks/common/useGoBack';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';

const FIELD_HEIGHTS = Array<number>(7).fill(76);

export function AddressFormScreen({ route }: RootStackScreenProps<'AddressForm'>) {
  const addressId = route.params?.addressId;
  const rulesQuery = useAddressRules();
  const addressesQuery = useAddresses();
  const title = addressId ? t('addresses.form.editTitle') : t('addresses.form.createTitle');
  const skeleton = <CardListSkeleton title={title} heights={FIELD_HEIGHTS} />;

  return (
    <RequireSignIn title={title}>
      <QueryBoundary query={rulesQuery} skeleton={skeleton}>
        {(rules) => (
          <QueryBoundary query={addressesQuery} skeleton={skeleton}>
            {({ items }) => {
              const address = items.find(({ id }) => id === addressId);
              if (addressId && !address) return <MissingAddress title={title} />;
              return <AddressEditor title={title} rules={rules} address={address} />;
            }}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </RequireSignIn>
  );
}

function MissingAddress({ title }: { title: string }) {
  const goBack = useGoBack();
  return (
    <Screen header={<StackHeader title={title} />}>
      <EmptyState
        illustration="brokenThread"
        title={t('addresses.missingTitle')}
        message={t('addresses.missingMessage')}
        actionLabel={t('addresses.missingAction')}
        onActionPress={goBack}
      />
    </Screen>
  );
}
