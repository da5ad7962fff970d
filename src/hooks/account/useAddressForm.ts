import { lazy } from 'yup';

import { useExclusiveForm } from '@/hooks/common/useExclusiveForm';
import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { useToast } from '@/hooks/common/useToast';
import { DEVICE_REGION_CODE, t } from '@/i18n';
import {
  getErrorCode,
  getErrorMessage,
  getFieldErrors,
  isRefusal,
  type RequestError,
} from '@/services/api/errors';
import {
  api,
  useCreateAddressMutation,
  useUpdateAddressMutation,
  type AddressRules,
  type SavedAddress,
} from '@/services/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import {
  createAddressSchema,
  createEmptyValues,
  getCountryRules,
  toFormValues,
  type AddressFieldValues,
} from '@/utils/addressForm';

import { useRetainedInput } from './useRetainedInput';

interface AddressFormOptions {
  rules: AddressRules;
  address?: SavedAddress;
  /** The server makes a customer's first address the default. */
  isFirstAddress: boolean;
}

/** Edits `address`, or creates one. Formik's `status` is "saved" once the list holds the result. */
export function useAddressForm({ rules, address, isFirstAddress }: AddressFormOptions) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const submitRequest = useSubmitRequest();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();

  const saveAddress = (addressInput: AddressFieldValues) =>
    address
      ? updateAddress({ addressId: address.id, addressInput })
      : createAddress({ addressInput });

  const describeRefusal = (error: RequestError) =>
    getErrorCode(error) === 'address_limit'
      ? t('addresses.limitReached', { max: rules.maxAddressCount })
      : getErrorMessage(error);

  const form = useExclusiveForm<AddressFieldValues>({
    initialValues: address
      ? toFormValues(address)
      : {
          ...createEmptyValues(getCountryRules(rules, DEVICE_REGION_CODE)),
          isDefault: isFirstAddress,
        },
    validationSchema: lazy(({ country }: AddressFieldValues) =>
      createAddressSchema(rules, country),
    ),
    async onSubmit(values, { setErrors, setStatus }) {
      const { error } = await submitRequest(() => saveAddress(values));
      if (!error) {
        // Checkout reads the list as soon as the form closes.
        const refetchOptions = { subscribe: false, forceRefetch: true };
        await dispatch(api.endpoints.listAddresses.initiate(undefined, refetchOptions));
        showToast({ message: t('addresses.saved') });
        setStatus('saved');
        return;
      }
      if (!isRefusal(error)) return;
      const { phone, ...otherErrors } = getFieldErrors(error);
      setErrors({ ...otherErrors, ...(phone && { phone: t('addresses.errors.phone') }) });
      if (!phone) showToast({ message: describeRefusal(error) });
    },
  });
  useRetainedInput(form.dirty ? form.values : null, form.setValues);

  return form;
}
