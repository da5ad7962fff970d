import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { LinkButton } from '@/components/common/LinkButton';
import { useAddressActions } from '@/hooks/account/useAddressActions';
import { t } from '@/i18n';
import type { SavedAddress } from '@/services/api/generatedApi';
import { spacing } from '@/theme';

import { AddressSummary } from './AddressSummary';

export function AddressCard({ address }: { address: SavedAddress }) {
  const navigation = useNavigation();
  const { makeDefault, removeAddress, isSubmitting } = useAddressActions(address);
  const { id: addressId, line1 } = address;

  return (
    <Card style={styles.card}>
      <AddressSummary address={address} />
      <View style={styles.footer}>
        <Divider />
        <View style={styles.actions}>
          <LinkButton
            label={t('addresses.edit')}
            aria-label={t('addresses.editLabel', { line1 })}
            onPress={() => navigation.navigate('AddressForm', { addressId })}
          />
          {!address.isDefault && (
            <LinkButton
              label={t('addresses.makeDefault')}
              aria-label={t('addresses.makeDefaultLabel', { line1 })}
              disabled={isSubmitting}
              onPress={makeDefault}
            />
          )}
          <LinkButton
            color="foregroundMuted"
            label={t('common.remove')}
            aria-label={t('addresses.removeLabel', { line1 })}
            disabled={isSubmitting}
            style={styles.removeButton}
            onPress={removeAddress}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
  footer: { marginTop: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  removeButton: { marginLeft: 'auto' },
});
