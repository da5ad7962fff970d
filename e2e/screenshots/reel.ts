import type { Page } from '@playwright/test';

import type { RugCard } from '../../src/services/api/generatedApi';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { fetchFirstRug } from '../support/reel';
import type { ScreenState } from '../support/screenState';

async function openReel(page: Page, shape: RugCard['shape'] = 'rectangle') {
  const rug = await fetchFirstRug(page, shape);
  await page.goto(`/products/${rug.id}/reel`);
}

export const states: ScreenState[] = [
  ...(['rectangle', 'runner', 'round'] as const).map((shape) => ({
    name: `reel-${shape}`,
    open: async (page: Page) => {
      await openReel(page, shape);
      await page.getByText('1 of').waitFor();
    },
  })),
  {
    name: 'reel-second-clip',
    open: async (page) => {
      await openReel(page);
      await page.getByRole('button', { name: 'Next clip' }).click();
      await page.getByText('2 of').waitFor();
    },
  },
  {
    name: 'reel-loading',
    open: async (page) => {
      await stallRequests(page, '/rugs/');
      await openReel(page);
      await page.getByRole('button', { name: 'Close' }).waitFor();
    },
  },
  {
    name: 'reel-clip-failed',
    open: async (page) => {
      await page.route('**/media/scenes/**', (route) => route.abort());
      await openReel(page);
      await page.getByText('We couldn’t load this clip.').waitFor();
    },
  },
  {
    name: 'reel-empty',
    open: async (page) => {
      await stubResponse(page, '/rugs/*/reel', { items: [], totalCount: 0, nextCursor: null });
      await openReel(page);
      await page.getByText('No reel for this rug yet').waitFor();
    },
  },
  {
    name: 'reel-retry',
    open: async (page) => {
      await failRequests(page, '/rugs/');
      await openReel(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
