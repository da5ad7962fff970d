import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '@/testing/mockApi';
import { renderScreen } from '@/testing/render';
import { buildReview, buildReviewPage } from '@/testing/reviewBuilders';

import { ReviewsScreen } from '../ReviewsScreen';

const FIVE_STAR_REVIEW = buildReview();
const TWO_STAR_REVIEW = buildReview({
  id: '2',
  stars: 2,
  body: 'One end still curls after a month.',
});
const PAGE = buildReviewPage([FIVE_STAR_REVIEW, TWO_STAR_REVIEW]);

const renderReviews = () => renderScreen('Reviews', ReviewsScreen, { params: { rugId: '1' } });

it('shows only the reviews with the chosen rating', async () => {
  mockApi
    .onGet('/rugs/1/reviews')
    .reply(({ params }) => [
      200,
      params.stars === 2 ? { ...PAGE, items: [TWO_STAR_REVIEW] } : PAGE,
    ]);
  await renderReviews();

  fireEvent.press(await screen.findByRole('checkbox', { name: '2 stars' }));

  expect(await screen.findByText(TWO_STAR_REVIEW.body)).toBeOnTheScreen();
  expect(screen.queryByText(FIVE_STAR_REVIEW.body)).toBeNull();
});

it('requests the chosen sort', async () => {
  mockApi.onGet('/rugs/1/reviews').reply(200, PAGE);
  await renderReviews();

  fireEvent.press(await screen.findByText('Lowest'));

  await waitFor(() => expect(mockApi.history.get.at(-1)?.params.sort).toBe('lowest'));
});

it('clears filters that match nothing', async () => {
  mockApi
    .onGet('/rugs/1/reviews')
    .reply(({ params }) => [200, params.stars ? { ...PAGE, items: [], totalCount: 0 } : PAGE]);
  await renderReviews();
  fireEvent.press(await screen.findByRole('checkbox', { name: '2 stars' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText(FIVE_STAR_REVIEW.body)).toBeOnTheScreen();
});

it('shows the empty state for a rug without reviews', async () => {
  mockApi.onGet('/rugs/1/reviews').reply(200, buildReviewPage([]));

  await renderReviews();

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});

it('shows Retry after a network error', async () => {
  mockApi.onGet('/rugs/1/reviews').networkError();

  await renderReviews();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
