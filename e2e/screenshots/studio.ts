import type { Page } from '@playwright/test';

import {
  chooseOption,
  enterFloor,
  goOfflineWithIndex,
  openStudioMatches,
} from '../support/matching';
import { failRequests, stallRequests } from '../support/network';
import { pressButton } from '../support/roomPreview';
import type { ScreenState } from '../support/screenState';

const SNAP_PALETTE = ['#977b5f', '#d0b085', '#d9d1c1', '#5c7f50', '#5a4430'];

async function openPage(page: Page, path: string, text: string) {
  await page.goto(path);
  await page.getByText(text).waitFor();
}

async function answerQuestion(page: Page, question: string, optionName: string) {
  await page.goto(`/studio/${question}`);
  await chooseOption(page, optionName);
}

async function showMatches(page: Page, overrides?: object) {
  await openStudioMatches(page, overrides);
  await page.getByTestId('match-card').first().waitFor();
}

const OPEN_STEPS: Record<string, ScreenState['open']> = {
  intro: (page) => openPage(page, '/studio', 'Find the rug that fits'),
  'intro-palette': (page) =>
    openPage(page, `/studio?palette=${encodeURIComponent(SNAP_PALETTE.join())}`, 'are ready'),
  room: (page) => answerQuestion(page, 'room', 'Living room'),
  async 'room-error'(page) {
    await page.goto('/studio/room');
    await pressButton(page, 'Continue');
    await page.getByRole('radio', { name: 'Nursery' }).scrollIntoViewIfNeeded();
  },
  'floor-empty': (page) => openPage(page, '/studio/floor', 'Enter both sides'),
  async floor(page) {
    await page.goto('/studio/floor');
    await enterFloor(page, '10\'6"', '13');
  },
  async 'floor-error'(page) {
    await page.goto('/studio/floor');
    await enterFloor(page, 'wide', '13');
    await pressButton(page, 'Continue');
  },
  traffic: (page) => answerQuestion(page, 'traffic', 'High traffic'),
  style: (page) => answerQuestion(page, 'style', 'Floral'),
  async 'style-loading'(page) {
    await stallRequests(page, '/catalog/index');
    await openPage(page, '/studio/style', 'Which style');
  },
  color: (page) => answerQuestion(page, 'color', 'Teal'),
  matches: (page) => showMatches(page),
  async 'matches-saved'(page) {
    await showMatches(page, { color: 'snap', snapPalette: SNAP_PALETTE, style: 'tribal' });
    await pressButton(page, 'Save all');
    await page.getByText('to your wishlist').first().waitFor();
  },
  async 'nothing-fits'(page) {
    await openStudioMatches(page, { floorWidthCm: 90, floorLengthCm: 120 });
    await page.getByText('Nothing fits this floor').waitFor();
  },
  async loading(page) {
    await stallRequests(page, '/catalog/index');
    await openStudioMatches(page);
    await page.getByText('Your matches').waitFor();
  },
  async retry(page) {
    await failRequests(page, '/catalog/index');
    await openStudioMatches(page);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(page) {
    await page.goto('/studio');
    await goOfflineWithIndex(page);
    await showMatches(page);
  },
};

export const states: ScreenState[] = Object.entries(OPEN_STEPS).map(([name, open]) => ({
  name: `studio-${name}`,
  open,
}));
