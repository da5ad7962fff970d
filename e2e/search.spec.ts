import type { Page } from '@playwright/test';

import type { SearchResults } from '@/services/api/generatedApi';

import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  chooseFilter,
  closeFilter,
  getCards,
  openFilter,
  openSearch,
  scrollResultsToEnd,
  submitQuery,
} from './support/search';

const RESULT_COUNT = 1200;
const PAGE_SIZE = 100;
const MAX_MOUNTED_CARD_COUNT = 40;

const isSearchUrl = (url: URL) => url.pathname === '/search' && url.origin === API_URL;

/** Repeats one real card, because the test catalog is smaller than `RESULT_COUNT`. */
async function serveLongResults(page: Page): Promise<void> {
  const response = await page.request.get(`${API_URL}/search?limit=1`);
  const results: SearchResults = await response.json();
  await page.route(isSearchUrl, (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
      ...results.items[0],
      id: String(offset + index + 1),
      name: `Rug ${offset + index + 1}`,
    }));
    const nextCursor = offset + PAGE_SIZE < RESULT_COUNT ? String(offset + PAGE_SIZE) : null;
    return route.fulfill({ json: { ...results, items, nextCursor, totalCount: RESULT_COUNT } });
  });
}

test('acceptance 2: "blue rug for bedroom" with the wool filter gives blue wool rugs', async ({
  page,
}) => {
  await openSearch(page);
  await submitQuery(page, 'blue rug for bedroom');
  const filteredResponse = page.waitForResponse(/\/search\?.*material=wool/);

  await chooseFilter(page, 'Material', /^Wool/);

  const { items }: SearchResults = await (await filteredResponse).json();
  const isBlueWool = items.map(
    (rug) => rug.colorFamily === 'blue' && rug.materials.includes('wool'),
  );
  expect(new Set(isBlueWool)).toEqual(new Set([true]));
  await expect(getCards(page).filter({ hasText: items[0]?.name }).first()).toBeVisible();
  for (const label of ['Blue', 'Bedroom', 'Wool']) {
    await expect(page.getByRole('button', { name: `Remove ${label}` })).toBeVisible();
  }
});

test('acceptance 3: filters that no rug matches show "No rugs match" and can be cleared', async ({
  page,
}) => {
  await openSearch(page);
  await chooseFilter(page, 'Size', /^Large/);
  await openFilter(page, 'Price');
  await page.getByLabel('Highest price').fill('50');
  await closeFilter(page);
  await expect(page.getByText('No rugs match')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(getCards(page).first()).toBeVisible();
});

test('scrolling through 1,200 results keeps few cards mounted', async ({ page }) => {
  await serveLongResults(page);
  await openSearch(page);
  const mountedCounts: number[] = [];

  await expect(async () => {
    await scrollResultsToEnd(page);
    mountedCounts.push(await getCards(page).count());
    expect(await page.getByText(`Rug ${RESULT_COUNT}`).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('the scroll position survives a visit to Product', async ({ page }) => {
  await openSearch(page);
  const { items }: SearchResults = await (await page.request.get(`${API_URL}/search`)).json();
  const card = getCards(page).getByText(items[4]?.name ?? '', { exact: true });
  await card.click();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(card).toBeInViewport();
});
