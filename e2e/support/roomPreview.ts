import type { Page } from '@playwright/test';
import path from 'node:path';

import { API_URL } from './environment';
import { setPreviewOverrides } from './preview';
import type { PreviewOverrides } from '../../dev/previewOverrides';
import type { RugDetail } from '../../src/services/api/generatedApi';

const ROOM_PHOTO_PATH = path.join(__dirname, '../../server/dev/rooms/scenes/living_room/photo.jpg');

export async function fetchRug(page: Page, rugId: string): Promise<RugDetail> {
  return (await page.request.get(`${API_URL}/rugs/${rugId}`)).json();
}

/** Opens Room Preview on the catalog's first rectangular rug, and returns that rug's id. */
export async function openRoomPreview(page: Page, overrides: PreviewOverrides = {}) {
  const response = await page.request.get(`${API_URL}/rugs?shape=rectangle&limit=1`);
  const rugId: string = (await response.json()).items[0].id;
  await setPreviewOverrides(page, overrides);
  await page.goto(`/products/${rugId}/room`);
  return rugId;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The coordinates are fractions of the viewport. */
export function tapViewport(page: Page, xRatio: number, yRatio: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  return page.mouse.click(width * xRatio, height * yRatio);
}

export async function chooseRoomPhoto(page: Page, photoPath = ROOM_PHOTO_PATH): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(photoPath);
  await page.getByTestId('perspective-rug').waitFor();
}
