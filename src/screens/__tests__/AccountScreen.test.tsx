import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectThemePreference, selectUnitSystem } from '@/store/preferencesSlice';
import { selectIsSignedIn } from '@/store/sessionSlice';
import { buildAccount, buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { AccountScreen } from '../AccountScreen';

const renderSignedIn = () =>
  renderScreen('Account', AccountScreen, { actions: [buildSignInAction()] });

async function confirmSignOut() {
  mockApi.onGet('/account').reply(200, buildAccount());
  const view = await renderSignedIn();
  await screen.findByText('Test Customer');
  await pressButton('Sign out');
  await doubleTapButton('Sign out');
  return view;
}

it('offers a guest sign-in and no private page', async () => {
  await renderScreen('Account', AccountScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Addresses')).toBeNull();
});

it('lets a guest change the units', async () => {
  const { store } = await renderScreen('Account', AccountScreen);

  fireEvent.press(screen.getByRole('radio', { name: 'Centimetres' }));

  expect(selectUnitSystem(store.getState())).toBe('metric');
});

it('lets a guest change the theme', async () => {
  const { store } = await renderScreen('Account', AccountScreen);

  fireEvent.press(screen.getByRole('radio', { name: 'Light' }));

  expect(selectThemePreference(store.getState())).toBe('light');
});

it('shows the customer’s email while offline', async () => {
  mockApi.onGet('/account').networkError();

  await renderSignedIn();

  expect(await screen.findByText('customer@example.com')).toBeOnTheScreen();
});

it.each([204, 401])('leaves no customer data after a sign-out answered with %d', async (status) => {
  mockApi.onDelete('/auth/session').reply(status, '');

  const { store } = await confirmSignOut();

  await screen.findByText('You’re signed out');
  expect(JSON.stringify(store.getState())).not.toContain('customer@example.com');
});

it('signs out once for a double tap', async () => {
  mockApi.onDelete('/auth/session').reply(204, '');

  await confirmSignOut();

  await screen.findByText('You’re signed out');
  expect(listRequests('delete', '/auth/session')).toHaveLength(1);
});

it('stays signed in under Retry until the token is revoked', async () => {
  mockApi.onDelete('/auth/session').networkError();

  const { store } = await confirmSignOut();

  await screen.findByRole('button', { name: 'Retry' });
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

it('cancels a scheduled deletion from its notice', async () => {
  const deletionScheduledAt = '2027-01-24T12:00:00Z';
  mockApi.onGet('/account').replyOnce(200, buildAccount({ deletionScheduledAt }));
  mockApi.onGet('/account').reply(200, buildAccount());
  mockApi.onDelete('/account/deletion').reply(204, '');
  await renderSignedIn();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep my account' }));

  await waitFor(() => expect(screen.queryByText(/Jan 24, 2027/)).not.toBeOnTheScreen());
});

it('cancels a deletion once for a double tap', async () => {
  const deletionScheduledAt = '2027-01-24T12:00:00Z';
  mockApi.onGet('/account').reply(200, buildAccount({ deletionScheduledAt }));
  mockApi.onDelete('/account/deletion').reply(204, '');
  await renderSignedIn();

  await doubleTapButton('Keep my account');

  await waitFor(() => expect(listRequests('get', '/account').length).toBeGreaterThan(1));
  expect(listRequests('delete', '/account/deletion')).toHaveLength(1);
});
