import { act, fireEvent, screen } from '@testing-library/react-native';

import { ADDRESS_RULES, buildSavedAddress, SIGN_IN_ACTION } from '@/testing/accountBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { AddressFormScreen } from '../AddressFormScreen';

async function renderForm(addressId?: string) {
  mockApi.onGet('/address-rules').reply(200, ADDRESS_RULES);
  mockApi.onGet('/addresses').reply(200, { items: [buildSavedAddress()] });
  await renderScreen('AddressForm', AddressFormScreen, {
    params: { addressId },
    actions: [SIGN_IN_ACTION],
  });
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

it('names what is missing beside each field and sends nothing', async () => {
  await renderForm();

  await pressControl('button', 'Save address');

  expect(await screen.findByText('Enter a code like 95014')).toBeOnTheScreen();
  expect(screen.getByText('Choose one from the list')).toBeOnTheScreen();
  expect(mockApi.history.post.filter(({ url }) => url === '/addresses')).toHaveLength(0);
});

it('shows the fields of the chosen country and forgets the previous region', async () => {
  await renderForm('1');

  await pressControl('button', 'Country, United States');
  await pressControl('radio', 'United Arab Emirates');

  expect(screen.getByRole('button', { name: 'Emirate, Choose' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('ZIP code')).toBeNull();
});

it('finds a region by its code', async () => {
  await renderForm();
  await pressControl('button', /^State/);

  fireEvent.changeText(screen.getByLabelText('Search'), 'wa');

  expect(screen.getByRole('radio')).toHaveTextContent('Washington');
});

it('saves an edit to the same address', async () => {
  mockApi.onPut('/addresses/1').reply(200, buildSavedAddress());
  await renderForm('1');
  const cityInput = await screen.findByLabelText('City');
  await act(async () => fireEvent.changeText(cityInput, 'Salem'));

  await pressControl('button', 'Save address');

  await screen.findByText('Address saved');
  expect(JSON.parse(mockApi.history.put[0].data)).toMatchObject({ city: 'Salem', region: 'OR' });
});

it('shows the server’s refusal of a phone number beside the field', async () => {
  const error = { code: 'invalid_input', details: { fields: { phone: 'must be complete' } } };
  mockApi.onPut('/addresses/1').reply(422, { error });
  await renderForm('1');

  await pressControl('button', 'Save address');

  expect(await screen.findByText(/Enter the full number/)).toBeOnTheScreen();
});

it('says so when the address no longer exists', async () => {
  await renderForm('99');

  expect(await screen.findByText('That address is gone')).toBeOnTheScreen();
});
