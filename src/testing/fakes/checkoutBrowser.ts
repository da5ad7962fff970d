import type { CheckoutBrowser } from '@/services/checkoutBrowser';

/** A browser that stays open until `close` is called, by the app or by the test. */
export function createFakeCheckoutBrowser(): jest.Mocked<CheckoutBrowser> {
  let resolveOpen = () => {};
  return {
    open: jest.fn((_checkoutUrl) => new Promise<void>((resolve) => (resolveOpen = resolve))),
    close: jest.fn(() => resolveOpen()),
  };
}
