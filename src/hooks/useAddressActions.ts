import { t } from '@/i18n';
import {
  useCreateAddressMutation,
  useDeleteAddressMutation,
  useUpdateAddressMutation,
  type SavedAddress,
} from '@/services/api/generatedApi';
import { toFormValues } from '@/utils/addressForm';

import { useSubmitAction } from './useSubmitAction';
import { useToast } from './useToast';

export function useAddressActions(address: SavedAddress) {
  const showToast = useToast();
  const { submitAction, isSubmitting } = useSubmitAction();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const [deleteAddress] = useDeleteAddressMutation();
  const addressId = address.id;
  const addressInput = toFormValues(address);

  async function makeDefault(): Promise<void> {
    const update = { addressId, addressInput: { ...addressInput, isDefault: true } };
    if (await submitAction(() => updateAddress(update))) {
      showToast({ message: t('addresses.defaultChanged') });
    }
  }

  async function removeAddress(): Promise<void> {
    if (!(await submitAction(() => deleteAddress({ addressId })))) return;
    showToast({
      message: t('addresses.removed'),
      actionLabel: t('common.undo'),
      onActionPress: () => submitAction(() => createAddress({ addressInput })),
    });
  }

  return { makeDefault, removeAddress, isSubmitting };
}
