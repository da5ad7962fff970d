import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAddresses } from '@/hooks/account/useAddresses';
import { api, type SavedAddress } from '@/services/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';

/** The address that the order goes to: the shopper's choice, or else their default. */
export function useDeliveryAddress() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const addresses = useAddresses().currentData?.items;
  const [chosenAddressId, setChosenAddressId] = useState<string>();

  const findAddress = (candidates: SavedAddress[] = []) =>
    candidates.find((address) => address.id === chosenAddressId) ??
    candidates.find((address) => address.isDefault) ??
    candidates.at(0);

  return {
    address: findAddress(addresses),
    hasNoAddress: addresses?.length === 0,
    chooseAddress: (address: SavedAddress) => setChosenAddressId(address.id),
    addAddress: () => navigation.navigate('AddressForm'),
    /** Reads the server, for a checkout that continues after a sign-in or the address form. */
    async fetchAddress() {
      const { data, error } = await dispatch(
        api.endpoints.listAddresses.initiate(undefined, { subscribe: false, forceRefetch: true }),
      );
      return error ? { error } : { data: findAddress(data?.items) };
    },
  };
}

export type DeliveryAddress = ReturnType<typeof useDeliveryAddress>;
