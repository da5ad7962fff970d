import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getScreenshotPath, parseSelection, TOPICS_DIRECTORY, VIEWPORT_HEIGHTS } from './selection';
import { findAccessibilityViolations } from '../../support/accessibility';
import { expect, test } from '../../support/fixtures';
import type { ScreenState } from '../../support/screenState';

/** axe finds the same problems at every width, so it runs at one, which is also the sharpest. */
const AUDITED_WIDTH = '390';

/** The development server draws a demo image on its first request. */
const IMAGE_TIMEOUT_MS = 60_000;

const selection = parseSelection(JSON.parse(process.env.SCREENSHOT_ARGUMENTS ?? '[]'));
const loadModule = createRequire(path.join(TOPICS_DIRECTORY, 'index'));

async function waitForVisibleImages(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      Array.from(document.images).every((image) => {
        const { top, left, bottom, right } = image.getBoundingClientRect();
        const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
        return image.complete || !isInViewport;
      }),
    undefined,
    { polling: 100, timeout: IMAGE_TIMEOUT_MS },
  );
}

/** The theme follows the system at once, so one visit to a state serves both themes. */
async function applyTheme(page: Page, theme: string): Promise<void> {
  await page.emulateMedia({ colorScheme: theme === 'light' ? 'light' : 'dark' });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

for (const topic of selection.topics) {
  const allStates: ScreenState[] = loadModule(`./${topic}.ts`).states;
  const states = allStates.filter(({ name }) => name.match(selection.statePattern));

  for (const width of selection.widths) {
    test.describe(`${topic}, ${width}`, () => {
      test.use({
        viewport: { width: Number(width), height: VIEWPORT_HEIGHTS[width] },
        deviceScaleFactor: width === AUDITED_WIDTH ? 2 : 1,
      });

      for (const state of states) {
        test(state.name, async ({ page }) => {
          await state.open(page);
          await waitForVisibleImages(page);
          for (const theme of selection.themes) {
            await applyTheme(page, theme);
            await page.screenshot({
              path: getScreenshotPath({ topic, theme, width }, state.name),
              animations: 'disabled',
            });
          }
          if (width === AUDITED_WIDTH) expect(await findAccessibilityViolations(page)).toEqual([]);
        });
      }
    });
  }
}
