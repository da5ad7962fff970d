import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { sessionExpired } from '@/services/api/sessionExpired';
import { selectToken } from '@/store/sessionSlice';
import { buildAccount, buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { SignInScreen } from '../SignInScreen';

async function submitEmail(email = 'customer@example.com') {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Email'), email));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send code' })));
}

async function openCodeStep() {
  mockApi.onPost('/auth/code').reply(204, '');
  const view = await renderScreen('SignIn', SignInScreen);
  await submitEmail();
  return { ...view, codeInput: await screen.findByLabelText('Six-digit code') };
}

afterEach(() => jest.useRealTimers());

it('signs in with a pasted code, keeping its leading zeros', async () => {
  mockApi.onPost('/auth/verify').reply(200, { token: 'new-token', user: buildAccount() });
  const { codeInput, store } = await openCodeStep();

  fireEvent.changeText(codeInput, '004 217');

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(JSON.parse(listRequests('post', '/auth/verify')[0].data).code).toBe('004217');
});

it('shows "Try again" and an empty field for a wrong code', async () => {
  mockApi.onPost('/auth/verify').reply(401);
  const { codeInput } = await openCodeStep();

  fireEvent.changeText(codeInput, '123456');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(codeInput).toHaveDisplayValue('');
});

it('refuses an invalid email without a request', async () => {
  await renderScreen('SignIn', SignInScreen);

  await submitEmail('customer');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(listRequests('post', '/auth/code')).toHaveLength(0);
});

it('explains a rate limit and keeps the email', async () => {
  mockApi.onPost('/auth/code').reply(429);
  await renderScreen('SignIn', SignInScreen);

  await submitEmail();

  expect(await screen.findByText(/a lot of tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('customer@example.com');
});

it('requests one code for a double tap', async () => {
  mockApi.onPost('/auth/code').reply(204, '');
  await renderScreen('SignIn', SignInScreen);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Email'), 'customer@example.com'),
  );

  await doubleTapButton('Send code');

  await screen.findByLabelText('Six-digit code');
  expect(listRequests('post', '/auth/code')).toHaveLength(1);
});

it('sends one guess for a double tap', async () => {
  mockApi.onPost('/auth/verify').replyOnce(429).onPost('/auth/verify').reply(401);
  const { codeInput } = await openCodeStep();
  fireEvent.changeText(codeInput, '123456');
  await screen.findByText(/a lot of tries/);

  await doubleTapButton('Sign in');

  await screen.findByText('Try again');
  expect(listRequests('post', '/auth/verify')).toHaveLength(2);
});

it('repeats the request on Retry after a network error', async () => {
  mockApi.onPost('/auth/code').networkErrorOnce().onPost('/auth/code').reply(204, '');
  await renderScreen('SignIn', SignInScreen);
  await submitEmail();

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
});

it('offers a new code after 30 seconds', async () => {
  jest.useFakeTimers();
  await openCodeStep();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
});

it('fills in the email of an expired session', async () => {
  await renderScreen('SignIn', SignInScreen, { actions: [buildSignInAction(), sessionExpired()] });

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('customer@example.com');
});

it("returns from the code to the email on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCodeStep();
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(async () => (handleBackPress as () => unknown)());

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('customer@example.com');
});
