import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useCountryName } from '@/hooks/account/useAddressRules';
import { t } from '@/i18n';
import type { OrderAddress as Address } from '@/services/api/generatedApi';
import { spacing } from '@/theme';
import { formatLocality, formatStreet } from '@/utils/addresses';

export function OrderAddress({ address }: { address: Address }) {
  const countryName = useCountryName(address.country);
  return (
    <View accessible>
      <Text variant="overline" color="foregroundMuted" style={styles.title}>
        {t('orders.address')}
      </Text>
      <Text variant="bodyStrong">{address.recipientName}</Text>
      <Text color="foregroundMuted">{formatStreet(address)}</Text>
      <Text color="foregroundMuted">{formatLocality(address)}</Text>
      <Text color="foregroundMuted">{countryName}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: spacing.xs } });
