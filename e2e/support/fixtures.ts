import { test as baseTest, expect } from '@playwright/test';

import { API_URL, MOCK_URL } from './environment';
import { setPreviewOverrides } from './preview';

/** The status bar and home bar of a recent iPhone, in points. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const test = baseTest.extend({
  page: async ({ page, context }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Against a running Metro, a saved file would otherwise reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await setPreviewOverrides(page, { apiUrl: API_URL, mockUrl: MOCK_URL });

    await use(page);

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
