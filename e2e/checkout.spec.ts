import type { Page } from '@playwright/test';

import { advanceOrder, signInAsStaff } from './support/backOffice';
import {
  addToCart,
  checkOutAsNewCustomer,
  closePaymentPage,
  DECLINED_CARD_NUMBER,
  fetchTrailingRug,
  getPaymentPage,
  payWithCard,
  TEST_CARD_NUMBER,
} from './support/checkout';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import type { RugDetail } from '../src/services/api/generatedApi';

const TRACKING = { carrier: 'DHL Express', trackingNumber: '4820193765' };

/** Staff set the prices of a rug's first sizes, in dollars. */
async function setPrices(page: Page, rug: RugDetail, prices: number[]): Promise<void> {
  const staffPage = await page.context().newPage();
  await signInAsStaff(staffPage);
  await staffPage.goto(`${API_URL}/admin/rugs/${rug.id}`);
  for (const [index, price] of prices.entries()) {
    await staffPage.getByLabel('Price').nth(index).fill(String(price));
  }
  await staffPage.getByRole('button', { name: 'Save rug' }).click();
  await staffPage.getByRole('status').waitFor();
  await staffPage.close();
}

async function openPaymentPage(page: Page, rugIndex: number): Promise<RugDetail> {
  const rug = await fetchTrailingRug(page, rugIndex);
  await addToCart(page, rug, rug.variants[0]);
  await checkOutAsNewCustomer(page);
  return rug;
}

const getSuccessHeading = (page: Page) => page.getByRole('heading', { name: 'Thank you' });

test('acceptance 8: adding $100 to a $950 cart gives 20% off and a total of $840', async ({
  page,
}) => {
  const rug = await fetchTrailingRug(page, 0);
  await setPrices(page, rug, [100, 950]);
  await addToCart(page, rug, rug.variants[1]);
  await expect(page.getByText('Add $50 to save 20%')).toBeVisible();

  await addToCart(page, rug, rug.variants[0]);

  await expect(page.getByText('Subtotal$1,050.00')).toBeVisible();
  await expect(page.getByText('Discount, 20%−$210.00')).toBeVisible();
  await expect(page.getByText('Total$840.00')).toBeVisible();
});

test('acceptance 9: paying with a test card gives a paid order and an empty cart', async ({
  page,
}) => {
  const rug = await openPaymentPage(page, 1);

  await payWithCard(page);

  await expect(getSuccessHeading(page)).toBeVisible();
  await page.goto('/orders');
  await expect(page.getByRole('link', { name: `Paid ${rug.name}` })).toBeVisible();
  await page.goto('/cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('acceptance 10: shipping an order sends a push and updates the open timeline', async ({
  page,
  context,
}) => {
  await openPaymentPage(page, 2);
  await payWithCard(page);
  await page.getByRole('button', { name: 'Notify me' }).click();
  await page.getByRole('button', { name: 'View order' }).click();
  const title = await page.getByRole('heading', { name: /^Order K-/ }).innerText();
  const staffPage = await context.newPage();
  await signInAsStaff(staffPage);

  await advanceOrder(staffPage, title.replace('Order ', ''), 'Shipped', TRACKING);

  await expect(page.getByTestId('push-banner').last()).toContainText(TRACKING.trackingNumber);
  await expect(page.getByRole('listitem').filter({ hasText: /Shipped.*\d:\d\d/ })).toBeVisible();
  await expect(page.getByText(TRACKING.trackingNumber, { exact: true })).toBeVisible();
});

test('a shopper whose card was declined resumes the payment from the cart', async ({ page }) => {
  await openPaymentPage(page, 3);
  await payWithCard(page, DECLINED_CARD_NUMBER);
  await getPaymentPage(page).getByText('Your card was declined').waitFor();
  await closePaymentPage(page);

  await page.getByRole('button', { name: 'Resume payment' }).click();
  await payWithCard(page);

  await expect(getSuccessHeading(page)).toBeVisible();
});

test('a payment made while the app was killed is shown at the next launch', async ({ page }) => {
  await openPaymentPage(page, 4);
  const checkoutUrl = await page.getByTitle('Payment page').getAttribute('src');
  await page.goto('about:blank');
  await page.request.post(String(checkoutUrl), { form: { cardNumber: TEST_CARD_NUMBER } });

  await page.goto('/');

  await expect(getSuccessHeading(page)).toBeVisible();
});

test('a price that changes before checkout stops it with a notice', async ({ page }) => {
  const rug = await openPaymentPage(page, 5);
  await closePaymentPage(page);
  const newPrice = rug.variants[0].priceCents / 100 + 10;
  await setPrices(page, rug, [newPrice]);

  await page.getByRole('button', { name: 'Checkout' }).click();

  await expect(page.getByRole('alert')).toContainText(`is now $${newPrice}`);
  await expect(page.getByTitle('Payment page')).toHaveCount(0);
});
