import { fireEvent, screen } from '@testing-library/react-native';

import { ADDRESS_RULES, buildSavedAddress, buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { AddressesScreen } from '../AddressesScreen';

async function renderTwoAddresses() {
  const secondAddress = buildSavedAddress({ id: '2', line1: '48 Hemlock St', isDefault: false });
  mockApi.onGet('/address-rules').reply(200, ADDRESS_RULES);
  mockApi.onGet('/addresses').reply(200, { items: [buildSavedAddress(), secondAddress] });
  await renderScreen('Addresses', AddressesScreen, { actions: [buildSignInAction()] });
}

it('asks a guest to sign in', async () => {
  const { navigationRef } = await renderScreen('Addresses', AddressesScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});

it('makes another address the default', async () => {
  mockApi.onPut('/addresses/2').reply(200, buildSavedAddress());
  await renderTwoAddresses();

  fireEvent.press(await screen.findByRole('button', { name: 'Make default: 48 Hemlock St' }));

  await screen.findByText('Default address changed');
  expect(JSON.parse(mockApi.history.put[0].data).isDefault).toBe(true);
});

it('changes the default once for a double tap', async () => {
  mockApi.onPut('/addresses/2').reply(200, buildSavedAddress());
  await renderTwoAddresses();

  await doubleTapButton('Make default: 48 Hemlock St');

  await screen.findByText('Default address changed');
  expect(listRequests('put', '/addresses/2')).toHaveLength(1);
});

it('removes once for a double tap', async () => {
  mockApi.onDelete('/addresses/2').reply(204, '');
  await renderTwoAddresses();

  await doubleTapButton('Remove 48 Hemlock St');

  await screen.findByText('Address removed');
  expect(listRequests('delete', '/addresses/2')).toHaveLength(1);
});

it('names the limit instead of the add button', async () => {
  await renderTwoAddresses();

  expect(await screen.findByText(/up to 2 addresses/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an address' })).toBeNull();
});
