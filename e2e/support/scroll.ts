import type { Locator } from '@playwright/test';

/** Scrolls an element to just below a screen's floating header. */
export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '116px';
    element.scrollIntoView({ block: 'start' });
  });
}
