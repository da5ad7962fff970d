import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { setPreviewOverrides } from '../support/preview';
import { chooseRoomPhoto, openRoomPreview, pressButton, tapViewport } from '../support/roomPreview';
import type { ScreenState } from '../support/screenState';
import { reloadWithStaleCache } from '../support/storage';

async function startCamera(page: Page, ar?: 'noFloor') {
  await openRoomPreview(page, { ar });
  await pressButton(page, 'Start camera');
  await page.getByText(ar ? 'Point at the floor and' : 'Tap the floor to lay').waitFor();
}

async function placeRug(page: Page) {
  await startCamera(page);
  await tapViewport(page, 0.48, 0.48);
  for (let step = 0; step < 4; step += 1) await pressButton(page, 'Rotate left');
}

async function markSegment(page: Page) {
  await tapViewport(page, 0.28, 0.38);
  await tapViewport(page, 0.72, 0.42);
}

async function openPhoto(page: Page, { isLandscape = false } = {}) {
  await openRoomPreview(page, { ar: 'unsupported' });
  await chooseRoomPhoto(page, { isLandscape });
  // The fixture's camera is higher than a hand-held phone, so uncalibrated rugs look too large.
  await page.getByRole('radio', { name: '4′ × 6′' }).click();
}

async function openSampleRooms(page: Page) {
  await openRoomPreview(page);
  await page.getByRole('tab', { name: 'Sample rooms' }).click();
}

async function openPicker(page: Page) {
  await placeRug(page);
  await pressButton(page, /^Change rug/);
}

async function openMeasureFloor(page: Page, overrides = {}) {
  await setPreviewOverrides(page, overrides);
  await page.goto('/measure');
}

const OPEN_STEPS: Record<string, ScreenState['open']> = {
  async loading(page) {
    await stallRequests(page, '/rugs/');
    await openRoomPreview(page);
    await page.getByRole('button', { name: 'Close' }).waitFor();
  },
  async retry(page) {
    await failRequests(page, '/rugs/');
    await openRoomPreview(page);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(page) {
    await startCamera(page);
    await failRequests(page, '/rugs/');
    await reloadWithStaleCache(page, 'getRug');
    await page.getByText('Showing what we saved').waitFor();
  },
  async unavailable(page) {
    await page.goto('/products/no-such-rug/room');
    await page.getByText('That rug is no longer available').waitFor();
  },
  async guide(page) {
    await openRoomPreview(page);
    await page.getByText('See it on your floor').waitFor();
  },
  async denied(page) {
    await openRoomPreview(page, { cameraPermission: 'denied' });
    await page.getByText('Camera access is off').waitFor();
  },
  'ar-scanning': (page) => startCamera(page, 'noFloor'),
  async 'ar-timeout'(page) {
    await page.clock.install();
    await startCamera(page, 'noFloor');
    await page.clock.fastForward('00:20');
    await page.getByText('We can’t find the floor').waitFor();
  },
  'ar-aiming': (page) => startCamera(page),
  'ar-placed': placeRug,
  async 'ar-measured'(page) {
    await placeRug(page);
    await pressButton(page, 'Measure the floor');
    await markSegment(page);
    await page.getByText('Measure again').waitFor();
  },
  async 'ar-captured'(page) {
    await placeRug(page);
    await pressButton(page, 'Save a picture');
    await page.getByText('Saved to your gallery').waitFor();
  },
  async picker(page) {
    await openPicker(page);
    await page
      .getByRole('dialog')
      .getByText(/^From \$/)
      .first()
      .waitFor();
  },
  async 'picker-retry'(page) {
    await page.route('**/similar*', (route) => route.abort());
    await openPicker(page);
    await page.getByText('We couldn’t load these rugs.').waitFor();
  },
  async 'picker-empty'(page) {
    await openPicker(page);
    await page.getByRole('radio', { name: 'Wishlist' }).click();
  },
  async 'photo-chooser'(page) {
    await openRoomPreview(page, { ar: 'unsupported' });
    await page.getByText('Try it on a photo').waitFor();
  },
  photo: (page) => openPhoto(page),
  'photo-landscape': (page) => openPhoto(page, { isLandscape: true }),
  async 'photo-landscape-zoomed'(page) {
    await openPhoto(page, { isLandscape: true });
    await pressButton(page, 'Zoom in');
  },
  async 'photo-replace'(page) {
    await openPhoto(page);
    await pressButton(page, 'Use another photo');
  },
  async 'photo-move'(page) {
    await openPhoto(page);
    await pressButton(page, 'Move');
  },
  async 'photo-perspective'(page) {
    await openPhoto(page);
    await pressButton(page, 'Perspective');
  },
  async 'photo-known-length'(page) {
    await openPhoto(page);
    await pressButton(page, 'True size');
    await markSegment(page);
  },
  async 'photo-known-length-error'(page) {
    await openPhoto(page);
    await pressButton(page, 'True size');
    await markSegment(page);
    await pressButton(page, 'Enter length');
    await pressButton(page, 'Set the size');
    await page.getByText('Enter a number').waitFor();
  },
  async rooms(page) {
    await openSampleRooms(page);
    await expect(page.getByRole('button', { name: 'Save a picture' })).toBeEnabled();
  },
  async 'rooms-empty'(page) {
    await stubResponse(page, '/variants/*/scenes', { items: [], totalCount: 0, nextCursor: null });
    await openSampleRooms(page);
    await page.getByText('No sample rooms yet').waitFor();
  },
  async 'rooms-image-failed'(page) {
    await page.route('**/media/scenes/**', (route) => route.abort());
    await openSampleRooms(page);
    await page.getByText('The picture didn’t load').waitFor();
  },
  async 'rooms-retry'(page) {
    await failRequests(page, '/variants/');
    await openSampleRooms(page);
    await page.getByText('The rooms didn’t load').waitFor();
  },
  async 'measure-floor'(page) {
    await openMeasureFloor(page);
    await page.getByText('Mark point').waitFor();
    await tapViewport(page, 0.1, 0.62);
    await tapViewport(page, 0.9, 0.66);
    await page.getByText('Next: length').waitFor();
  },
  async 'measure-floor-denied'(page) {
    await openMeasureFloor(page, { cameraPermission: 'denied' });
    await page.getByText('Camera access is off').waitFor();
  },
  async 'measure-floor-unsupported'(page) {
    await openMeasureFloor(page, { ar: 'unsupported' });
    await page.getByText('This phone can’t measure').waitFor();
  },
};

export const states: ScreenState[] = Object.entries(OPEN_STEPS).map(([name, open]) => ({
  name: `preview-${name}`,
  open,
}));
