import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { advanceOrder, openSection, signInAsStaff } from './support/backOffice';
import { checkOutAsNewCustomer, payWithCard } from './support/checkout';
import { EMPTY_SHOP, startEmptyShop } from './support/emptyShop';
import { expect, test } from './support/fixtures';
import { setPreviewOverrides } from './support/preview';
import { fillReview } from './support/reviews';

const PRODUCT_FILE = `Handle,Title,Tags,Option1 Value,Variant Price,Variant Inventory Qty,Image Src
first-rug,First Rug,"wool, style:Oriental",5' x 8',549.00,2,https://example.com/first.png
`;
const TRACKING = { carrier: 'UPS', trackingNumber: '1Z999' };

let stopEmptyShop: () => Promise<unknown>;

test.describe.configure({ timeout: 360_000 });

test.beforeEach(async ({ page }) => {
  stopEmptyShop = await startEmptyShop(page);
  await setPreviewOverrides(page, EMPTY_SHOP);
});

test.afterEach(() => stopEmptyShop());

async function importRug(staffPage: Page): Promise<void> {
  const file = { name: 'rugs.csv', mimeType: 'text/csv', buffer: Buffer.from(PRODUCT_FILE) };
  const image = {
    name: 'first.png',
    mimeType: 'image/png',
    buffer: readFileSync('assets/icon.png'),
  };
  await openSection(staffPage, 'Import and export');
  await staffPage.getByLabel('Product file').setInputFiles(file);
  await staffPage.getByRole('button', { name: 'Preview the import' }).click();
  await staffPage.getByRole('button', { name: 'Apply the import' }).click();
  await staffPage.getByRole('link', { name: 'Add images' }).click();
  await staffPage.getByLabel('Images', { exact: true }).setInputFiles(image);
  await staffPage.getByRole('button', { name: 'Upload the images' }).click();
  await staffPage.getByText('Added to First Rug, which is for sale.').waitFor();
}

/** Returns the order number, with the order's page open. */
async function buyRug(page: Page): Promise<string> {
  await page.goto('/search');
  await page.getByText('First Rug').click();
  await page.getByRole('button', { name: 'Add to Cart' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await checkOutAsNewCustomer(page);
  await payWithCard(page);
  await page.getByRole('button', { name: 'Notify me' }).click();
  await page.getByRole('button', { name: 'View order' }).click();
  const title = await page.getByRole('heading', { name: /^Order K-/ }).innerText();
  return title.replace('Order ', '');
}

async function reviewRug(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Write Review/ }).click();
  await fillReview(page);
  const response = page.waitForResponse(`${EMPTY_SHOP.apiUrl}/reviews`);
  await page.getByRole('button', { name: 'Send Review' }).click();
  await response;
}

async function publishReview(staffPage: Page): Promise<void> {
  await openSection(staffPage, 'Reviews');
  await staffPage.getByRole('button', { name: 'Publish', exact: true }).click();
  await staffPage.getByText('1 review published.').waitFor();
}

test('an empty shop imports, sells, delivers and rates its first rug', async ({
  page,
  context,
}) => {
  const staffPage = await context.newPage();
  await signInAsStaff(staffPage, EMPTY_SHOP.apiUrl, EMPTY_SHOP.mockUrl);

  await importRug(staffPage);
  const orderNumber = await buyRug(page);
  await advanceOrder(staffPage, orderNumber, 'Shipped', TRACKING);
  await advanceOrder(staffPage, orderNumber, 'Delivered');
  await reviewRug(page);
  await publishReview(staffPage);

  await page.goto('/products/first-rug');
  await expect(page.getByRole('button', { name: '5.0 out of 5 stars, 1 review' })).toBeVisible();
});
