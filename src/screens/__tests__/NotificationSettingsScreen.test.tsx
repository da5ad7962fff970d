import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PushPermission } from '@/services/push';
import { buildAccount, buildSignInAction } from '@/testing/accountBuilders';
import { createFakePush } from '@/testing/fakes/push';
import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { NotificationSettingsScreen } from '../NotificationSettingsScreen';

async function renderSettings(permission: PushPermission) {
  mockApi.onGet('/account').reply(200, buildAccount());
  const push = createFakePush({ permission });
  await renderScreen('NotificationSettings', NotificationSettingsScreen, {
    services: { push },
    actions: [buildSignInAction()],
  });
  await screen.findByText('Push notifications');
  return push;
}

// Testing Library 13's role query and toBeChecked do not know Android's native switch.
const getSwitch = (name: string) => screen.getByLabelText(name);
const isSwitchOn = (name: string) => getSwitch(name).props[Platform.OS === 'ios' ? 'value' : 'on'];

it('moves a switch before the server answers, and back if it refuses', async () => {
  let refuseRequest = () => {};
  mockApi
    .onPatch('/account')
    .reply(() => new Promise((resolve) => (refuseRequest = () => resolve([422]))));
  await renderSettings('granted');

  fireEvent(getSwitch('Email'), 'valueChange', false);
  await waitFor(() => expect(isSwitchOn('Email')).toBe(false));
  refuseRequest();

  await waitFor(() => expect(isSwitchOn('Email')).toBe(true));
});

it('asks for permission and registers the device when push is switched on', async () => {
  mockApi.onPatch('/account').reply(200, buildAccount());
  await renderSettings('undetermined');

  fireEvent(getSwitch('Push notifications'), 'valueChange', true);

  await waitFor(() => expect(isSwitchOn('Push notifications')).toBe(true));
  expect(mockApi.history.put.map(({ url }) => url)).toEqual(['/auth/session/push-token']);
});

it('links to Settings when permission is denied', async () => {
  const push = await renderSettings('denied');

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(push.openSettings).toHaveBeenCalled();
});
