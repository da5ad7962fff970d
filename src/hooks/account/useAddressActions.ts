import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useSubmitAction } from '@/hooks/common/useSubmitAction';
import { useToast } from '@/hooks/common/useToast';
import { t } from '@/i18n';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
  type SavedAddress,
} from '@/services/api/generatedApi';
import { toFormValues } from '@/utils/addressForm';

export function useAddressActions(address: SavedAddress) {
  const showToast = useToast();
  const submitAction = useSubmitAction();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();
  const addressId = address.id;
  const addressInput = toFormValues(address);

  const [makeDefault, isMakingDefault] = useExclusiveAction(async () => {
    const update = { addressId, addressInput: { ...addressInput, isDefault: true } };
    if (await submitAction(() => updateAddress(update))) {
      showToast({ message: t('addresses.defaultChanged') });
    }
  });

  const [removeAddress, isRemoving] = useExclusiveAction(async () => {
    if (!(await submitAction(() => deleteAddress({ addressId })))) return;
    showToast({
      message: t('addresses.removed'),
      actionLabel: t('common.undo'),
      onActionPress: () => submitAction(() => createAddress({ addressInput })),
    });
  });

  return { makeDefault, removeAddress, isSubmitting: isMakingDefault || isRemoving };
}
