import { act, fireEvent, screen } from '@testing-library/react-native';

import { sessionExpired } from '@/services/api/sessionExpired';
import { buildAccount, buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import openApi from '../../../server/openapi.json';
import { ProfileScreen } from '../ProfileScreen';

const [{ maxLength: SERVER_MAX_LENGTH = 0 }] =
  openApi.components.schemas.AccountUpdate.properties.displayName.anyOf;

async function enterName(name: string) {
  mockApi.onGet('/account').reply(200, buildAccount());
  mockApi.onPatch('/account').reply(200, buildAccount());
  const view = await renderScreen('Profile', ProfileScreen, { actions: [buildSignInAction()] });
  const nameInput = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameInput, name));
  return view;
}

it('saves the trimmed name', async () => {
  await enterName(' New Name ');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ displayName: 'New Name' });
});

it('refuses a name over the server’s limit', async () => {
  await enterName('x'.repeat(SERVER_MAX_LENGTH + 1));

  await pressButton('Save');

  expect(await screen.findByText(`Use at most ${SERVER_MAX_LENGTH} characters`)).toBeOnTheScreen();
});

it('saves once for a double tap', async () => {
  await enterName('New Name');

  await doubleTapButton('Save');

  await screen.findByText('Profile saved');
  expect(listRequests('patch', '/account')).toHaveLength(1);
});

it('restores the typed name after an expired session', async () => {
  const { store } = await enterName('New Name');
  await act(async () => store.dispatch(sessionExpired()));

  await act(async () => store.dispatch(buildSignInAction('token-2')));

  expect(await screen.findByDisplayValue('New Name')).toBeOnTheScreen();
});
