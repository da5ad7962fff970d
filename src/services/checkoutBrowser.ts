/** The in-app browser that shows the hosted payment page. */
export interface CheckoutBrowser {
  /**
   * Resolves when the shopper is back in the app. It carries no result: only the order's status
   * says whether they paid. Rejects when the device has no browser.
   */
  open(checkoutUrl: string): Promise<void>;
  /** Closes the page where the platform allows it, which resolves `open`. */
  close(): void;
}
