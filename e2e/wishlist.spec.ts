import { fetchRug } from './support/catalog';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/signIn';

test('a guest’s heart is saved to their account at sign-in', async ({ page }) => {
  const rug = await fetchRug(page);
  await page.goto(`/products/${rug.id}`);
  await page.getByRole('button', { name: `Save ${rug.name} to wishlist` }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Wishlist' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  const mergeResponse = page.waitForResponse('**/wishlist/merge');

  await submitSignIn(page);
  await mergeResponse;

  // Without the device's copy, only the account can supply the rug.
  await page.addInitScript(() => localStorage.removeItem('persist:wishlist'));
  await page.goto('/wishlist');
  await expect(page.getByRole('button', { name: `Move to cart: ${rug.name}` })).toBeVisible();
});
