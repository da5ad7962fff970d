import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';

import { useSubmitRequest } from '@/hooks/common/useSubmitRequest';
import { pressButton } from '@/testing/interactions';
import { renderWithProviders } from '@/testing/render';

import { Button } from '../Button';

const sendRequest = async () => ({ error: { status: 'NETWORK_ERROR' as const } });

function OfflineForm() {
  const submitRequest = useSubmitRequest();
  return <Button label="Save" onPress={() => submitRequest(sendRequest)} />;
}

async function submitOfflineForm() {
  await renderWithProviders(<OfflineForm />);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });
}

afterEach(() => jest.restoreAllMocks());

it('opens no native window, which iOS would refuse while a dialog closes', async () => {
  await submitOfflineForm();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it('hides the form from screen readers', async () => {
  await submitOfflineForm();

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await submitOfflineForm();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("returns to the form on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitOfflineForm();
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(async () => (handleBackPress as () => unknown)());

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
