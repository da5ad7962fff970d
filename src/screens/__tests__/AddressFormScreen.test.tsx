import { act, fireEvent, screen } from '@testing-library/react-native';

import { ADDRESS_RULES, buildSavedAddress, buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { AddressFormScreen } from '../AddressFormScreen';

async function renderForm(addressId?: string) {
  mockApi.onGet('/address-rules').reply(200, ADDRESS_RULES);
  mockApi.onGet('/addresses').reply(200, { items: [buildSavedAddress()] });
  await renderScreen('AddressForm', AddressFormScreen, {
    params: { addressId },
    actions: [buildSignInAction()],
  });
}

it('names what is missing beside each field and sends nothing', async () => {
  await renderForm();

  await pressButton('Save address');

  expect(await screen.findByText('Enter a code like 95014')).toBeOnTheScreen();
  expect(screen.getByText('Choose one from the list')).toBeOnTheScreen();
  expect(listRequests('post', '/addresses')).toHaveLength(0);
});

it('shows the fields of the chosen country and forgets the previous region', async () => {
  await renderForm('1');

  await pressButton('Country, United States');
  await pressButton('United Arab Emirates', 'radio');

  expect(screen.getByRole('button', { name: 'Emirate, Choose' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('ZIP code')).toBeNull();
});

it('finds a region by its code', async () => {
  await renderForm();
  await pressButton(/^State/);

  fireEvent.changeText(screen.getByLabelText('Search'), 'wa');

  expect(screen.getByRole('radio')).toHaveTextContent('Washington');
});

it('saves an edit to the same address', async () => {
  mockApi.onPut('/addresses/1').reply(200, buildSavedAddress());
  await renderForm('1');
  const cityInput = await screen.findByLabelText('City');
  await act(async () => fireEvent.changeText(cityInput, 'Salem'));

  await pressButton('Save address');

  await screen.findByText('Address saved');
  expect(JSON.parse(mockApi.history.put[0].data)).toMatchObject({ city: 'Salem', region: 'OR' });
});

it('saves once for a double tap', async () => {
  mockApi.onPut('/addresses/1').reply(200, buildSavedAddress());
  await renderForm('1');

  await doubleTapButton('Save address');

  await screen.findByText('Address saved');
  expect(listRequests('put', '/addresses/1')).toHaveLength(1);
});

it('shows the server’s refusal of a phone number beside the field', async () => {
  const error = { code: 'invalid_input', details: { fields: { phone: 'must be complete' } } };
  mockApi.onPut('/addresses/1').reply(422, { error });
  await renderForm('1');

  await pressButton('Save address');

  expect(await screen.findByText(/Enter the full number/)).toBeOnTheScreen();
});

it('says so when the address no longer exists', async () => {
  await renderForm('99');

  expect(await screen.findByText('That address is gone')).toBeOnTheScreen();
});
