import { generateKeyPairSync } from 'node:crypto';

import devKeyPair from '../../dev/purchases/dev-key-pair.json';
import { signDevToken } from '../../dev/purchases/dev-token';
import { verifyEntitlementToken } from '../../src/purchases/entitlement-token';

const CLAIMS = { productId: 'full-unlock', transactionId: 'transaction-1' };
const TOKEN = signDevToken(CLAIMS);
const [HEADER, PAYLOAD, SIGNATURE] = TOKEN.split('.');
const [, OTHER_PAYLOAD] = signDevToken({ ...CLAIMS, transactionId: 'transaction-2' }).split('.');

test('a valid token gives its claims', () => {
  expect(verifyEntitlementToken(TOKEN, devKeyPair.publicKey)).toEqual(CLAIMS);
});

test('a token is refused under another public key', () => {
  const otherKey = generateKeyPairSync('ed25519').publicKey.export({ format: 'jwk' }).x;

  expect(verifyEntitlementToken(TOKEN, otherKey)).toBeNull();
});

test.each([
  ['another product', signDevToken({ ...CLAIMS, productId: 'other' })],
  ['no transaction id', signDevToken({ productId: 'full-unlock' })],
  ['the algorithm none', signDevToken(CLAIMS, { alg: 'none' })],
  ['the algorithm HS256', signDevToken(CLAIMS, { alg: 'HS256' })],
  ['a replaced payload', `${HEADER}.${OTHER_PAYLOAD}.${SIGNATURE}`],
  ['a short signature', `${HEADER}.${PAYLOAD}.AAAA`],
  ['an empty signature', `${HEADER}.${PAYLOAD}.`],
  ['a fourth segment', `${TOKEN}.AAAA`],
  ['no segments', '<html>'],
])('a token with %s is refused', (_name, token) => {
  expect(verifyEntitlementToken(token, devKeyPair.publicKey)).toBeNull();
});
