import { encodeRestoreCode, RESTORE_CODE_LENGTH } from '../domain/purchase/restore-code';
import type { PurchaseOutcome, PurchaseRecord, PurchaseStore } from './purchase-store';
import { createStoreClient } from './store-client';

interface HttpPurchaseStoreOptions {
  /** Null in a build without a store, which is then always unavailable. */
  storeUrl: string | null;
  /** Resolves when the user is back in the app. */
  openCheckoutPage(checkoutUrl: string): Promise<void>;
  /** Must be cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** Interprets the record that the store holds once the checkout page has closed. */
export function getCheckoutOutcome(record: PurchaseRecord): PurchaseOutcome {
  switch (record.status) {
    case 'paid':
      return { type: 'success', token: record.token };
    case 'pending':
      return { type: 'pending' };
    case 'open':
      return { type: 'cancelled' };
    default:
      return { type: 'error', code: 'payment-failed' };
  }
}

export function createHttpPurchaseStore(options: HttpPurchaseStoreOptions): PurchaseStore {
  const client = createStoreClient(options.storeUrl);

  async function runCheckout(restoreCode: string): Promise<PurchaseOutcome> {
    let checkoutUrl: string | null;
    try {
      checkoutUrl = await client.fetchCheckoutUrl(restoreCode);
    } catch {
      return { type: 'error', code: 'store-unavailable' };
    }
    try {
      if (checkoutUrl) await options.openCheckoutPage(checkoutUrl);
    } catch {
      return { type: 'error', code: 'browser-unavailable' };
    }
    try {
      // How the page closed proves nothing about the payment, so the server decides.
      return getCheckoutOutcome(await client.fetchPurchaseRecord(restoreCode));
    } catch {
      return { type: 'error', code: 'unconfirmed' };
    }
  }

  return {
    getProduct: client.fetchProduct,
    generateRestoreCode: () => encodeRestoreCode(options.getRandomBytes(RESTORE_CODE_LENGTH)),
    purchase: (restoreCode, onOutcome) => void runCheckout(restoreCode).then(onOutcome),
    restore: client.fetchPurchaseRecord,
  };
}
