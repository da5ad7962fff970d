import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

const DEFAULT_FIELDS = {
  'Full name': 'Test Customer',
  'Street address': '1221 SW Salmon St',
  City: 'Portland',
  'ZIP code': '97205',
  Phone: '(503) 555-0142',
};

type AddressFields = Partial<typeof DEFAULT_FIELDS>;

/** Enters an address in Oregon into the form that is already open. */
export async function fillAddressForm(page: Page, fields: AddressFields = {}): Promise<void> {
  for (const [name, value] of Object.entries({ ...DEFAULT_FIELDS, ...fields })) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await page.getByRole('button', { name: /^State/ }).click();
  await page.getByRole('radio', { name: 'Oregon' }).click();
}

export async function submitAddressForm(page: Page, fields: AddressFields = {}): Promise<void> {
  await fillAddressForm(page, fields);
  const saveButton = page.getByRole('button', { name: 'Save address' });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Presses Save address, revokes the token before that request is sent, and waits for sign-in. */
export async function expireSessionOnSave(page: Page): Promise<void> {
  await page.route(
    `${API_URL}/addresses`,
    async (route) => {
      const { authorization } = await route.request().allHeaders();
      await page.request.delete(`${API_URL}/auth/session`, { headers: { authorization } });
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Save address' }).click();
  await page.getByRole('button', { name: 'Send code' }).waitFor();
}
