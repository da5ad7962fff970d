import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { startSession } from '@/store/sessionThunks';
import {
  ADDRESS_RULES,
  buildAccount,
  buildSavedAddress,
  buildSignInAction,
} from '@/testing/accountBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { AddressFormScreen } from '../AddressFormScreen';

async function renderForm(addressId?: string, savedAddresses = [buildSavedAddress()]) {
  mockApi.onGet('/address-rules').reply(200, ADDRESS_RULES);
  mockApi.onGet('/addresses').reply(200, { items: savedAddresses });
  return renderScreen('AddressForm', AddressFormScreen, {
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

it('shows the fields of the chosen country and clears the previous region', async () => {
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

it.each([
  { savedAddresses: [], expectedSwitchCount: 0 },
  { savedAddresses: [buildSavedAddress()], expectedSwitchCount: 1 },
])(
  'offers the default switch only when another address exists (%#)',
  async ({ savedAddresses, expectedSwitchCount }) => {
    await renderForm(undefined, savedAddresses);

    await screen.findByLabelText('Phone');

    expect(screen.queryAllByText('Use as my default address')).toHaveLength(expectedSwitchCount);
  },
);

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

it('shows an empty state when the address no longer exists', async () => {
  await renderForm('99');

  expect(await screen.findByText('That address is gone')).toBeOnTheScreen();
});

describe('when the session expires', () => {
  /** Changes the city of a saved address, and has the save answered with 401. */
  async function expireSessionOnSave() {
    mockApi.onPut('/addresses/1').replyOnce(401, { error: { message: 'Token revoked' } });
    const view = await renderForm('1');
    const cityInput = await screen.findByLabelText('City');
    await act(async () => fireEvent.changeText(cityInput, 'Salem'));
    await pressButton('Save address');
    await screen.findByText('Sign in to continue');
    const signInAs = (id: string) =>
      act(async () =>
        view.store.dispatch(startSession({ token: 'token-2', user: buildAccount({ id }) })),
      );
    return { ...view, signInAs };
  }

  it('restores the typed address for the same customer', async () => {
    const { signInAs } = await expireSessionOnSave();

    await signInAs('1');

    expect(await screen.findByDisplayValue('Salem')).toBeOnTheScreen();
  });

  it('hides the typed address from another customer', async () => {
    const { signInAs } = await expireSessionOnSave();

    await signInAs('2');

    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Portland');
  });

  it('hides the typed address while signed out', async () => {
    await expireSessionOnSave();

    expect(screen.queryByDisplayValue('Salem')).toBeNull();
  });

  it('shows no toast for the 401', async () => {
    await expireSessionOnSave();

    expect(screen.queryByText('Token revoked')).toBeNull();
  });

  it('asks before closing the signed-out screen', async () => {
    const { navigationRef } = await expireSessionOnSave();

    act(() => navigationRef.dispatch(StackActions.replace('Cart')));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before closing the restored form', async () => {
    const { navigationRef, signInAs } = await expireSessionOnSave();
    await signInAs('1');
    await screen.findByDisplayValue('Salem');

    act(() => navigationRef.dispatch(StackActions.replace('Cart')));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
