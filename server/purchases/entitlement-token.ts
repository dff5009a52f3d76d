import { createPublicKey, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';

/** Returns the raw Ed25519 public key in base64url, as the app bundles it. */
export function exportPublicKey(signingKey: KeyObject): string {
  return String(createPublicKey(signingKey).export({ format: 'jwk' }).x);
}

/** The token has no expiry, since the purchase is permanent and must work offline. */
export function signEntitlementToken(
  claims: { productId: string; transactionId: string },
  signingKey: KeyObject,
): Promise<string> {
  return new SignJWT(claims).setProtectedHeader({ alg: 'EdDSA' }).sign(signingKey);
}
