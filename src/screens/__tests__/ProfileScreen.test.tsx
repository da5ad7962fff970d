import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAccount, SIGN_IN_ACTION } from '@/testing/accountBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import openApi from '../../../server/openapi.json';
import { ProfileScreen } from '../ProfileScreen';

const [{ maxLength: SERVER_MAX_LENGTH = 0 }] =
  openApi.components.schemas.AccountUpdate.properties.displayName.anyOf;

async function saveName(name: string) {
  mockApi.onGet('/account').reply(200, buildAccount());
  mockApi.onPatch('/account').reply(200, buildAccount());
  await renderScreen('Profile', ProfileScreen, { actions: [SIGN_IN_ACTION] });
  const nameInput = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameInput, name));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

it('saves the trimmed name', async () => {
  await saveName(' New Name ');

  await screen.findByText('Profile saved');
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ displayName: 'New Name' });
});

it('refuses a name over the server’s limit', async () => {
  await saveName('x'.repeat(SERVER_MAX_LENGTH + 1));

  expect(await screen.findByText(`Use at most ${SERVER_MAX_LENGTH} characters`)).toBeOnTheScreen();
});
