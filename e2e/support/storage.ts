import type { Page } from '@playwright/test';

const CATALOG_CACHE_KEY = 'persist:catalogCache';

/** Reloads as a later launch would: `endpointName`'s response is stored, and due for a refetch. */
export async function reloadWithStaleCache(page: Page, endpointName: string): Promise<void> {
  await page.waitForFunction(
    ([key, name]) => localStorage.getItem(key)?.includes(name),
    [CATALOG_CACHE_KEY, endpointName],
  );
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
}
