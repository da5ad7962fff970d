import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generatedApi';
import { buildSavedAddress, buildSignInAction } from '@/testing/accountBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/render';

import { AddressPickerSheet } from '../AddressPickerSheet';

const homeAddress = buildSavedAddress();
const cabinAddress = buildSavedAddress({ id: '2', line1: '48 Hemlock St', isDefault: false });

async function renderSheet() {
  const onSelect = jest.fn();
  const { store } = await renderWithProviders(
    <AddressPickerSheet isVisible selectedAddressId="1" onSelect={onSelect} onClose={jest.fn()} />,
    { actions: [buildSignInAction()] },
  );
  return { store, onSelect };
}

it('reports the tapped address', async () => {
  mockApi.onGet('/addresses').reply(200, { items: [homeAddress, cabinAddress] });
  const { onSelect } = await renderSheet();

  fireEvent.press(await screen.findByRole('radio', { checked: false }));

  expect(onSelect).toHaveBeenCalledWith(cabinAddress);
});

it('selects an address that was added from the sheet', async () => {
  mockApi.onGet('/addresses').replyOnce(200, { items: [homeAddress] });
  mockApi.onGet('/addresses').reply(200, { items: [homeAddress, cabinAddress] });
  const { store, onSelect } = await renderSheet();
  await screen.findByRole('radio');
  fireEvent.press(screen.getByRole('button', { name: 'Add an address' }));

  await act(async () => store.dispatch(api.util.invalidateTags(['addresses'])));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(cabinAddress));
});

it('loads the addresses on Retry', async () => {
  mockApi.onGet('/addresses').networkErrorOnce();
  mockApi.onGet('/addresses').reply(200, { items: [homeAddress] });
  await renderSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('radio')).toBeChecked();
});
