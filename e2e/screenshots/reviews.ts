import type { Page } from '@playwright/test';

import type {
  OwnReview,
  ReviewableLine,
  ReviewableLinePage,
  ReviewPage,
  ReviewStatus,
  RugDetail,
} from '../../src/services/api/generatedApi';
import { LONG_RUG_NAME } from '../support/catalog';
import { API_URL } from '../support/environment';
import { failRequests, modifyResponses, stallRequests, stubResponse } from '../support/network';
import { setPreviewOverrides } from '../support/preview';
import { attachPhotos, fillReview, REVIEW_BODY, UNREVIEWED_RUG_PATH } from '../support/reviews';
import type { ScreenState } from '../support/screenState';
import { scrollToTop } from '../support/scroll';
import { signIn } from '../support/signIn';

const REVIEWS_PATH = '/products/1/reviews';
const WRITE_PATH = '/reviews/new?orderLineId=1&rugId=1';

async function openReviews(page: Page): Promise<void> {
  await page.goto(REVIEWS_PATH);
  await page.getByRole('button', { name: /^Customer photo 3/ }).waitFor();
}

/** Signs in as a new customer with one delivered line, so that captures can run in parallel. */
async function signInAsBuyer(page: Page, overrides: Partial<ReviewableLine> = {}): Promise<void> {
  const rug: RugDetail = await (await page.request.get(`${API_URL}/rugs/1`)).json();
  const line: ReviewableLine = {
    orderLineId: '1',
    rugId: rug.id,
    rugName: rug.name,
    shape: rug.shape,
    widthCm: 160,
    lengthCm: 230,
    imageUrl: rug.imageUrl,
    imagePlaceholder: rug.imagePlaceholder,
    imageAspectRatio: rug.imageAspectRatio,
    review: null,
    ...overrides,
  };
  await modifyResponses<ReviewableLinePage>(page, '/reviews/lines', (body) =>
    body.items.push(line),
  );
  await signIn(page);
}

async function openReviewForm(page: Page, overrides?: Partial<ReviewableLine>): Promise<void> {
  await signInAsBuyer(page, overrides);
  await page.goto(WRITE_PATH);
  await page.getByRole('button', { name: 'Send Review' }).waitFor();
}

function buildOwnReview(status: ReviewStatus): OwnReview {
  const createdAt = new Date().toISOString();
  return { id: '1', status, stars: 5, body: REVIEW_BODY, photos: [], createdAt };
}

