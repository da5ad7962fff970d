import type { Page } from '@playwright/test';

import type { PreviewOverrides } from '../../dev/previewOverrides';
import {
  chooseSnapPhoto,
  goOfflineWithIndex,
  stubEmptyIndex,
  stubLongNames,
  takeSnap,
} from '../support/matching';
import { failRequests, stallRequests } from '../support/network';
import { setPreviewOverrides } from '../support/preview';
import { pressButton } from '../support/roomPreview';
import type { ScreenState } from '../support/screenState';

const PLAIN_WALL_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300"><path d="M0 0h400v300H0z" fill="#8fa58c"/></svg>';

async function openSnap(page: Page, overrides: PreviewOverrides = {}, text = 'Room Snap') {
  await setPreviewOverrides(page, overrides);
  await page.goto('/snap');
  await page.getByText(text).waitFor();
}

async function openCamera(page: Page) {
  await openSnap(page);
  await pressButton(page, 'Take a photo');
  await page.getByRole('button', { name: 'Take the photo', disabled: false }).waitFor();
}

async function showMatches(page: Page) {
  await openSnap(page);
  await takeSnap(page);
  await page.getByText('Closest colour match').waitFor();
}

const OPEN_STEPS: Record<string, ScreenState['open']> = {
  chooser: (page) => openSnap(page),
  'camera-denied': (page) => openSnap(page, { cameraPermission: 'denied' }, 'Camera access is off'),
  'library-denied': (page) => openSnap(page, { photoLibrary: 'denied' }, 'Photo access is off'),
  'both-denied': (page) =>
    openSnap(page, { cameraPermission: 'denied', photoLibrary: 'denied' }, 'access are off'),
  camera: openCamera,
  async 'camera-failed'(page) {
    await openCamera(page);
    await page.evaluate(() => {
      HTMLImageElement.prototype.decode = () => Promise.reject(new Error('decode failed'));
    });
    await pressButton(page, 'Take the photo');
    await page.getByText('The camera didn’t work').waitFor();
  },
  async 'photo-loading'(page) {
    await openSnap(page);
    await page.evaluate(() => {
      HTMLImageElement.prototype.decode = () => new Promise(() => undefined);
    });
    await chooseSnapPhoto(page, Buffer.from(PLAIN_WALL_SVG), 'image/svg+xml');
    await page.getByRole('button', { name: 'Take a photo' }).waitFor({ state: 'hidden' });
  },
  async library(page) {
    await openSnap(page, { photoLibrary: 'browsable' });
    await pressButton(page, 'Choose a photo');
    await page.getByRole('button', { name: 'Photo 1' }).waitFor();
  },
  async 'library-empty'(page) {
    await openSnap(page, { photoLibrary: 'empty' });
    await pressButton(page, 'Choose a photo');
    await page.getByText('No photos to show').waitFor();
  },
  async undecodable(page) {
    await openSnap(page);
    await chooseSnapPhoto(page, Buffer.from('not an image'), 'image/jpeg');
    await page.getByText('We couldn’t read that photo').waitFor();
  },
  matches: showMatches,
  async 'edited-palette'(page) {
    await showMatches(page);
    await page.getByRole('checkbox').nth(1).click();
    await pressButton(page, 'Suggest an accent colour');
  },
  async 'long-names'(page) {
    await stubLongNames(page);
    await showMatches(page);
    await page.getByText('Closest colour match').scrollIntoViewIfNeeded();
  },
  async 'one-color'(page) {
    await openSnap(page);
    await chooseSnapPhoto(page, Buffer.from(PLAIN_WALL_SVG), 'image/svg+xml');
    await page.getByText('Closest colour match').waitFor();
  },
  async loading(page) {
    await stallRequests(page, '/catalog/index');
    await openSnap(page);
    await takeSnap(page);
  },
  async 'no-index'(page) {
    await failRequests(page, '/catalog/index');
    await openSnap(page);
    await takeSnap(page);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async empty(page) {
    await stubEmptyIndex(page);
    await openSnap(page);
    await takeSnap(page);
    await page.getByText('No rugs to match yet').waitFor();
  },
  async offline(page) {
    await openSnap(page);
    await goOfflineWithIndex(page);
    await page.reload();
    await takeSnap(page);
    await page.getByText('Showing what we saved').last().waitFor();
    await page.getByText('Closest colour match').waitFor();
  },
};

export const states: ScreenState[] = Object.entries(OPEN_STEPS).map(([name, open]) => ({
  name: `snap-${name}`,
  open,
}));
