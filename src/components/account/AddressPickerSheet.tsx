import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { PressableScale } from '@/components/common/PressableScale';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { useAddresses } from '@/hooks/account/useAddresses';
import { t } from '@/i18n';
import { getErrorMessage } from '@/services/api/errors';
import type { SavedAddress } from '@/services/api/generatedApi';
import { createStyles, spacing } from '@/theme';

import { AddressSummary } from './AddressSummary';
import { AddressSummarySkeleton } from './skeletons/AddressSummarySkeleton';

interface AddressPickerSheetProps {
  isVisible: boolean;
  selectedAddressId?: string | null;
  /** Also receives an address that the shopper adds from this sheet. */
  onSelect: (address: SavedAddress) => void;
  onClose: () => void;
}

export function AddressPickerSheet({
  isVisible,
  selectedAddressId,
  onSelect,
  onClose,
}: AddressPickerSheetProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { currentData, error, refetch } = useAddresses();
  const addresses = currentData?.items;
  const idsBeforeAddingRef = useRef<string[] | null>(null);

  useEffect(() => {
    const previousIds = idsBeforeAddingRef.current;
    const addedAddress = previousIds && addresses?.find(({ id }) => !previousIds.includes(id));
    if (!addedAddress) return;
    idsBeforeAddingRef.current = null;
    onSelect(addedAddress);
  }, [addresses, onSelect]);

  function addAddress(): void {
    idsBeforeAddingRef.current = addresses?.map(({ id }) => id) ?? null;
    onClose();
    navigation.navigate('AddressForm');
  }

  return (
    <Sheet
      visible={isVisible}
      title={t('addresses.pickerTitle')}
      onClose={onClose}
      footer={
        <Button variant="secondary" icon={Plus} label={t('addresses.add')} onPress={addAddress} />
      }
    >
      {!addresses && error && (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onActionPress={refetch}
        />
      )}
      {!addresses && !error && (
        <SkeletonGroup>
          <Card>
            <AddressSummarySkeleton />
          </Card>
        </SkeletonGroup>
      )}
      <View role="radiogroup" aria-label={t('addresses.pickerTitle')} style={styles.options}>
        {addresses?.map((address) => {
          const isSelected = address.id === selectedAddressId;
          return (
            <PressableScale
              key={address.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                onSelect(address);
                onClose();
              }}
            >
              <Card style={[styles.option, isSelected && styles.selectedOption]}>
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? 'primary' : 'foregroundMuted'}
                />
                <AddressSummary address={address} />
              </Card>
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: { gap: spacing.md },
  option: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  selectedOption: { borderColor: colors.primary },
}));
