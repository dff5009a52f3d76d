import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import * as z from 'zod/mini';

import { PRODUCT_ID } from '../domain/purchase/product';

const segmentsSchema = z.tuple([z.string(), z.string(), z.string()]);
const headerSchema = z.object({ alg: z.literal('EdDSA') });
const claimsSchema = z.object({ productId: z.literal(PRODUCT_ID), transactionId: z.string() });

type EntitlementClaims = z.infer<typeof claimsSchema>;

function decodeSegment(segment: string): unknown {
  return JSON.parse(new TextDecoder().decode(base64urlnopad.decode(segment)));
}

/**
 * Returns the claims of the compact JWS `token`, or null unless its algorithm, product and
 * signature are all valid. `publicKey` is a raw Ed25519 key in base64url.
 *
 * The first call blocks Hermes for several hundred milliseconds.
 */
export function verifyEntitlementToken(token: string, publicKey: string): EntitlementClaims | null {
  try {
    const [header, payload, signature] = segmentsSchema.parse(token.split('.'));
    headerSchema.parse(decodeSegment(header));
    const isSignatureValid = ed25519.verify(
      base64urlnopad.decode(signature),
      new TextEncoder().encode(`${header}.${payload}`),
      base64urlnopad.decode(publicKey),
    );
    return isSignatureValid ? claimsSchema.parse(decodeSegment(payload)) : null;
  } catch {
    // The decoders and schemas throw on malformed input, and so does a wrong-length signature.
    return null;
  }
}
