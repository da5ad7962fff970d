import type { Page } from '@playwright/test';

/** One state of one screen. Each file in e2e/screenshots/ exports a list of them as `states`. */
export interface ScreenState {
  name: string;
  /** Takes a new page to the state, and resolves once the state is visible. */
  open: (page: Page) => Promise<unknown>;
}
