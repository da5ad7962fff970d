import type { Page } from '@playwright/test';

import type { RugDetail } from '../../src/services/api/generatedApi';
import { fetchRug, LONG_RUG_NAME } from '../support/catalog';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { scrollToTop } from '../support/scroll';
import { reloadWithStaleCache } from '../support/storage';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

async function openProduct(page: Page, shape?: RugDetail['shape']): Promise<RugDetail> {
  const rug = await fetchRug(page, shape);
  await page.goto(`/products/${rug.slug}`);
  await page.getByRole('button', { name: 'Add to Cart' }).waitFor();
  return rug;
}

async function openChangedProduct(page: Page, change: (rug: RugDetail) => Partial<RugDetail>) {
  const rug = await fetchRug(page);
  await stubResponse(page, `/rugs/${rug.id}`, { ...rug, ...change(rug) });
  await page.goto(`/products/${rug.id}`);
  await page.getByText('Similar rugs').waitFor();
}

async function openSizeGuide(page: Page, furniture: string, shape?: RugDetail['shape']) {
  const { textureUrl } = await openProduct(page, shape);
  const textureResponse = page.waitForResponse(textureUrl);
  await pressButton(page, 'Size guide');
  await page.getByRole('radio', { name: furniture }).click();
  await (await textureResponse).finished();
}

export const states: ScreenState[] = [
  { name: 'product', open: openProduct },
  {
    name: 'product-room-picture',
    open: async (page) => {
      await openProduct(page);
      await page.getByRole('button', { name: /^Picture 2/ }).scrollIntoViewIfNeeded();
      await page.getByText('Visualisation ·').last().waitFor();
    },
  },
  {
    name: 'product-making',
    open: async (page) => {
      await openProduct(page);
      await pressButton(page, 'Care notes');
      await scrollToTop(page.getByText('The making'));
    },
  },
  {
    name: 'product-similar',
    open: async (page) => {
      await openProduct(page);
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await scrollToTop(page.getByText('Similar rugs'));
    },
  },
  {
    name: 'product-similar-failed',
    open: async (page) => {
      await failRequests(page, `/rugs/${(await fetchRug(page)).id}/similar`);
      await openProduct(page);
      await page.getByRole('button', { name: /^Read all/ }).waitFor();
      await scrollToTop(page.getByText('We couldn’t load similar rugs.'));
    },
  },
  {
    name: 'product-added',
    open: async (page) => {
      await openProduct(page, 'round');
      await pressButton(page, 'Add to Cart');
      await page.getByRole('status').waitFor();
    },
  },
  {
    name: 'product-made-to-order',
    open: async (page) => {
      await openChangedProduct(page, ({ variants }) => ({
        name: LONG_RUG_NAME,
        variants: variants.map((variant) => ({ ...variant, stock: 0 })),
      }));
      await scrollToTop(page.getByRole('heading', { name: LONG_RUG_NAME }));
    },
  },
  {
    name: 'product-retired',
    open: (page) => openChangedProduct(page, () => ({ active: false, variants: [] })),
  },
  {
    name: 'gallery-zoomed',
    open: async (page) => {
      await openProduct(page);
      await pressButton(page, /^Picture 1/);
      await pressButton(page, 'Zoom in');
      await page.getByRole('button', { name: 'Zoom out' }).waitFor();
    },
  },
  { name: 'size-guide-sofa', open: (page) => openSizeGuide(page, 'Sofa') },
  { name: 'size-guide-bed', open: (page) => openSizeGuide(page, 'Bed') },
  { name: 'size-guide-table', open: (page) => openSizeGuide(page, 'Dining table') },
  { name: 'size-guide-round', open: (page) => openSizeGuide(page, 'Dining table', 'round') },
  { name: 'size-guide-runner', open: (page) => openSizeGuide(page, 'Bed', 'runner') },
  {
    name: 'product-loading',
    open: async (page) => {
      await stallRequests(page, '/rugs/');
      await page.goto('/');
      await page.getByTestId('rug-card').first().click();
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'product-retry',
    open: async (page) => {
      await failRequests(page, '/rugs/');
      await page.goto('/products/1');
      await page.getByText('We lost the connection').waitFor();
    },
  },
  {
    name: 'product-offline',
    open: async (page) => {
      await openProduct(page);
      await failRequests(page, '/rugs/');
      await reloadWithStaleCache(page, 'getRug');
      await page.getByText('Showing what we saved').waitFor();
    },
  },
  {
    name: 'product-not-found',
    open: async (page) => {
      await page.goto('/products/no-such-rug');
      await page.getByText('We couldn’t find that rug').waitFor();
    },
  },
];
