import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import {
  attachPhotos,
  fillReview,
  openReviewForm,
  REVIEW_BODY,
  UNREVIEWED_RUG_PATH,
} from './support/reviews';
import { signIn } from './support/signIn';

// Parallel sign-ins as the demo customer would replace each other's code.
test.describe.configure({ mode: 'default' });

test('acceptance 11: a customer with no delivered order is not offered Write Review', async ({
  page,
}) => {
  await signIn(page);
  const linesResponse = page.waitForResponse((response) =>
    response.url().includes('/reviews/lines'),
  );

  await page.goto(UNREVIEWED_RUG_PATH);
  await linesResponse;

  await expect(page.getByText('Verified buyer').first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Write Review/ })).toHaveCount(0);
});

test('scrolling the reviews loads the next page', async ({ page }) => {
  await page.goto(`${UNREVIEWED_RUG_PATH}/reviews`);
  await page.getByText('Verified buyer').first().hover();
  const nextPageRequest = page.waitForRequest(/\/reviews\?.*cursor=/);

  await page.mouse.wheel(0, 10_000);

  expect((await (await nextPageRequest).response())?.ok()).toBe(true);
});

test('a draft survives a restart', async ({ page }) => {
  await openReviewForm(page);
  await fillReview(page);
  await page.waitForFunction(
    (body) => localStorage.getItem('persist:reviewDrafts')?.includes(body),
    REVIEW_BODY,
  );

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(REVIEW_BODY);
});

test('Retry uploads a photo after the connection drops', async ({ page }) => {
  await openReviewForm(page);
  await fillReview(page);
  await attachPhotos(page, 1);
  // The review itself is held back, so that the demo customer keeps a rug to review.
  await page.route(`${API_URL}/reviews`, () => undefined);
  const restoreUploads = await failRequests(page, '/reviews/photos');
  await page.getByRole('button', { name: 'Send Review' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await restoreUploads();
  const reviewRequest = page.waitForRequest(`${API_URL}/reviews`);

  await page.getByRole('button', { name: 'Retry' }).click();

  expect((await reviewRequest).postDataJSON()).toMatchObject({
    body: REVIEW_BODY,
    photoKeys: [expect.stringMatching(/^private-/)],
  });
});
