import { expect, type Page } from '@playwright/test';

import { submitAddressForm } from './addresses';
import { API_URL } from './environment';
import { submitSignIn } from './signIn';
import type { RugCard, RugDetail, Variant } from '../../src/services/api/generatedApi';

export const TEST_CARD_NUMBER = '4242 4242 4242 4242';
export const DECLINED_CARD_NUMBER = '4000 0000 0000 0002';

/** A rug at the end of the catalog. Each test that changes a price or stock takes its own index. */
export async function fetchTrailingRug(page: Page, index: number): Promise<RugDetail> {
  const listRugs = async (cursor: number): Promise<{ items: RugCard[]; totalCount: number }> =>
    (await page.request.get(`${API_URL}/rugs`, { params: { cursor, limit: 1 } })).json();
  const { totalCount } = await listRugs(0);
  const { items } = await listRugs(totalCount - 1 - index);
  return (await page.request.get(`${API_URL}/rugs/${items[0].id}`)).json();
}

/** Adds one unit on Product and opens the cart. */
export async function addToCart(page: Page, rug: RugDetail, variant: Variant): Promise<void> {
  await page.goto(`/products/${rug.id}?variantId=${variant.id}`);
  await page.getByRole('button', { name: 'Add to Cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await page.getByRole('heading', { name: 'Your cart', exact: true }).waitFor();
}

export function getPaymentPage(page: Page) {
  return page.frameLocator('iframe[title="Payment page"]');
}

/** Goes from a guest's cart, through sign-in and the address form, to the payment page. */
export async function checkOutAsNewCustomer(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Checkout' }).click();
  const email = await submitSignIn(page);
  await submitAddressForm(page);
  await expect(getPaymentPage(page).getByLabel('Card number')).toBeVisible();
  return email;
}

export async function payWithCard(page: Page, cardNumber = TEST_CARD_NUMBER): Promise<void> {
  const cardField = getPaymentPage(page).getByLabel('Card number');
  await cardField.fill(cardNumber);
  // Chromium can drop a click on a cross-site frame that it has not painted yet.
  await cardField.press('Enter');
}

export async function closePaymentPage(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close browser' }).click();
}
