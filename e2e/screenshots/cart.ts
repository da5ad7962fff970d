import type { Page } from '@playwright/test';

import { createCartLine, type StoredCartLine } from '../../src/utils/cartLines';
import { fetchRug } from '../support/catalog';
import { checkOutAsNewCustomer, closePaymentPage, payWithCard } from '../support/checkout';
import { API_URL } from '../support/environment';
import { failRequests, stallRequests } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { storeGuestList } from '../support/storedLists';

/** Opens a guest's cart of a rectangle, changed by `changeLine`, and a runner. */
async function openCart(page: Page, changeLine = (line: StoredCartLine) => line): Promise<void> {
  const [runner, rectangle] = [await fetchRug(page, 'runner'), await fetchRug(page)];
  const runnerLine = createCartLine(runner, runner.variants[0]);
  const line = changeLine(createCartLine(rectangle, rectangle.variants[1]));
  await storeGuestList(page, 'cart', {
    [line.variantId]: line,
    [runnerLine.variantId]: runnerLine,
  });
  await page.goto('/cart');
  await page.getByText('Subtotal').waitFor();
}

async function openUnpaidCart(page: Page): Promise<void> {
  await openCart(page);
  await checkOutAsNewCustomer(page);
  await closePaymentPage(page);
  await page.getByText('Payment not finished').waitFor();
}

export const states: ScreenState[] = [
  { name: 'cart', open: (page) => openCart(page) },
  {
    name: 'cart-highest-tier',
    open: (page) => openCart(page, (line) => ({ ...line, qty: 10 })),
  },
  {
    name: 'cart-empty',
    open: async (page) => {
      await page.goto('/cart');
      await page.getByText('Your cart is empty').waitFor();
    },
  },
  {
    name: 'cart-loading',
    open: async (page) => {
      await stallRequests(page, '/shop');
      await page.goto('/cart');
      await page.getByRole('heading', { name: 'Your cart' }).waitFor();
    },
  },
  {
    name: 'cart-retry',
    open: async (page) => {
      await failRequests(page);
      await page.goto('/cart');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'cart-offline',
    open: async (page) => {
      await failRequests(page, '/cart');
      await openCart(page);
      await page.getByText('Can’t connect').waitFor();
    },
  },
  {
    name: 'cart-undo',
    open: async (page) => {
      await openCart(page);
      await page
        .getByRole('button', { name: /^Remove/ })
        .first()
        .click();
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'cart-price-changed',
    open: async (page) => {
      await openCart(page, (line) => ({
        ...line,
        acknowledgedTerms: {
          ...line.acknowledgedTerms,
          unitPriceCents: line.unitPriceCents - 3000,
        },
      }));
      await page.getByText('Your cart has changed').waitFor();
    },
  },
  {
    name: 'cart-retired-rug',
    open: async (page) => {
      await page.route(`${API_URL}/cart/quote`, async (route) => {
        const cart = await (await route.fetch()).json();
        cart.items[0].isRetired = true;
        await route.fulfill({ json: cart });
      });
      await openCart(page);
      await page.getByText('No longer available', { exact: true }).waitFor();
    },
  },
  { name: 'cart-unpaid-order', open: openUnpaidCart },
  {
    name: 'cart-address-picker',
    open: async (page) => {
      await openUnpaidCart(page);
      await page.getByRole('button', { name: /^Deliver to/ }).click();
      await page.getByRole('radio', { name: /Portland/ }).waitFor();
    },
  },
  {
    name: 'cart-submitting',
    open: async (page) => {
      await openUnpaidCart(page);
      await stallRequests(page, '/checkout');
      await page.getByRole('button', { name: 'Checkout' }).click();
      await page.getByText('Payment not finished').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'order-success-push-prompt',
    open: async (page) => {
      await openCart(page);
      await checkOutAsNewCustomer(page);
      await payWithCard(page);
      await page.getByRole('button', { name: 'Notify me' }).waitFor();
    },
  },
];
