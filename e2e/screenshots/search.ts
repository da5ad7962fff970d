import { expect, type Page } from '@playwright/test';

import type { RugCard, SearchResults } from '../../src/services/api/generatedApi';
import { API_URL } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import type { ScreenState } from '../support/screenState';
import {
  chooseFilter,
  getCards,
  openFilter,
  openSearch,
  scrollResultsToEnd,
  submitQuery,
} from '../support/search';
import { reloadWithStaleCache } from '../support/storage';

const LONGEST_CARD_VALUES: Partial<RugCard> = {
  name: 'Maharani’s Winter Garden Medallion of Old Bikaner',
  materials: ['wool', 'silk', 'jute'],
  fromPriceCents: 1_249_900,
  ratingCount: 1204,
};

async function waitForOptionCounts(page: Page): Promise<void> {
  await expect(page.getByRole('radio', { name: /rugs?$/ })).toHaveCount(
    await page.getByRole('radio').count(),
  );
  await page.getByRole('button', { name: /^Show [\d,]+ rugs?$/ }).waitFor();
}

const STATES: Record<string, (page: Page) => Promise<void>> = {
  all: (page) => openSearch(page),
  results: async (page) => {
    await openSearch(page, 'blue rug for bedroom');
    await chooseFilter(page, 'Material', /^Wool/);
  },
  adjusted: (page) => openSearch(page, 'bleu wool 8x11 under $1500'),
  relaxed: (page) => openSearch(page, 'purple jute runner'),
  empty: (page) => openSearch(page, 'silk 9x12 under $50'),
  'long-names': async (page) => {
    await page.route(`${API_URL}/search?*`, async (route) => {
      const response = await route.fetch();
      const results: SearchResults = await response.json();
      results.items[0] = { ...results.items[0], ...LONGEST_CARD_VALUES };
      await route.fulfill({ response, json: results });
    });
    await openSearch(page);
  },
  recent: async (page) => {
    await openSearch(page);
    await submitQuery(page, 'green runner');
    await submitQuery(page, '5x8 vintage');
    await page.getByRole('searchbox').fill('');
  },
  suggestions: async (page) => {
    await openSearch(page);
    await page.getByRole('searchbox').fill('med');
    await page.getByRole('heading', { name: 'Rugs', exact: true }).waitFor();
  },
  'color-sheet': async (page) => {
    await openSearch(page, 'blue silk');
    await openFilter(page, 'Colour');
  },
  'size-sheet': async (page) => {
    await openSearch(page, 'large');
    await openFilter(page, 'Size');
  },
  'price-sheet': async (page) => {
    await openSearch(page, 'large wool');
    await openFilter(page, 'Price');
    await page.getByRole('radio', { name: /^\$1,000/ }).click();
    await waitForOptionCounts(page);
  },
  'price-error': async (page) => {
    await openSearch(page, 'over $900');
    await openFilter(page, 'Price');
    await page.getByLabel('Highest price').fill('300');
    await page.getByText('Enter more than the lowest price.').waitFor();
  },
  'all-filters': async (page) => {
    await openSearch(page);
    await openFilter(page, 'Filters');
  },
  'all-filters-end': async (page) => {
    await openSearch(page, 'ready to ship');
    await openFilter(page, 'Filters');
    await waitForOptionCounts(page);
    await page.getByRole('checkbox', { name: /^Ready to ship/ }).scrollIntoViewIfNeeded();
  },
  'sort-sheet': async (page) => {
    await openSearch(page);
    await page.getByRole('button', { name: /^Sort by/ }).click();
    await page.getByRole('radio', { name: 'Newest' }).waitFor();
  },
  loading: async (page) => {
    await stallRequests(page, '/search');
    await page.goto('/search');
    await page.getByRole('searchbox').waitFor();
  },
  retry: async (page) => {
    await failRequests(page, '/search');
    await page.goto('/search');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  'next-page-failed': async (page) => {
    await openSearch(page);
    await getCards(page).first().waitFor();
    await failRequests(page, '/search');
    await expect(async () => {
      await scrollResultsToEnd(page);
      await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ timeout: 500 });
    }).toPass();
  },
  offline: async (page) => {
    await openSearch(page);
    await failRequests(page, '/search');
    await reloadWithStaleCache(page, 'searchRugs');
    await page.getByText('Showing what we saved').waitFor();
  },
};

export const states: ScreenState[] = Object.entries(STATES).map(([name, open]) => ({
  name: `search-${name}`,
  open,
}));
