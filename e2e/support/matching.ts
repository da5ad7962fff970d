import type { Page } from '@playwright/test';

import { failRequests } from './network';
import { pressButton } from './roomPreview';

export async function takeSnap(page: Page): Promise<void> {
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take the photo');
  await page.getByRole('checkbox').first().waitFor();
}

export async function chooseSnapPhoto(page: Page, buffer: Buffer, mimeType: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from your photos');
  await (await fileChooser).setFiles({ name: 'room', mimeType, buffer });
}

/** Fails API and image requests once the index is stored. Images may come from another host name. */
export async function goOfflineWithIndex(page: Page): Promise<void> {
  await waitForStoredIndex(page);
  await failRequests(page);
  await page.route('**/media/**', (route) => route.abort('internetdisconnected'));
}

export function waitForStoredIndex(page: Page) {
  return page.waitForFunction(() => localStorage.getItem('catalogIndex:v1'));
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

export async function enterFloor(page: Page, width: string, length: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Width' }).fill(width);
  await page.getByRole('textbox', { name: 'Length' }).fill(length);
}

/** Opens the Studio tab with every question already answered. */
export async function openStudioMatches(page: Page, overrides: object = {}): Promise<void> {
  const draft = {
    roomType: 'living_room',
    floorWidthCm: 305,
    floorLengthCm: 396,
    traffic: 'high',
    style: 'oriental',
    color: 'red',
    ...overrides,
  };
  const storedState = JSON.stringify({
    draft: JSON.stringify(draft),
    _persist: JSON.stringify({ version: -1, rehydrated: true }),
  });
  await page.addInitScript((value) => localStorage.setItem('persist:studio', value), storedState);
  await page.goto('/studio');
}
