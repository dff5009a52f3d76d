import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';

/** The token has no expiry, since the purchase is permanent and must work offline. */
export function signEntitlementToken(
  claims: { productId: string; transactionId: string },
  signingKey: KeyObject,
): Promise<string> {
  return new SignJWT(claims).setProtectedHeader({ alg: 'EdDSA' }).sign(signingKey);
}
