const CLOSE_POLL_INTERVAL_MS = 200;

/** The browser preview's `openCheckoutPage`: opens a popup and resolves once it has closed. */
export async function openCheckoutWindow(checkoutUrl: string): Promise<void> {
  const popup = window.open(checkoutUrl, 'checkout', 'popup,width=420,height=760');
  if (!popup) throw new Error(`The browser blocked the popup: checkoutUrl=${checkoutUrl}`);
  // A window of another origin has no close event.
  while (!popup.closed) {
    await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
  }
}
