import type { Page } from '@playwright/test';

import type { Cart } from '../../src/services/api/generatedApi';
import { createCartLine, type StoredCartLine } from '../../src/utils/cartLines';
import { submitAddressForm } from '../support/addresses';
import { fetchRug, fetchRugs, LONG_RUG_NAME } from '../support/catalog';
import { checkOutAsNewCustomer, closePaymentPage, payWithCard } from '../support/checkout';
import { failRequests, modifyResponses, stallRequests, stubResponse } from '../support/network';
import type { ScreenState } from '../support/screenState';
import { submitSignIn } from '../support/signIn';
import { storeGuestList } from '../support/storedLists';

async function openGuestCart(page: Page, lines: StoredCartLine[]): Promise<void> {
  const linesByKey = Object.fromEntries(lines.map((line) => [line.variantId, line]));
  await storeGuestList(page, 'cart', linesByKey);
  await page.goto('/cart');
  await page.getByText('Subtotal').waitFor();
}

/** Opens a guest's cart of a rectangle, changed by `changeLine`, and a runner. */
async function openCart(page: Page, changeLine = (line: StoredCartLine) => line): Promise<void> {
  const [runner, rectangle] = [await fetchRug(page, 'runner'), await fetchRug(page)];
  // The cart lists its newest line first.
  const runnerLine = {
    ...createCartLine(runner, runner.variants[0]),
    addedAt: new Date(0).toISOString(),
  };
  await openGuestCart(page, [
    changeLine(createCartLine(rectangle, rectangle.variants[1])),
    runnerLine,
  ]);
}

/** Checking it out reserves no stock, so it changes nothing for the states captured in parallel. */
async function openMadeToOrderCart(page: Page): Promise<void> {
  const lines = (await fetchRugs(page, 12)).flatMap((rug) => {
    const variant = rug.variants.find(({ stock }) => stock === 0);
    return variant ? [createCartLine(rug, variant)] : [];
  });
  await openGuestCart(page, lines.slice(0, 2));
}

const waitForNoToast = (page: Page) => page.getByTestId('toast').waitFor({ state: 'hidden' });

async function openUnpaidCart(page: Page): Promise<void> {
  await openMadeToOrderCart(page);
  await checkOutAsNewCustomer(page);
  await closePaymentPage(page);
  await page.getByText('Payment not finished').waitFor();
  await waitForNoToast(page);
}

async function openOrderSuccess(page: Page): Promise<void> {
  await openMadeToOrderCart(page);
  await checkOutAsNewCustomer(page);
  await payWithCard(page);
  await page.getByRole('button', { name: 'Notify me' }).waitFor();
  await waitForNoToast(page);
}

export const states: ScreenState[] = [
  { name: 'cart', open: (page) => openCart(page) },
  {
    name: 'cart-highest-tier',
    open: (page) => openCart(page, (line) => ({ ...line, qty: 10 })),
  },
  {
    name: 'cart-long-name',
    open: async (page) => {
      await modifyResponses<Cart>(page, '/cart/quote', ({ items }) => {
        items[0].rug.name = LONG_RUG_NAME;
      });
      await openCart(page, (line) => ({ ...line, qty: 2 }));
      await page.getByText(LONG_RUG_NAME, { exact: true }).waitFor();
    },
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
      await modifyResponses<Cart>(page, '/cart/quote', ({ items }) => {
        items[0].isRetired = true;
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
    name: 'cart-checkout-rejected',
    open: async (page) => {
      await openCart(page);
      await stubResponse(page, '/checkout', { error: { code: 'checkout_rejected' } }, 409);
      await page.getByRole('button', { name: 'Checkout' }).click();
      await submitSignIn(page);
      await submitAddressForm(page);
      await page.getByRole('button', { name: 'Contact us' }).waitFor();
    },
  },
  { name: 'order-success-push-prompt', open: openOrderSuccess },
  {
    name: 'order-success-receipt',
    open: async (page) => {
      await openOrderSuccess(page);
      await page.getByRole('button', { name: 'Not now' }).click();
      await page.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
];
