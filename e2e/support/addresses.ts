import { expect, type Page } from '@playwright/test';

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
