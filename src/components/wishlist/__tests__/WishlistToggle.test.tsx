import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { RugCard } from '@/components/catalog/RugCard';
import { buildSignInAction } from '@/testing/accountBuilders';
import { buildRugCard } from '@/testing/catalogBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/render';

import { WishlistToggle } from '../WishlistToggle';

const RUG = buildRugCard();
const SAVE_LABEL = 'Save Amer Medallion to wishlist';
const REMOVE_LABEL = 'Remove Amer Medallion from wishlist';

const pressHeart = () => act(async () => fireEvent.press(screen.getByLabelText(SAVE_LABEL)));

describe('WishlistToggle', () => {
  it('re-renders no other card', async () => {
    const recordRender = jest.fn();
    await renderWithProviders(
      <>
        <RugCard rug={RUG} />
        <Profiler id="other-card" onRender={recordRender}>
          <RugCard rug={buildRugCard({ id: '2', name: 'Monsoon' })} />
        </Profiler>
      </>,
    );
    recordRender.mockClear();

    await pressHeart();

    await screen.findByLabelText(REMOVE_LABEL);
    expect(recordRender).not.toHaveBeenCalled();
  });

  it('rolls back and says so when saving fails', async () => {
    mockApi.onPut('/wishlist/items/1').networkError();
    await renderWithProviders(<WishlistToggle rug={RUG} />, { actions: [buildSignInAction()] });

    await pressHeart();

    await screen.findByText(/We couldn’t update your wishlist/);
    expect(screen.getByLabelText(SAVE_LABEL)).toBeOnTheScreen();
  });

  it('merges a guest’s heart and its size at sign-in', async () => {
    const { store } = await renderWithProviders(<WishlistToggle rug={RUG} variantId="12" />);
    await pressHeart();

    await act(async () => store.dispatch(buildSignInAction()));

    await waitFor(() =>
      expect(mockApi.history.post).toMatchObject([
        { url: '/wishlist/merge', data: '{"items":[{"rugId":"1","variantId":"12"}]}' },
      ]),
    );
  });
});