async function openOwnReview(page: Page, status: ReviewStatus): Promise<void> {
  await signInAsBuyer(page, { review: buildOwnReview(status) });
  await page.goto(WRITE_PATH);
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

async function openProductSection(page: Page, review: OwnReview | null): Promise<void> {
  await signInAsBuyer(page, { review });
  await page.goto(UNREVIEWED_RUG_PATH);
  await page.getByRole('button', { name: /^Customer photo 3/ }).waitFor();
  await page.getByText(review ? 'Review received' : 'Write Review').waitFor();
  await scrollToTop(page.getByRole('heading', { name: 'Reviews' }));
}

async function sendReviewWithPhotos(page: Page): Promise<void> {
  await fillReview(page);
  await attachPhotos(page, 2);
  await page.getByRole('button', { name: 'Send Review' }).click();
}

export const states: ScreenState[] = [
  { name: 'product-section', open: (page) => openProductSection(page, null) },
  {
    name: 'product-section-reviewed',
    open: (page) => openProductSection(page, buildOwnReview('pending')),
  },
  { name: 'list', open: openReviews },
  {
    name: 'list-filtered',
    async open(page) {
      await openReviews(page);
      const response = page.waitForResponse(/sort=newest&hasPhotos=true/);
      await page.getByRole('checkbox', { name: 'With photos' }).click();
      await response;
    },
  },
  {
    name: 'photo-viewer',
    async open(page) {
      await openReviews(page);
      await page.getByRole('button', { name: /^Customer photo 3/ }).click();
      await page.getByText('Customer photos').waitFor();
    },
  },
  {
    name: 'list-loading',
    async open(page) {
      await stallRequests(page, '/rugs/1/reviews');
      await page.goto(REVIEWS_PATH);
      await page.getByLabel('Loading').last().waitFor();
    },
  },
  {
    name: 'list-empty',
    async open(page) {
      const response = await page.request.get(`${API_URL}/rugs?limit=100`);
      const rugs: { id: string; ratingCount: number }[] = (await response.json()).items;
      await page.goto(`/products/${rugs.find((rug) => rug.ratingCount === 0)?.id}/reviews`);
      await page.getByText('No reviews yet').waitFor();
    },
  },
  {
    name: 'list-retry',
    async open(page) {
      await failRequests(page, '/rugs/1/reviews');
      await page.goto(REVIEWS_PATH);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'list-offline',
    async open(page) {
      await openReviews(page);
      await page.getByRole('radio', { name: 'Highest' }).click();
      // Returning to a stale sort refetches it.
      await page.clock.setSystemTime(Date.now() + 3_600_000);
      await failRequests(page, '/rugs/1/reviews');
      await page.getByRole('radio', { name: 'Newest' }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'list-no-matches',
    async open(page) {
      await openReviews(page);
      await modifyResponses<ReviewPage>(page, '/rugs/1/reviews', (body) =>
        Object.assign(body, { items: [], totalCount: 0, nextCursor: null }),
      );
      await page.getByRole('checkbox', { name: '5 stars' }).click();
      await page.getByRole('button', { name: 'Clear filters' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'list-long-review',
    async open(page) {
      await modifyResponses<ReviewPage>(page, '/rugs/1/reviews', ({ items }) =>
        Object.assign(items[0], {
          body: `${REVIEW_BODY} `.repeat(8),
          authorName: 'Maximiliana-Konstantina W.',
        }),
      );
      await openReviews(page);
      await page.getByText(/^Maximiliana/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'write-loading',
    async open(page) {
      await signIn(page);
      await stallRequests(page, '/reviews/lines');
      await page.goto(WRITE_PATH);
      await page.getByLabel('Loading').last().waitFor();
    },
  },
  { name: 'write-empty', open: (page) => openReviewForm(page) },
  { name: 'write-long-name', open: (page) => openReviewForm(page, { rugName: LONG_RUG_NAME }) },
  {
    name: 'write-photo-limit',
    async open(page) {
      await openReviewForm(page);
      await fillReview(page);
      await attachPhotos(page, 4);
      await page.getByText(/^Your review appears/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'write-discard-photos',
    async open(page) {
      await openReviewForm(page);
      await attachPhotos(page, 2);
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByText('Discard your photos?').waitFor();
    },
  },
  {
    name: 'write-errors',
    async open(page) {
      await openReviewForm(page);
      await page.getByRole('button', { name: 'Send Review' }).click();
      await page.getByText('Choose from 1 to 5 stars').waitFor();
    },
  },
  {
    name: 'write-camera-denied',
    async open(page) {
      await setPreviewOverrides(page, { cameraPermission: 'denied' });
      await openReviewForm(page);
      await page.getByRole('button', { name: 'Take photo' }).click();
      await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'write-uploading',
    async open(page) {
      await openReviewForm(page);
      await stallRequests(page, '/reviews/photos');
      await sendReviewWithPhotos(page);
      await page.getByText('Sending photo 1 of 2').waitFor();
    },
  },
  {
    name: 'write-photo-refused',
    async open(page) {
      await openReviewForm(page);
      const fields = { 'photos.0': 'The photo is larger than 25 MB.' };
      await stubResponse(page, '/reviews/photos', { error: { details: { fields } } }, 422);
      await sendReviewWithPhotos(page);
      await page.getByText(/^Photo 1: /).waitFor();
    },
  },
  { name: 'write-sent', open: (page) => openOwnReview(page, 'pending') },
  { name: 'write-published', open: (page) => openOwnReview(page, 'published') },
  { name: 'write-rejected', open: (page) => openOwnReview(page, 'rejected') },
  {
    name: 'write-not-delivered',
    async open(page) {
      await signIn(page);
      await page.goto(WRITE_PATH);
      await page.getByText('Not ready to review').waitFor();
    },
  },
  {
    name: 'write-signed-out',
    async open(page) {
      await page.goto(WRITE_PATH);
      await page.getByRole('button', { name: /Sign in/i }).waitFor();
    },
  },
];
