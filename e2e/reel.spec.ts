import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { CLIP_RENDERING_TIMEOUT_MS, fetchFirstRug, waitForClips } from './support/reel';

function listPlayingStates(page: Page): Promise<boolean[]> {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.map((video) => !video.paused && video.currentTime > 0),
    );
}

async function swipeUp(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove', y: number) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 150, y }] });
  await sendTouch('touchStart', 640);
  for (let y = 600; y >= 120; y -= 40) await sendTouch('touchMove', y);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('plays a clip, swipes to the next and returns to Product', async ({ page }) => {
  test.setTimeout(CLIP_RENDERING_TIMEOUT_MS + 60_000);
  const rug = await fetchFirstRug(page, 'runner');
  await waitForClips(page, rug.id);
  await page.goto(`/products/${rug.id}`);

  await page.getByRole('button', { name: 'Watch Reel' }).click();
  await expect(page.getByText('Hallway · 1 of 2')).toBeVisible();
  await expect.poll(() => listPlayingStates(page)).toEqual([true, false]);

  await swipeUp(page);
  await expect(page.getByText('Bedroom · 2 of 2')).toBeVisible();
  await expect.poll(() => listPlayingStates(page)).toEqual([false, true]);

  await page.getByRole('button', { name: 'View rug' }).click();
  await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('the Next button moves to the next clip', async ({ page }) => {
  const rug = await fetchFirstRug(page, 'runner');
  await page.goto(`/products/${rug.id}/reel`);

  await page.getByRole('button', { name: 'Next clip' }).click();

  await expect(page.getByText('Bedroom · 2 of 2')).toBeVisible();
});
