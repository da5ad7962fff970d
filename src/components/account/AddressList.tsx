import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Button } from '@/components/common/Button';
import { EmptyView } from '@/components/common/EmptyView';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useAddressRules } from '@/hooks/account/useAddressRules';
import { t } from '@/i18n';
import type { SavedAddress } from '@/services/api/generatedApi';

import { AddressCard } from './AddressCard';

export function AddressList({ addresses }: { addresses: SavedAddress[] }) {
  const navigation = useNavigation();
  const maxCount = useAddressRules().data?.maxAddressCount ?? Infinity;
  const addAddress = () => navigation.navigate('AddressForm');

  return (
    <Screen
      header={<StackHeader title={t('addresses.title')} />}
      bottomBar={
        addresses.length < maxCount ? (
          <Button icon={Plus} label={t('addresses.add')} onPress={addAddress} />
        ) : (
          <Notice message={t('addresses.limitReached', { max: maxCount })} />
        )
      }
    >
      {addresses.length === 0 && (
        <EmptyView
          illustration="rolledRug"
          title={t('addresses.emptyTitle')}
          message={t('addresses.emptyMessage')}
        />
      )}
      {addresses.map((address) => (
        <AddressCard key={address.id} address={address} />
      ))}
    </Screen>
  );
}
