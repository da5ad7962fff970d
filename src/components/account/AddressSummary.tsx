import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useCountryName } from '@/hooks/account/useAddressRules';
import { t } from '@/i18n';
import type { SavedAddress } from '@/services/api/generatedApi';
import { createStyles, radii, spacing } from '@/theme';
import { formatLocality, formatStreet } from '@/utils/addresses';

export function AddressSummary({ address }: { address: SavedAddress }) {
  const styles = useStyles();
  const countryName = useCountryName(address.country);
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <Text variant="heading" style={styles.name}>
          {address.recipientName}
        </Text>
        {address.isDefault && (
          <View style={styles.badge}>
            <Text variant="overline" color="primary">
              {t('addresses.default')}
            </Text>
          </View>
        )}
      </View>
      <Text color="foregroundMuted">{formatStreet(address)}</Text>
      <Text color="foregroundMuted">{formatLocality(address)}</Text>
      <Text color="foregroundMuted">{countryName}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexGrow: 1, flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
