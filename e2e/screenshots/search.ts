import { expect, type Page } from '@playwright/test';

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

const STATES: Record<string, (page: Page) => Promise<void>> = {
  all: (page) => openSearch(page),
  results: async (page) => {
    await openSearch(page, 'blue rug for bedroom');
    await chooseFilter(page, 'Material', /^Wool/);
  },
  adjusted: (page) => openSearch(page, 'bleu wool 8x11 under $1500'),
  relaxed: (page) => openSearch(page, 'purple jute runner'),
  empty: (page) => openSearch(page, 'silk 9x12 under $50'),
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
  'price-error': async (page) => {
    await openSearch(page, 'over $900');
    await openFilter(page, 'Price');
    await page.getByLabel('Highest price').fill('300');
    await page.getByRole('button', { name: 'Show 0 rugs' }).waitFor();
  },
  'all-filters': async (page) => {
    await openSearch(page);
    await openFilter(page, 'Filters');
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
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('searchRugs'));
    await failRequests(page);
    await page.clock.setFixedTime(Date.now() + 60_000);
    await page.reload();
    await page.getByText('Showing what we saved').waitFor();
  },
};

export const states: ScreenState[] = Object.entries(STATES).map(([name, open]) => ({
  name: `search-${name}`,
  open,
}));
