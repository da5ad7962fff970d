import type { Page } from '@playwright/test';

import type { Wishlist } from '../../src/services/api/generatedApi';
import type { StoredSavedRug } from '../../src/utils/savedRugs';
import { fetchRugs, LONG_RUG_NAME } from '../support/catalog';
import { failRequests, modifyResponses, stallRequests } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { submitSignIn } from '../support/signIn';
import { storeGuestList } from '../support/storedLists';

/** The first rug has no size. */
async function openWishlist(page: Page): Promise<void> {
  const entries = (await fetchRugs(page, 4)).map((rug, index): [string, StoredSavedRug] => {
    const variant = index === 0 ? null : rug.variants[index];
    const addedAt = new Date(Date.now() - index * 1000).toISOString();
    const { shareUrl } = rug;
    return [
      rug.id,
      { rug, variant, variantId: variant?.id ?? null, shareUrl, isRetired: false, addedAt },
    ];
  });
  await storeGuestList(page, 'wishlist', Object.fromEntries(entries));
  await page.goto('/wishlist');
  await page.getByText('4 saved rugs').waitFor();
}

async function signInFromEmptyWishlist(page: Page): Promise<void> {
  await page.goto('/wishlist');
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await submitSignIn(page);
}

async function openComparison(page: Page, rugCount: number): Promise<void> {
  const rugs = await fetchRugs(page, rugCount);
  await page.goto(`/compare?rugIds=${rugs.map(({ id }) => id).join(',')}`);
  await page.getByRole('heading', { name: 'Compare', exact: true }).waitFor();
}

const createComparisonState = (name: string, rugCount: number, text: string): ScreenState => ({
  name,
  open: async (page) => {
    await openComparison(page, rugCount);
    await page.getByText(text).first().waitFor();
  },
});

export const states: ScreenState[] = [
  { name: 'wishlist-guest', open: openWishlist },
  {
    name: 'wishlist',
    open: async (page) => {
      await openWishlist(page);
      await page.getByRole('button', { name: 'Sign in' }).click();
      await submitSignIn(page);
    },
  },
  {
    name: 'wishlist-empty',
    open: async (page) => {
      await page.goto('/wishlist');
      await page.getByText('Nothing saved yet').waitFor();
    },
  },
  {
    name: 'wishlist-loading',
    open: async (page) => {
      await stallRequests(page, '/wishlist');
      await signInFromEmptyWishlist(page);
    },
  },
  {
    name: 'wishlist-retry',
    open: async (page) => {
      await failRequests(page, '/wishlist');
      await signInFromEmptyWishlist(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'wishlist-long-name-and-retired-rug',
    open: async (page) => {
      await modifyResponses<Wishlist>(page, '/wishlist/quote', ({ items }) => {
        items[0].rug.name = LONG_RUG_NAME;
        items[1].isRetired = true;
      });
      await openWishlist(page);
      await page.getByText('No longer available').waitFor();
    },
  },
  {
    name: 'wishlist-undo',
    open: async (page) => {
      await openWishlist(page);
      await page
        .getByRole('button', { name: /^Remove/ })
        .first()
        .click();
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'wishlist-offline',
    open: async (page) => {
      await failRequests(page, '/wishlist');
      await openWishlist(page);
      await page.getByText('Can’t connect').waitFor();
    },
  },
  {
    name: 'wishlist-size-choice',
    open: async (page) => {
      await openWishlist(page);
      await page
        .getByRole('button', { name: /^Move to cart/ })
        .first()
        .click();
      await page.getByRole('dialog').getByText('$').first().waitFor();
    },
  },
  {
    name: 'wishlist-selection',
    open: async (page) => {
      await openWishlist(page);
      await page.getByRole('button', { name: 'Compare' }).click();
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(1).click();
    },
  },
  createComparisonState('compare-two', 2, 'Knot density'),
  createComparisonState('compare-four', 4, 'Knot density'),
  {
    name: 'compare-facts',
    open: async (page) => {
      await openComparison(page, 2);
      await page.getByText('Rating', { exact: true }).first().scrollIntoViewIfNeeded();
    },
  },
  createComparisonState('compare-too-few', 1, 'Not enough to compare'),
  {
    name: 'compare-retry',
    open: async (page) => {
      await failRequests(page, '/rugs/');
      await page.goto('/compare?rugIds=1,2');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'compare-loading',
    open: async (page) => {
      await stallRequests(page, '/rugs/');
      await openComparison(page, 2);
    },
  },
];
