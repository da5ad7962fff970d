import type { Page } from '@playwright/test';

import { fetchRug } from '../support/catalog';
import { API_URL } from '../support/environment';
import type { ScreenState } from '../support/screenState';

async function openProductPage(page: Page) {
  const rug = await fetchRug(page);
  await page.goto(`${API_URL}/products/${rug.slug}`);
}

export const states: ScreenState[] = [
  { name: 'product-page', open: openProductPage },
  {
    name: 'product-page-sizes',
    open: async (page) => {
      await openProductPage(page);
      await page.getByText('The making').scrollIntoViewIfNeeded();
    },
  },
  { name: 'product-page-unknown', open: (page) => page.goto(`${API_URL}/products/unknown`) },
];
