import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import path from 'node:path';

import {
  getScreenshotPath,
  listCaptureSets,
  parseSelection,
  TOPICS_DIRECTORY,
  VIEWPORT_HEIGHTS,
} from './selection';
import { findAccessibilityViolations } from '../../support/accessibility';
import { expect, test } from '../../support/fixtures';
import type { ScreenState } from '../../support/screenState';

/** axe finds the same problems at every width, so it runs at one. */
const AUDITED_WIDTH = '390';

/** The development server draws a demo image on its first request. */
const IMAGE_TIMEOUT_MS = 60_000;

const selection = parseSelection(JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? '[]'));
const loadModule = createRequire(path.join(TOPICS_DIRECTORY, 'index'));

async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, left, bottom, right } = image.getBoundingClientRect();
      const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
      return image.complete || !isInViewport;
    }),
    undefined,
    { polling: 100, timeout: IMAGE_TIMEOUT_MS },
  );
}

for (const captureSet of listCaptureSets(selection)) {
  const { topic, theme, width } = captureSet;
  const states: ScreenState[] = loadModule(`./${topic}.ts`).states;

  test.describe(`${topic}, ${theme}, ${width}`, () => {
    test.use({
      colorScheme: theme === 'light' ? 'light' : 'dark',
      viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] },
    });

    for (const state of states.filter(({ name }) => name.match(selection.statePattern))) {
      test(state.name, async ({ page }) => {
        await state.open(page);
        await waitForVisibleImages(page);
        await page.screenshot({
          path: getScreenshotPath(captureSet, state.name),
          animations: 'disabled',
        });
        if (width === AUDITED_WIDTH) expect(await findAccessibilityViolations(page)).toEqual([]);
      });
    }
  });
}
