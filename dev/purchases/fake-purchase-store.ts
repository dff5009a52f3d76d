import type { PurchaseStatus } from '../../src/domain/purchase/entitlement';
import { type Product, PRODUCT_ID } from '../../src/domain/purchase/product';
import { encodeRestoreCode, RESTORE_CODE_LENGTH } from '../../src/domain/purchase/restore-code';
import { getCheckoutOutcome } from '../../src/purchases/http-purchase-store';
import type { PurchaseRecord, PurchaseStore } from '../../src/purchases/purchase-store';
import { signDevToken } from './dev-token';
import type { PurchaseSettings } from './purchase-settings';

/** Paid from the start in every fake store, as if bought on another phone. */
export const PAID_RESTORE_CODE = '7K3M9QXA2HVD5TRW8NBE';

export const DEV_PRODUCT: Product = {
  id: PRODUCT_ID,
  title: 'Full unlock',
  price: 499,
  currency: 'USD',
};

const SCRIPTED_STATUSES = {
  success: 'paid',
  pending: 'pending',
  cancelled: 'open',
  error: 'failed',
  revoked: 'revoked',
} as const;

/** A store without a server or a checkout page, whose outcomes come from `settings`. */
export function createFakePurchaseStore(settings: PurchaseSettings): PurchaseStore {
  const statusByCode = new Map<string, PurchaseStatus>([[PAID_RESTORE_CODE, 'paid']]);

  async function waitForScriptedStatus(): Promise<PurchaseStatus> {
    await new Promise((resolve) => setTimeout(resolve, settings.responseDelayMs));
    if (settings.outcome === 'unavailable') {
      throw new Error('Fake store request failed: outcome=unavailable');
    }
    return SCRIPTED_STATUSES[settings.outcome];
  }

  function getRecord(restoreCode: string): PurchaseRecord {
    const status = statusByCode.get(restoreCode) ?? 'none';
    return status === 'paid' ? { status, token: signDevToken() } : { status };
  }

  return {
    async getProduct() {
      await waitForScriptedStatus();
      return { ...DEV_PRODUCT };
    },
    generateRestoreCode: () =>
      encodeRestoreCode(
        Uint8Array.from({ length: RESTORE_CODE_LENGTH }, () => Math.random() * 256),
      ),
    purchase(restoreCode, onOutcome) {
      waitForScriptedStatus().then(
        (scriptedStatus) => {
          if (statusByCode.get(restoreCode) !== 'paid') {
            statusByCode.set(restoreCode, scriptedStatus);
          }
          onOutcome(getCheckoutOutcome(getRecord(restoreCode)));
        },
        () => onOutcome({ type: 'error', code: 'store-unavailable' }),
      );
    },
    async restore(restoreCode) {
      const scriptedStatus = await waitForScriptedStatus();
      const status = statusByCode.get(restoreCode);
      if (status === 'pending' || (status === 'paid' && scriptedStatus === 'revoked')) {
        statusByCode.set(restoreCode, scriptedStatus);
      }
      return getRecord(restoreCode);
    },
  };
}
