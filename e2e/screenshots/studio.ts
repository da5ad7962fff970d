import { expect, type Page } from '@playwright/test';

import type { StudioDraft } from '../../src/store/studioSlice';
import {
  chooseOption,
  enterFloor,
  goOfflineWithIndex,
  openAnsweredStudio,
  stubEmptyIndex,
  stubLongNames,
} from '../support/matching';
import { failRequests, stallRequests } from '../support/network';
import { pressButton } from '../support/roomPreview';
import type { ScreenState } from '../support/screenState';

const KEYBOARD_HEIGHT_RATIO = 0.4;
const SELECTION_DELAY_MS = 100;
const SCROLL_TO_END_PX = 100_000;
const SNAP_PALETTE = ['#977b5f', '#d0b085', '#d9d1c1', '#5c7f50', '#5a4430'];

async function openPage(page: Page, path: string, text: string) {
  await page.goto(path);
  await page.getByText(text).waitFor();
}

async function answerQuestion(page: Page, question: string, optionName: string) {
  await page.goto(`/studio/${question}`);
  await chooseOption(page, optionName);
}

/** Also collapses the selection that the focused field makes after `fill`. */
async function typeFloor(page: Page, width: string, length: string) {
  await enterFloor(page, width, length);
  await page.keyboard.press('End', { delay: SELECTION_DELAY_MS });
  await page.keyboard.press('End');
}

async function showMatches(page: Page, overrides?: StudioDraft) {
  await openAnsweredStudio(page, overrides);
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
    await typeFloor(page, '10\'6"', '13');
  },
  async 'floor-error'(page) {
    await page.goto('/studio/floor');
    await typeFloor(page, 'wide', '13');
    await pressButton(page, 'Continue');
  },
  async 'floor-hallway'(page) {
    await openAnsweredStudio(
      page,
      { roomType: 'hallway', floorWidthCm: 122, floorLengthCm: 610 },
      '/studio/floor',
    );
    await page.getByText('Fits up to').waitFor();
  },
  async 'floor-too-small'(page) {
    await page.goto('/studio/floor');
    await typeFloor(page, '1\'10"', '6');
  },
  async 'floor-keyboard'(page) {
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_HEIGHT_RATIO)) });
    await page.goto('/studio/floor');
    await typeFloor(page, '10\'6"', '13');
  },
  traffic: (page) => answerQuestion(page, 'traffic', 'High traffic'),
  style: (page) => answerQuestion(page, 'style', 'Floral'),
  async 'style-loading'(page) {
    await stallRequests(page, '/catalog/index');
    await openPage(page, '/studio/style', 'Which style');
  },
  async 'style-long-names'(page) {
    await stubLongNames(page);
    await answerQuestion(page, 'style', 'Floral');
  },
  async 'style-empty'(page) {
    await stubEmptyIndex(page);
    await openPage(page, '/studio/style', 'No rugs to match yet');
  },
  async 'style-retry'(page) {
    await failRequests(page, '/catalog/index');
    await openPage(page, '/studio/style', 'We lost the connection');
  },
  color: (page) => answerQuestion(page, 'color', 'Teal'),
  async 'color-snap'(page) {
    await openAnsweredStudio(page, { color: 'snap', snapPalette: SNAP_PALETTE }, '/studio/color');
    await page.getByRole('radio', { name: 'Your room' }).waitFor();
  },
  matches: (page) => showMatches(page),
  async 'matches-saved'(page) {
    await showMatches(page, { color: 'snap', snapPalette: SNAP_PALETTE, style: 'tribal' });
    await pressButton(page, 'Save all');
    await page.getByText('to your wishlist').first().waitFor();
  },
  async 'matches-long-names'(page) {
    await stubLongNames(page);
    await showMatches(page);
  },
  async 'matches-end'(page) {
    await showMatches(page, { floorWidthCm: 900, floorLengthCm: 900, color: 'purple' });
    const startOverButton = page.getByRole('button', { name: 'Start over' });
    await page.getByTestId('match-card').first().hover();
    await page.mouse.wheel(0, SCROLL_TO_END_PX);
    await expect(startOverButton).toBeInViewport();
  },
  async cleared(page) {
    await showMatches(page);
    await page.getByRole('button', { name: 'Start over' }).dispatchEvent('click');
    await page.getByText('Answers cleared').first().waitFor();
  },
  async empty(page) {
    await stubEmptyIndex(page);
    await openAnsweredStudio(page);
    await page.getByText('No rugs to match yet').waitFor();
  },
  async 'nothing-fits'(page) {
    await openAnsweredStudio(page, { floorWidthCm: 90, floorLengthCm: 120 });
    await page.getByText('Nothing fits this floor').waitFor();
  },
  async loading(page) {
    await stallRequests(page, '/catalog/index');
    await openAnsweredStudio(page);
    await page.getByText('Your matches').waitFor();
  },
  async retry(page) {
    await failRequests(page, '/catalog/index');
    await openAnsweredStudio(page);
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
