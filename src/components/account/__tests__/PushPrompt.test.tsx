import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSignInAction } from '@/testing/accountBuilders';
import { createFakePush } from '@/testing/fakes/push';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/render';

import { PushPrompt } from '../PushPrompt';

it('registers the device once the customer accepts', async () => {
  await renderWithProviders(<PushPrompt />, { actions: [buildSignInAction()] });

  fireEvent.press(screen.getByRole('button', { name: 'Notify me' }));

  await screen.findByText('We’ll let you know at each stage.');
  await waitFor(() => expect(mockApi.history.put[0]?.url).toBe('/auth/session/push-token'));
});

it('does not open the system dialog when the customer declines', async () => {
  const { services } = await renderWithProviders(<PushPrompt />);

  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  expect(screen.queryByText('Follow it from the loom')).toBeNull();
  expect(services.push.requestPermission).not.toHaveBeenCalled();
});

it.each(['granted', 'denied'] as const)('is absent once permission is %s', async (permission) => {
  await renderWithProviders(<PushPrompt />, { services: { push: createFakePush({ permission }) } });

  expect(screen.queryByText('Follow it from the loom')).toBeNull();
});
