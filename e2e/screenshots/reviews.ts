import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import { setPreviewOverrides } from '../support/preview';
import {
  attachPhotos,
  fillReview,
  openAsDemoCustomer,
  openReviewForm,
  REVIEWED_RUG_PATH,
  UNREVIEWED_RUG_PATH,
} from '../support/reviews';
import type { ScreenState } from '../support/screenState';
import { scrollToTop } from '../support/scroll';
import { signIn } from '../support/signIn';

const REVIEWS_PATH = '/products/1/reviews';
const WRITE_PATH = '/reviews/new?orderLineId=1&rugId=1';

async function openReviews(page: Page): Promise<void> {
  await page.goto(REVIEWS_PATH);
  await page.getByRole('button', { name: /^Customer photo 3/ }).waitFor();
}

async function sendReviewWithPhotos(page: Page): Promise<void> {
  await fillReview(page);
  await attachPhotos(page, 2);
  await page.getByRole('button', { name: 'Send Review' }).click();
}

export const states: ScreenState[] = [
  {
    name: 'product-section',
    async open(page) {
      await openAsDemoCustomer(page, UNREVIEWED_RUG_PATH);
      await page.getByRole('button', { name: /^Customer photo 3/ }).waitFor();
      await scrollToTop(page.getByRole('heading', { name: 'Reviews' }));
    },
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
  { name: 'write-empty', open: openReviewForm },
  {
    name: 'write-errors',
    async open(page) {
      await setPreviewOverrides(page, { cameraPermission: 'denied' });
      await openReviewForm(page);
      await page.getByRole('button', { name: 'Send Review' }).click();
      await page.getByRole('button', { name: 'Take photo' }).click();
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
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
      await page.route(`${API_URL}/reviews/photos`, (route) =>
        route.fulfill({ status: 422, json: { error: { details: { fields } } } }),
      );
      await sendReviewWithPhotos(page);
      await page.getByText(/^Photo 1: /).waitFor();
    },
  },
  {
    name: 'write-sent',
    async open(page) {
      await openAsDemoCustomer(page, REVIEWED_RUG_PATH);
      await page.getByRole('link', { name: /Review received/ }).click();
      await page.getByText('Thank you').waitFor();
    },
  },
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
