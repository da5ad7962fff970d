import { expect, type Page } from '@playwright/test';

import { API_URL, MOCK_URL } from './environment';

const STAFF_EMAIL = 'staff@example.com';

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

async function readSubjects(page: Page, mockUrl: string): Promise<string[]> {
  const response = await page.request.get(`${mockUrl}/messages`, { params: { to: STAFF_EMAIL } });
  const messages: { subject: string }[] = await response.json();
  return messages.map(({ subject }) => subject);
}

/** Opens the dashboard. Parallel tests replace each other's code, so a refusal starts over. */
export async function signInAsStaff(page: Page, apiUrl = API_URL, mockUrl = MOCK_URL) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await expect(async () => {
    const [previousSubject] = await readSubjects(page, mockUrl);
    await page.goto(`${apiUrl}/admin/sign-in`);
    await page.getByLabel('Email').fill(STAFF_EMAIL);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect.poll(async () => (await readSubjects(page, mockUrl))[0]).not.toBe(previousSubject);
    const [subject = ''] = await readSubjects(page, mockUrl);
    await page.getByLabel('Six-digit code').fill(subject.slice(0, 6));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
}

/** Moves an order to a stage, given as the back office labels it. */
export async function advanceOrder(
  page: Page,
  orderNumber: string,
  stage: string,
  tracking?: { carrier: string; trackingNumber: string },
): Promise<void> {
  await openSection(page, 'Orders');
  await page.getByRole('searchbox').fill(orderNumber);
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('link', { name: orderNumber }).click();
  await page.getByLabel('Next stage').selectOption(stage);
  if (tracking) {
    await page.getByLabel('Carrier').fill(tracking.carrier);
    await page.getByLabel('Tracking number').fill(tracking.trackingNumber);
  }
  await page.getByRole('button', { name: 'Update and notify the customer' }).click();
  await expect(page.getByRole('status')).toHaveText(`The order is now ${stage.toLowerCase()}.`);
}
