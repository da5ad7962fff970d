import { test as baseTest, expect } from '@playwright/test';

import { API_URL, MOCK_URL } from './environment';
import { setPreviewOverrides } from './preview';

/** The status bar and home bar of a recent iPhone, in points. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const test = baseTest.extend({
  page: async ({ page, context }, use) => {
    const appErrors: string[] = [];
    // Closing the page ends the test at once, with the cause instead of a timeout.
    const failTest = (reason: string) => {
      appErrors.push(reason);
      return page.close({ reason });
    };
    page.on('pageerror', (error) => failTest(error.stack ?? error.message));
    page.on('response', async (response) => {
      const isBundleError = response.url().includes('.bundle') && response.status() >= 500;
      if (isBundleError)
        await failTest(`Bundling failed: ${(await response.text()).slice(0, 600)}`);
    });
    // Against a running Metro, a saved file would otherwise reload the page in mid-test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await setPreviewOverrides(page, { apiUrl: API_URL, mockUrl: MOCK_URL });

    await use(page);

    expect(appErrors).toEqual([]);
  },
});

export { expect };
