import type { ScreenState } from '../support/screenState';

export const states: ScreenState[] = [
  {
    name: 'home',
    open: async (page) => {
      await page.goto('/');
      await page.getByText('Kargha').first().waitFor();
    },
  },
];
