import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { MOCK_URL } from './environment';

export function createUniqueEmail(): string {
  return `shopper-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the newest sign-in code in the mock inbox. */
export async function readSignInCode(page: Page, email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const response = await page.request.get(`${MOCK_URL}/messages`, { params: { to: email } });
    const messages: { body: string }[] = await response.json();
    code = messages[0]?.body.match(/\b\d{6}\b/)?.[0] ?? '';
    expect(code).not.toBe('');
  }).toPass({ timeout: 30_000 });
  return code;
}

/** Completes the sign-in screen that is already open. */
export async function submitSignIn(page: Page, email = createUniqueEmail()): Promise<string> {
  const emailField = page.getByRole('textbox', { name: /email/i });
  await emailField.fill(email);
  await emailField.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.fill(await readSignInCode(page, email));
  await expect(codeField).toBeHidden();
  return email;
}

/** Signs in, by default as a new customer, and returns the email address. */
export async function signIn(page: Page, email = createUniqueEmail()): Promise<string> {
  await page.goto('/sign-in');
  return submitSignIn(page, email);
}
