import devKeyPair from '../../dev/purchases/dev-key-pair.json';
import { signDevToken } from '../../dev/purchases/dev-token';
import { LOCKED_ENTITLEMENT } from '../../src/domain/purchase/entitlement';
import { computeNextEntitlement } from '../../src/purchases/entitlement-update';

const PAID_RECORD = { status: 'paid', token: signDevToken() };

function applyRecord(cached, record, restoreCode = 'CACHED') {
  return computeNextEntitlement(cached, { restoreCode, record, publicKey: devKeyPair.publicKey });
}

const UNLOCKED = applyRecord(LOCKED_ENTITLEMENT, PAID_RECORD);

test('a paid record unlocks with the transaction id of its token', () => {
  expect(UNLOCKED).toMatchObject({ unlocked: true, transactionId: 'dev-transaction' });
});

test('the cached token is not verified again', () => {
  expect(applyRecord(UNLOCKED, PAID_RECORD)).toBe(UNLOCKED);
});

test('an invalid token gives null', () => {
  expect(applyRecord(LOCKED_ENTITLEMENT, { status: 'paid', token: 'a.b.c' })).toBeNull();
});

test('a revocation locks and keeps the restore code', () => {
  expect(applyRecord(UNLOCKED, { status: 'revoked' })).toMatchObject({
    unlocked: false,
    token: null,
    restoreCode: 'CACHED',
  });
});

test.each(['none', 'open', 'pending', 'cancelled', 'failed'])('%s does not lock', (status) => {
  expect(applyRecord(UNLOCKED, { status })).toBe(UNLOCKED);
});

test('a typed code that is paid replaces the cached code', () => {
  expect(applyRecord(UNLOCKED, PAID_RECORD, 'TYPED').restoreCode).toBe('TYPED');
});

test.each(['none', 'pending', 'revoked'])('a typed code that is %s changes nothing', (status) => {
  expect(applyRecord(UNLOCKED, { status }, 'TYPED')).toBe(UNLOCKED);
});
