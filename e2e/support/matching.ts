import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { failRequests, stubResponse } from './network';
import { pressButton } from './roomPreview';
import type { CatalogIndex } from '../../src/services/api/generatedApi';
import type { StudioDraft } from '../../src/store/studioSlice';

const INDEX_PATH = '/catalog/index';

export async function takeSnap(page: Page): Promise<void> {
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take the photo');
  await page.getByRole('checkbox').first().waitFor();
}

export async function chooseSnapPhoto(page: Page, buffer: Buffer, mimeType: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'room', mimeType, buffer });
}

/** Fails API and image requests once the index is stored. Images may come from another host name. */
export async function goOfflineWithIndex(page: Page): Promise<void> {
  await waitForStoredIndex(page);
  await failRequests(page);
  await page.route('**/media/**', (route) => route.abort('internetdisconnected'));
}

export function stubEmptyIndex(page: Page): Promise<void> {
  return stubResponse(page, INDEX_PATH, { categories: [], rugs: [] });
}

export async function stubLongNames(page: Page): Promise<void> {
  const index: CatalogIndex = await (await page.request.get(`${API_URL}${INDEX_PATH}`)).json();
  await stubResponse(page, INDEX_PATH, {
    categories: index.categories.map((category) => ({
      ...category,
      name: `Mid-Century ${category.name} Revival`,
    })),
    rugs: index.rugs.map((rug) => ({ ...rug, name: `${rug.name} Shekhawati Haveli Medallion` })),
  });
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

/** Opens `path` with every question already answered. */
export async function openAnsweredStudio(
  page: Page,
  overrides: StudioDraft = {},
  path = '/studio',
): Promise<void> {
  const draft: StudioDraft = {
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
  await page.goto(path);
}
