import { type Entitlement, LOCKED_ENTITLEMENT } from '../domain/purchase/entitlement';
import { verifyEntitlementToken } from './entitlement-token';
import type { PurchaseRecord } from './purchase-store';

interface EntitlementUpdate {
  /** The code for which the store returned `record`: the cached one, or one the user typed. */
  restoreCode: string;
  record: PurchaseRecord;
  publicKey: string | null;
}

/** Returns the entitlement that follows `cached`, or null if `record` has an invalid token. */
export function computeNextEntitlement(
  cached: Entitlement,
  { restoreCode, record, publicKey }: EntitlementUpdate,
): Entitlement | null {
  const isCachedCode = restoreCode === cached.restoreCode;

  if (record.status === 'paid') {
    const { token } = record;
    // A purchase always has the same token, so a routine refresh skips the slow verification.
    if (isCachedCode && token === cached.token) return cached;
    const claims = publicKey && verifyEntitlementToken(token, publicKey);
    if (!claims) return null;
    const verifiedAt = new Date().toISOString();
    return { ...claims, unlocked: true, verifiedAt, token, restoreCode, purchaseStatus: 'paid' };
  }

  // A typed code replaces the cached one only if it is paid.
  if (!isCachedCode) return cached;
  // Only an explicit revocation locks: a server that lost its data reports `none`.
  if (cached.unlocked && record.status !== 'revoked') return cached;
  return { ...LOCKED_ENTITLEMENT, restoreCode, purchaseStatus: record.status };
}
