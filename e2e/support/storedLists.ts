import type { Page } from '@playwright/test';

/** Starts the app with a guest's cart or wishlist on the device. */
export async function storeGuestList(
  page: Page,
  listName: 'cart' | 'wishlist',
  itemsByKey: Record<string, object>,
): Promise<void> {
  const state = {
    confirmedItems: Object.values(itemsByKey),
    pendingChanges: [],
    guestKeys: Object.keys(itemsByKey),
    omittedCount: 0,
  };
  // redux-persist serializes each field, and then the whole record.
  const fields = Object.entries(state).map(([name, value]) => [name, JSON.stringify(value)]);
  await page.addInitScript(
    ([key, value]) => {
      // The script also runs in the payment page's frame.
      if (window === window.top) localStorage.setItem(key, localStorage.getItem(key) ?? value);
    },
    [`persist:${listName}`, JSON.stringify(Object.fromEntries(fields))],
  );
}
