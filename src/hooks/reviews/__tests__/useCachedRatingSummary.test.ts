import { waitFor } from '@testing-library/react-native';

import { listRequests, mockApi } from '@/testing/mockApi';
import { renderHookWithProviders } from '@/testing/render';
import { buildReview, buildReviewPage } from '@/testing/reviewBuilders';

import { useCachedRatingSummary, useRecentReviews } from '../useReviews';

it('returns the summary that useRecentReviews loaded', async () => {
  const page = buildReviewPage([buildReview()]);
  mockApi.onGet('/rugs/1/reviews').reply(200, page);

  const { result } = await renderHookWithProviders(() => {
    useRecentReviews({ id: '1', ratingCount: 1 });
    return useCachedRatingSummary('1');
  });

  await waitFor(() => expect(result.current).toEqual(page.summary));
});

it('sends no request when the cache is empty', async () => {
  await renderHookWithProviders(() => useCachedRatingSummary('1'));

  expect(listRequests('get', '/rugs/1/reviews')).toHaveLength(0);
});
