import type { Page } from '@playwright/test';

import { fetchHome } from '../support/catalog';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { scrollToTop } from '../support/scroll';
import { reloadWithStaleCache } from '../support/storage';

async function openHome(page: Page, expectedText = 'Shop by style'): Promise<void> {
  await page.goto('/');
  await page.getByText(expectedText).waitFor();
}

export const states: ScreenState[] = [
  { name: 'home', open: openHome },
  {
    name: 'home-new-rugs',
    open: async (page) => {
      await openHome(page, 'Save up to');
      await scrollToTop(page.getByText('New from the loom'));
    },
  },
  {
    name: 'home-discounts',
    open: async (page) => {
      await openHome(page, 'Save up to');
      await scrollToTop(page.getByText('Bigger orders, bigger savings'));
    },
  },
  {
    name: 'home-story',
    open: async (page) => {
      await openHome(page, 'Save up to');
      await scrollToTop(page.getByText('Our story'));
    },
  },
  {
    name: 'home-recently-viewed',
    open: async (page) => {
      await openHome(page);
      await page.getByTestId('rug-card').first().click();
      await page.getByRole('button', { name: 'Add to Cart' }).waitFor();
      await page.getByRole('button', { name: 'Back' }).click();
      await scrollToTop(page.getByText('Recently viewed'));
    },
  },
  {
    name: 'home-loading',
    open: async (page) => {
      await stallRequests(page, '/home');
      await page.goto('/');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'home-retry',
    open: async (page) => {
      await failRequests(page);
      await openHome(page, 'We lost the connection');
    },
  },
  {
    name: 'home-offline',
    open: async (page) => {
      await openHome(page);
      await failRequests(page, '/home');
      await reloadWithStaleCache(page, 'getHome');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'home-empty',
    open: async (page) => {
      await stubResponse(page, '/home', { ...(await fetchHome(page)), hero: null });
      await openHome(page, 'The looms are being strung');
    },
  },
];
