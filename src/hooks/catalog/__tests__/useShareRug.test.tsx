import { act, screen } from '@testing-library/react-native';

import { buildRug } from '@/testing/catalogBuilders';
import { renderHookWithProviders } from '@/testing/render';

import { useShareRug, useShareRugs } from '../useShareRug';

it('shares only the name and the public link of a rug', async () => {
  const { result, services } = await renderHookWithProviders(useShareRug);

  await act(() => result.current(buildRug()));

  expect(services.sharing.shareText).toHaveBeenCalledWith({
    message: 'Amer Medallion, a hand-knotted rug from Kargha',
    url: 'https://kargha.test/products/amer-medallion',
  });
});

it('lists each rug with its link in one message', async () => {
  const { result, services } = await renderHookWithProviders(useShareRugs);

  await act(() =>
    result.current([
      { name: 'Amer', shareUrl: 'https://kargha.test/products/amer' },
      { name: 'Neela', shareUrl: 'https://kargha.test/products/neela' },
    ]),
  );

  expect(services.sharing.shareText).toHaveBeenCalledWith({
    message:
      'Rugs I like from Kargha\n\n' +
      'Amer\nhttps://kargha.test/products/amer\n\n' +
      'Neela\nhttps://kargha.test/products/neela',
  });
});

it('says so when the share sheet cannot open', async () => {
  const sharing = { shareText: () => Promise.reject(new Error('no activity')) };
  const { result } = await renderHookWithProviders(useShareRug, { services: { sharing } });

  await act(() => result.current(buildRug()));

  expect(screen.getByText('We couldn’t open sharing. Try again.')).toBeOnTheScreen();
});
