import type { Page } from '@playwright/test';

import { expireSessionOnSave, fillAddressForm, submitAddressForm } from './support/addresses';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import { signIn, submitSignIn } from './support/signIn';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function openAddressForm(page: Page): Promise<string> {
  const email = await signIn(page);
  await page.goto('/addresses');
  await pressButton(page, 'Add an address');
  return email;
}

test('a session survives a restart, and sign-out revokes its token', async ({ page }) => {
  const email = await signIn(page);
  const accountRequest = page.waitForRequest(`${API_URL}/account`);
  await page.goto('/account');
  await expect(page.getByText(email)).toBeVisible();
  const { authorization } = await (await accountRequest).allHeaders();

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  const response = await page.request.get(`${API_URL}/account`, { headers: { authorization } });
  expect(response.status()).toBe(401);
});

test('a revoked token opens sign-in, which returns to the same screen', async ({ page }) => {
  const email = await signIn(page);
  const accountRequest = page.waitForRequest(`${API_URL}/account`);
  await page.goto('/account');
  const { authorization } = await (await accountRequest).allHeaders();
  await expect(page.getByText('Add your name')).toBeVisible();
  await page.request.delete(`${API_URL}/auth/session`, { headers: { authorization } });

  await pressButton(page, 'Addresses');
  await expect(page.getByText('Your session ended')).toBeVisible();
  await submitSignIn(page, email);

  await expect(page.getByText('No addresses yet')).toBeVisible();
});

test('an address that the server refuses keeps its input and can be corrected', async ({
  page,
}) => {
  await openAddressForm(page);
  await fillAddressForm(page, { Phone: '555' });
  await pressButton(page, 'Save address');
  await expect(page.getByText('Enter the full number')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Phone' })).toBeFocused();

  await page.getByRole('textbox', { name: 'Phone' }).fill('503 555 0142');
  await pressButton(page, 'Save address');

  await expect(page.getByText('Portland, OR 97205')).toBeVisible();
});

test('an address typed while offline is saved by Retry', async ({ page }) => {
  await openAddressForm(page);
  await fillAddressForm(page);
  const restoreRequests = await failRequests(page);
  await pressButton(page, 'Save address');
  await expect(page.getByText('We lost the connection')).toBeVisible();

  await restoreRequests();
  await pressButton(page, 'Retry');

  await expect(page.getByText('Portland, OR 97205')).toBeVisible();
});

test('an address typed before the session expires is saved after signing in', async ({ page }) => {
  const email = await openAddressForm(page);
  await fillAddressForm(page);
  await expireSessionOnSave(page);

  await submitSignIn(page, email);
  await pressButton(page, 'Save address');

  await expect(page.getByText('Portland, OR 97205')).toBeVisible();
});

test('an address typed before the session expires is hidden from another customer', async ({
  page,
}) => {
  await openAddressForm(page);
  await fillAddressForm(page);
  await expireSessionOnSave(page);

  await submitSignIn(page);

  await expect(page.getByRole('textbox', { name: 'Street address' })).toHaveValue('');
});

test('leaving a form with typed text asks first', async ({ page }) => {
  await openAddressForm(page);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Test');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Test');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(page.getByText('No addresses yet')).toBeVisible();
});

test('Undo brings back a removed address', async ({ page }) => {
  await openAddressForm(page);
  await submitAddressForm(page);
  await pressButton(page, 'Remove 1221 SW Salmon St');
  await expect(page.getByText('No addresses yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('1221 SW Salmon St')).toBeVisible();
});

test('signing in after a deletion request offers to keep the account', async ({ page }) => {
  const email = await signIn(page);
  await page.goto('/account');
  await pressButton(page, 'Request Data Deletion');
  await expect(page.getByText('What we keep')).toBeVisible();
  await pressButton(page, 'Request Data Deletion');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Done');

  await pressButton(page, 'Sign in');
  await submitSignIn(page, email);
  await pressButton(page, 'Keep my account');

  await expect(page.getByRole('button', { name: 'Request Data Deletion' })).toBeVisible();
  await expect(page.getByText('You asked us to delete')).toBeHidden();
});
