import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { signIn } from './signIn';

export const REVIEW_BODY =
  'The colours are deeper than in the photos, and it fits just as the preview showed.';

/** The demo customer has received this rug and has not reviewed it. */
export const UNREVIEWED_RUG_PATH = '/products/amer-medallion';

export async function openReviewForm(page: Page): Promise<void> {
  await signIn(page, 'customer@example.com');
  await page.goto(UNREVIEWED_RUG_PATH);
  await page.getByRole('button', { name: /^Write Review/ }).click();
  await page.getByRole('button', { name: 'Send Review' }).waitFor();
}

export async function fillReview(page: Page): Promise<void> {
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_BODY);
}

/** Picks the photos of the first `photoCount` sample reviews that have any. */
export async function attachPhotos(page: Page, photoCount: number): Promise<void> {
  const response = await page.request.get(`${API_URL}/rugs/amer-medallion/reviews`, {
    params: { hasPhotos: true, limit: photoCount },
  });
  const reviews: { photos: { url: string }[] }[] = (await response.json()).items;
  const files = await Promise.all(
    reviews.map(async ({ photos }, index) => ({
      name: `photo-${index}.webp`,
      mimeType: 'image/webp',
      buffer: await (await page.request.get(photos[0].url)).body(),
    })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await fileChooser).setFiles(files);
  await page.getByRole('button', { name: `Remove photo ${photoCount}` }).waitFor();
}
