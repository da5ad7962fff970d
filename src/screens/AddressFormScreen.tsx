import { AddressEditor } from '@/components/account/AddressEditor';
import { RequireSignIn } from '@/components/account/RequireSignIn';
import { FieldSkeleton } from '@/components/account/skeletons/FieldSkeleton';
import { PageSkeleton } from '@/components/account/skeletons/PageSkeleton';
import { EmptyView } from '@/components/common/EmptyView';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useAddresses } from '@/hooks/account/useAddresses';
import { useAddressRules } from '@/hooks/account/useAddressRules';
import { useGoBack } from '@/hooks/common/useGoBack';
import { t } from '@/i18n';
import type { RootStackScreenProps } from '@/navigation/types';

const FIELD_COUNT = 8;

export function AddressFormScreen({ route }: RootStackScreenProps<'AddressForm'>) {
  const addressId = route.params?.addressId;
  const rulesQuery = useAddressRules();
  const addressesQuery = useAddresses();
  const title = addressId ? t('addresses.form.editTitle') : t('addresses.form.createTitle');
  const skeleton = (
    <PageSkeleton hasBottomBar title={title}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <FieldSkeleton key={index} />
      ))}
    </PageSkeleton>
  );

  return (
    <RequireSignIn title={title}>
      <QueryBoundary query={rulesQuery} skeleton={skeleton}>
        {(rules) => (
          <QueryBoundary query={addressesQuery} skeleton={skeleton}>
            {({ items }) => {
              const address = items.find(({ id }) => id === addressId);
              if (addressId && !address) return <MissingAddress title={title} />;
              return (
                <AddressEditor
                  title={title}
                  rules={rules}
                  address={address}
                  isFirstAddress={items.length === 0}
                />
              );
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
      <EmptyView
        illustration="brokenThread"
        title={t('addresses.missingTitle')}
        message={t('addresses.missingMessage')}
        actionLabel={t('addresses.missingAction')}
        onActionPress={goBack}
      />
    </Screen>
  );
}
