import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import type { Home, RugCard, RugDetail } from '../../src/services/api/generatedApi';

export const LONG_RUG_NAME = 'Maharani’s Winter Garden Medallion of Old Bikaner';

export async function fetchHome(page: Page): Promise<Home> {
  return (await page.request.get(`${API_URL}/home`)).json();
}

/** Returns the first listed rug of that shape. */
export async function fetchRug(
  page: Page,
  shape: RugCard['shape'] = 'rectangle',
): Promise<RugDetail> {
  const listResponse = await page.request.get(`${API_URL}/rugs`, { params: { shape, limit: 1 } });
  const { items }: { items: RugCard[] } = await listResponse.json();
  return (await page.request.get(`${API_URL}/rugs/${items[0].id}`)).json();
}

/** Returns the first listed rectangles. */
export async function fetchRugs(page: Page, limit: number): Promise<RugDetail[]> {
  const params = { shape: 'rectangle', limit };
  const { items } = await (await page.request.get(`${API_URL}/rugs`, { params })).json();
  return Promise.all(
    items.map(async ({ id }: RugCard) => (await page.request.get(`${API_URL}/rugs/${id}`)).json()),
  );
}
