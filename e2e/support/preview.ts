import type { Page } from '@playwright/test';

import type { PreviewOverrides } from '../../dev/previewOverrides';

/** Configures the stand-ins. It takes effect at the next page load. */
export async function setPreviewOverrides(page: Page, overrides: PreviewOverrides): Promise<void> {
  await page.addInitScript((addedOverrides) => {
    window.previewOverrides = { ...window.previewOverrides, ...addedOverrides };
  }, overrides);
}
