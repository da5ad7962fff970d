import { screen } from '@testing-library/react-native';

import { buildSignInAction } from '@/testing/accountBuilders';
import { doubleTapButton, pressButton } from '@/testing/interactions';
import { listRequests, mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';

import { DeleteAccountScreen } from '../DeleteAccountScreen';

async function renderSummary(undeliveredOrderCount: number) {
  mockApi.onGet('/account/deletion').reply(200, { gracePeriodDays: 14, undeliveredOrderCount });
  await renderScreen('DeleteAccount', DeleteAccountScreen, { actions: [buildSignInAction()] });
}

it('warns that an undelivered order can no longer be followed', async () => {
  await renderSummary(1);

  expect(await screen.findByText(/won’t be able to follow it in the app/)).toBeOnTheScreen();
});

it('sends nothing unless the customer confirms', async () => {
  await renderSummary(0);

  await pressButton('Request Data Deletion');
  await pressButton('Keep my account');

  expect(listRequests('post', '/account/deletion')).toHaveLength(0);
});

it('requests the deletion once for a double tap', async () => {
  mockApi.onPost('/account/deletion').networkError();
  await renderSummary(0);
  await pressButton('Request Data Deletion');

  await doubleTapButton('Delete my account');

  await screen.findByRole('button', { name: 'Retry' });
  expect(listRequests('post', '/account/deletion')).toHaveLength(1);
});
