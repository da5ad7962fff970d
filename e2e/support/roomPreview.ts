import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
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

async function cropToLandscape(page: Page, photo: Buffer): Promise<Buffer> {
  const cropPage = await page.context().newPage();
  const style = 'width: 900px; height: 600px; object-fit: cover; object-position: 50% 45%';
  await cropPage.setContent(
    `<img style="${style}" src="data:image/jpeg;base64,${photo.toString('base64')}">`,
  );
  const croppedPhoto = await cropPage.locator('img').screenshot({ type: 'jpeg' });
  await cropPage.close();
  return croppedPhoto;
}

export async function chooseRoomPhoto(page: Page, { isLandscape = false } = {}): Promise<void> {
  const photo = await readFile(ROOM_PHOTO_PATH);
  const buffer = isLandscape ? await cropToLandscape(page, photo) : photo;
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('perspective-rug').waitFor();
}
