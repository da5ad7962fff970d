import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { expect } from './fixtures';
import type { Reel, RugCard } from '../../src/services/api/generatedApi';

// The worker encodes one clip at a time, at a low CPU priority.
export const CLIP_RENDERING_TIMEOUT_MS = 240_000;

export async function fetchFirstRug(page: Page, shape: RugCard['shape']): Promise<RugCard> {
  const response = await page.request.get(`${API_URL}/rugs?shape=${shape}&limit=1`);
  return (await response.json()).items[0];
}

export async function waitForClips(page: Page, rugId: string): Promise<void> {
  async function areClipsRendered() {
    const reel: Reel = await (await page.request.get(`${API_URL}/rugs/${rugId}/reel`)).json();
    return reel.items.every((item) => item.videoUrl !== null);
  }
  await expect.poll(areClipsRendered, { timeout: CLIP_RENDERING_TIMEOUT_MS }).toBe(true);
}
