import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export function createUniqueEmail(): string {
  return `shopper-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the sign-in codes in the mock inbox, newest first. */
async function listSignInCodes(page: Page, email: string): Promise<string[]> {
  const mockUrl = await page.evaluate(() => window.previewOverrides?.mockUrl);
  const response = await page.request.get(`${mockUrl}/messages`, { params: { to: email } });
  const messages: { subject: string }[] = await response.json();
  return messages.flatMap(({ subject }) => subject.match(/^\d{6}\b/) ?? []);
}

/** Waits for a sign-in code other than `previousCode` to be the newest in the mock inbox. */
export async function readSignInCode(
  page: Page,
  email: string,
  previousCode?: string,
): Promise<string> {
  let code = '';
  await expect(async () => {
    [code] = await listSignInCodes(page, email);
    expect(code).not.toBe(previousCode);
  }).toPass({ timeout: 30_000 });
  return code;
}

/** Completes the sign-in screen that is already open. */
export async function submitSignIn(page: Page, email = createUniqueEmail()): Promise<string> {
  const emailField = page.getByRole('textbox', { name: /email/i });
  const [previousCode] = await listSignInCodes(page, email);
  await emailField.fill(email);
  await emailField.press('Enter');
  const codeField = page.getByRole('textbox', { name: /code/i });
  await codeField.fill(await readSignInCode(page, email, previousCode));
  await expect(codeField).toBeHidden();
  return email;
}

/** Signs in, by default as a new customer, and returns the email address. */
export async function signIn(page: Page, email = createUniqueEmail()): Promise<string> {
  await page.goto('/sign-in');
  return submitSignIn(page, email);
}
