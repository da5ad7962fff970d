import { fetchHome } from './support/catalog';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import { reloadWithStaleCache } from './support/storage';

test('acceptance 1: a clean install loads categories, with an empty cart and wishlist', async ({
  page,
}) => {
  const { categories } = await fetchHome(page);

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^[\w ]+, [\d,]+ rugs?$/ })).toHaveCount(
    categories.length,
  );
  await page.getByRole('tab', { name: 'Wishlist' }).click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.getByRole('button', { name: 'Cart, empty' }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
});

test('acceptance 12: a dropped connection shows Retry, which then loads Product', async ({
  page,
}) => {
  const [rug] = (await fetchHome(page)).newRugs;
  await page.goto('/');
  await page.getByText('New from the loom').waitFor();
  const restoreRequests = await failRequests(page);

  await page.getByTestId('rug-card').first().click();
  await expect(page.getByText('We lost the connection')).toBeVisible();
  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: rug.name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeVisible();
});

test('a rug that was opened earlier stays viewable offline', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('rug-card').first().click();
  await page.getByRole('button', { name: 'Add to Cart' }).waitFor();
  await failRequests(page);

  await reloadWithStaleCache(page, 'getRug');

  await expect(page.getByText('Showing what we saved').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to Cart' })).toBeVisible();
});

test('a similar rug opens on top of the first, and Back returns to it', async ({ page }) => {
  const [rug] = (await fetchHome(page)).newRugs;
  await page.goto(`/products/${rug.slug}`);
  await page.getByText('Similar rugs').waitFor();

  await page.getByTestId('rug-card').filter({ visible: true }).first().click();
  await expect(page.getByRole('heading', { name: rug.name, exact: true })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: rug.name, exact: true })).toBeVisible();
});
