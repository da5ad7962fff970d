import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddressPickerSheet } from '@/components/account/AddressPickerSheet';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Text } from '@/components/common/Text';
import type { DeliveryAddress } from '@/hooks/cart/useDeliveryAddress';
import { t } from '@/i18n';
import { sizes, spacing } from '@/theme';
import { formatLocality } from '@/utils/addresses';

/** Absent for a guest, who gives an address after signing in. */
export function DeliveryAddressRow({ delivery }: { delivery: DeliveryAddress }) {
  const { address, hasNoAddress, chooseAddress, addAddress } = delivery;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (!address && !hasNoAddress) return null;

  return (
    <View style={styles.section}>
      <PressableScale
        onPress={address ? () => setIsPickerVisible(true) : addAddress}
        style={styles.row}
      >
        <Icon icon={Truck} color="foregroundMuted" />
        <Text style={styles.label}>
          {t(address ? 'cart.address.deliverTo' : 'cart.address.add')}
          {address && <Text variant="bodyStrong">{formatLocality(address)}</Text>}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </PressableScale>
      <Divider />
      <AddressPickerSheet
        isVisible={isPickerVisible}
        selectedAddressId={address?.id}
        onSelect={chooseAddress}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.lg },
  row: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
