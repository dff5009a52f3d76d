import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';

import { PRODUCT_ID } from '../../src/domain/purchase/product';
import devKeyPair from './dev-key-pair.json';

export const DEV_CLAIMS = { productId: PRODUCT_ID, transactionId: 'dev-transaction' };

function encodeSegment(value: object): string {
  return base64urlnopad.encode(new TextEncoder().encode(JSON.stringify(value)));
}

/** Signs an entitlement token with the dev key. The server's jose does not run on Hermes. */
export function signDevToken(claims: object = DEV_CLAIMS, header = { alg: 'EdDSA' }): string {
  const signingInput = `${encodeSegment(header)}.${encodeSegment(claims)}`;
  const signature = ed25519.sign(
    new TextEncoder().encode(signingInput),
    base64urlnopad.decode(devKeyPair.privateKey),
  );
  return `${signingInput}.${base64urlnopad.encode(signature)}`;
}
