import type { Entitlement, PurchaseStatus } from '../../domain/purchase/entitlement';
import type { Product } from '../../domain/purchase/product';
import type { PurchaseErrorCode } from '../../purchases/purchase-store';

/** How a purchase or a restore ended. */
export type PurchaseResult =
  | PurchaseErrorCode
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'not-found'
  | 'revoked'
  | 'invalid-token'
  | 'save-failed';

export type ProductState =
  { phase: 'loading' } | { phase: 'unavailable' } | { phase: 'ready'; product: Product };

interface EntitlementSummary {
  isUnlocked: boolean;
  purchaseStatus: PurchaseStatus;
  /** Null unless the purchase is pending or paid. */
  restoreCode: string | null;
}

export interface EntitlementState extends EntitlementSummary {
  productState: ProductState;
  /** The user's operation under way. Only one runs at a time. */
  operation: 'purchase' | 'restore' | null;
  /** The result of the user's last operation. */
  result: PurchaseResult | null;
}

export function summariseEntitlement(entitlement: Entitlement): EntitlementSummary {
  const { unlocked, purchaseStatus, restoreCode } = entitlement;
  return {
    isUnlocked: unlocked,
    purchaseStatus,
    restoreCode: unlocked || purchaseStatus === 'pending' ? restoreCode : null,
  };
}
