import { fireEvent, screen } from '@testing-library/react-native';

import { buildSignInAction } from '@/testing/accountBuilders';
import { mockApi } from '@/testing/mockApi';
import { renderWithProviders } from '@/testing/render';
import {
  buildLinePage,
  buildOwnReview,
  buildReview,
  buildReviewableLine,
  buildReviewPage,
  buildReviewPhoto,
} from '@/testing/reviewBuilders';

import { OrderLineReview } from '../OrderLineReview';
import { ProductReviews } from '../ProductReviews';

const RUG = { id: '1', ratingCount: 2 };
const REVIEWS = [
  buildReview({ photos: [buildReviewPhoto('first'), buildReviewPhoto('second')] }),
  buildReview({ id: '2', stars: 4, body: 'A touch darker than on my screen.', authorName: '' }),
];
const CUSTOMER = {
  actions: [buildSignInAction()],
};

beforeEach(() => {
  mockApi.onGet('/rugs/1/reviews').reply(200, buildReviewPage(REVIEWS));
});

it('acceptance 11: a customer with no delivered order is not offered Write Review', async () => {
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([]));

  await renderWithProviders(<ProductReviews rug={RUG} />, CUSTOMER);
  await screen.findByText(REVIEWS[0].body);

  expect(mockApi.history.get.map((request) => request.url)).toContain('/reviews/lines');
  expect(screen.queryByRole('button', { name: /Write Review/ })).toBeNull();
});

it('opens Write Review for a delivered line', async () => {
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([buildReviewableLine()]));
  const { navigationRef } = await renderWithProviders(<ProductReviews rug={RUG} />, CUSTOMER);

  fireEvent.press(await screen.findByRole('button', { name: /Write Review/ }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'WriteReview',
    params: { orderLineId: '31', rugId: '1' },
  });
});

it('labels each bar of the rating distribution', async () => {
  await renderWithProviders(<ProductReviews rug={RUG} />);

  expect(await screen.findByRole('img', { name: '4 stars: 1 review' })).toBeOnTheScreen();
});

it('names an author without a display name "Customer"', async () => {
  await renderWithProviders(<ProductReviews rug={RUG} />);

  expect(await screen.findByText(/^Customer · /)).toBeOnTheScreen();
});

it('opens the viewer on the tapped photo', async () => {
  await renderWithProviders(<ProductReviews rug={RUG} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Customer photo 2 of 2' }));

  expect(screen.getByText(/^2 (\/|of) 2$/)).toBeOnTheScreen();
});

it('expands a long review', async () => {
  const body = 'Lovely. '.repeat(100);
  mockApi.onGet('/rugs/1/reviews').reply(200, buildReviewPage([buildReview({ body })]));
  await renderWithProviders(<ProductReviews rug={RUG} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Read more' }));

  expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
});

it('makes no request for a guest when the rug has no reviews', async () => {
  await renderWithProviders(<ProductReviews rug={{ ...RUG, ratingCount: 0 }} />);

  expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  expect(mockApi.history.get).toEqual([]);
});

it('loads the reviews on Retry', async () => {
  mockApi.onGet('/rugs/1/reviews').networkError();
  await renderWithProviders(<ProductReviews rug={RUG} />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet('/rugs/1/reviews').reply(200, buildReviewPage(REVIEWS));

  fireEvent.press(retryButton);

  expect(await screen.findByText(REVIEWS[0].body)).toBeOnTheScreen();
});

it.each([
  ['pending', 'Review received'],
  ['published', 'Review published'],
  ['rejected', 'Review not published'],
] as const)('shows a %s review on its order line as "%s"', async (status, expectedLabel) => {
  const line = buildReviewableLine({ review: buildOwnReview({ status }) });
  mockApi.onGet('/reviews/lines').reply(200, buildLinePage([line]));

  await renderWithProviders(
    <OrderLineReview orderId="3" orderLineId={line.orderLineId} />,
    CUSTOMER,
  );

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
