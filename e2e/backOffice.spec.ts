import { findAccessibilityViolations } from './support/accessibility';
import { openSection, signInAsStaff } from './support/backOffice';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const PAGE_PATHS = [
  '',
  'orders/',
  'orders/1',
  'reviews/?tab=published',
  'rugs/',
  'rugs/1',
  'rug-media/1',
  'categories/',
  'categories/edit/oriental',
  'room-scenes/',
  'room-scenes/1',
  'imports/',
  'settings/',
  'audit-log/',
  'sign-in',
];

test.beforeEach(({ page }) => signInAsStaff(page));

test('no back office page has a serious accessibility violation', async ({ page }) => {
  for (const path of PAGE_PATHS) {
    await page.goto(`${API_URL}/admin/${path}`, { waitUntil: 'domcontentloaded' });

    expect(await findAccessibilityViolations(page), path).toEqual([]);
  }
});

test('a size row added in the browser is saved', async ({ page }) => {
  await openSection(page, 'Rugs');
  await page.getByRole('link', { name: 'Add a rug' }).click();
  await page.getByLabel('Name').fill('Draft Rug');
  await page.getByRole('button', { name: 'Add a size' }).click();
  await page.getByLabel('Size').fill('8 x 10');
  await page.getByLabel('SKU').fill(`DRAFT-${Date.now()}`);
  await page.getByLabel('Price').fill('990');

  await page.getByRole('button', { name: 'Save rug' }).click();

  await expect(page.getByLabel('Size')).toHaveValue('240 x 300 cm');
});

test('a click on the room photo sets the next floor point', async ({ page }) => {
  await page.goto(`${API_URL}/admin/room-scenes/1`);
  const photo = page.locator('#floor-area');
  const { width = 0, height = 0 } = (await photo.boundingBox()) ?? {};

  await photo.click({ position: { x: width / 2, y: height / 4 } });

  expect(Number(await page.getByLabel('Far left, Down').inputValue())).toBeCloseTo(25, 0);
});

test('declining the confirmation leaves the rug for sale', async ({ page }) => {
  await page.goto(`${API_URL}/admin/rugs/1`);
  await page.getByRole('button', { name: 'Retire' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Go back' }).click();

  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toContainText('For sale');
});

test.describe('a form whose session has ended', () => {
  const rugName = 'Typed Overnight';

  test.beforeEach(async ({ page }) => {
    await page.goto(`${API_URL}/admin/rugs/add`);
    await page.getByLabel('Name').fill(rugName);
    await page.context().clearCookies();
    await page.getByRole('button', { name: 'Save rug' }).click();
  });

  test('keeps its input and says why it was not sent', async ({ page }) => {
    await expect(page.getByRole('dialog', { name: 'Your session has ended' })).toBeVisible();
    await expect(page.getByLabel('Name')).toHaveValue(rugName);
  });

  test('is saved after signing in again in another tab', async ({ page }) => {
    await signInAsStaff(await page.context().newPage());
    await page.getByRole('button', { name: 'Back to the page' }).click();

    await page.getByRole('button', { name: 'Save rug' }).click();

    await expect(page.getByRole('heading', { level: 1 })).toContainText(rugName);
  });
});

test('a form keeps its input while the server cannot be reached', async ({ page }) => {
  await page.goto(`${API_URL}/admin/rugs/add`);
  await page.getByLabel('Name').fill('Typed Offline');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Save rug' }).click();

  await expect(page.getByRole('dialog', { name: 'The shop cannot be reached' })).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Typed Offline');
});

test('signing out works after the session has ended', async ({ page }) => {
  await page.context().clearCookies();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
