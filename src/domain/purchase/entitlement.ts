import { PRODUCT_ID } from './product';

export const UNPAID_STATUSES = [
  'none',
  'open',
  'pending',
  'cancelled',
  'failed',
  'revoked',
] as const;
export const PURCHASE_STATUSES = [...UNPAID_STATUSES, 'paid'] as const;

export type PurchaseStatus = (typeof PURCHASE_STATUSES)[number];

/** The device's cache of what the store last reported. */
export interface Entitlement {
  unlocked: boolean;
  productId: string;
  transactionId: string | null;
  verifiedAt: string | null;
  token: string | null;
  /** Null until the first purchase or restore. */
  restoreCode: string | null;
  purchaseStatus: PurchaseStatus;
}

export const LOCKED_ENTITLEMENT: Entitlement = {
  unlocked: false,
  productId: PRODUCT_ID,
  transactionId: null,
  verifiedAt: null,
  token: null,
  restoreCode: null,
  purchaseStatus: 'none',
};
