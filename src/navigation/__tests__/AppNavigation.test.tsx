import { screen } from '@testing-library/react-native';

import { buildHome, buildRug } from '@/testing/catalogBuilders';
import { pressButton } from '@/testing/interactions';
import { mockApi } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

beforeEach(() => {
  mockApi.onGet('/home').reply(200, buildHome());
  mockApi.onGet('/rugs/amer-medallion').reply(200, buildRug());
});

it.each(['https://shop.example.com/products/amer-medallion', 'kargha://products/amer-medallion'])(
  'opens Product from a cold start at %s',
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByRole('button', { name: 'Add to Cart' })).toBeOnTheScreen();
  },
);

it('goes back from a linked rug to Home', async () => {
  await renderApp({ url: 'kargha://products/amer-medallion' });
  await screen.findByRole('button', { name: 'Add to Cart' });

  await pressButton('Back');

  expect(await screen.findByText('Shop by style')).toBeOnTheScreen();
});

it('opens Home for an unknown link', async () => {
  await renderApp({ url: 'kargha://no/such/screen' });

  expect(await screen.findByText('Shop by style')).toBeOnTheScreen();
});

it('recovers from a screen that throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  mockApi.onGet('/home').reply(200, { ...buildHome(), categories: null });
  await renderApp();
  await screen.findByText('Something went wrong');
  mockApi.onGet('/home').reply(200, buildHome());

  await pressButton('Retry');

  expect(await screen.findByText('Shop by style')).toBeOnTheScreen();
});
