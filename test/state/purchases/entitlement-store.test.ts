import { sql } from 'drizzle-orm';

import devKeyPair from '../../../dev/purchases/dev-key-pair.json';
import {
  createFakePurchaseStore,
  PAID_RESTORE_CODE,
} from '../../../dev/purchases/fake-purchase-store';
import { createPurchaseSettings } from '../../../dev/purchases/purchase-settings';
import { seedUnlockedEntitlement } from '../../../dev/purchases/seed-unlocked-entitlement';
import { createSqlJsDriver } from '../../../dev/storage/sql-js-driver';
import { createEntitlementStore } from '../../../src/state/purchases/entitlement-store';
import { openDatabase } from '../../../src/storage/database';

let database;
let settings;
let purchaseStore;

beforeEach(async () => {
  database = await openDatabase(createSqlJsDriver());
  settings = createPurchaseSettings({ responseDelayMs: 0 });
  purchaseStore = createFakePurchaseStore(settings);
});

/** Each call stands for one launch of the app on the same phone. */
function launchStore(entitlementPublicKey = devKeyPair.publicKey) {
  return createEntitlementStore({ database, purchaseStore, entitlementPublicKey });
}

function launchUnlockedStore() {
  seedUnlockedEntitlement(database);
  return launchStore();
}

async function purchaseWith(outcome) {
  settings.outcome = outcome;
  const store = launchStore();
  await store.purchase();
  return store;
}

describe('loadProduct', () => {
  test('the product is ready once the store has answered', async () => {
    const store = launchStore();

    await store.loadProduct();

    expect(store.state.productState).toMatchObject({ phase: 'ready', product: { price: 499 } });
  });

  test('without a public key, the store is unavailable', async () => {
    const store = launchStore(null);

    await store.loadProduct();

    expect(store.state.productState).toEqual({ phase: 'unavailable' });
  });
});

describe('purchase', () => {
  test.each([
    ['success', { result: 'purchased', isUnlocked: true, restoreCode: expect.any(String) }],
    ['pending', { result: 'pending', isUnlocked: false, restoreCode: expect.any(String) }],
    ['cancelled', { result: 'cancelled', isUnlocked: false, restoreCode: null }],
    ['error', { result: 'payment-failed', isUnlocked: false, restoreCode: null }],
    ['unavailable', { result: 'store-unavailable', isUnlocked: false, restoreCode: null }],
  ])('the outcome %s appears in the state', async (outcome, expectedState) => {
    expect((await purchaseWith(outcome)).state).toMatchObject(expectedState);
  });

  test('a purchase applies at once at the next launch', async () => {
    await purchaseWith('success');

    expect(launchStore().state.isUnlocked).toBe(true);
  });

  test('two calls at once open one checkout', async () => {
    const purchase = jest.spyOn(purchaseStore, 'purchase');
    const store = launchStore();

    await Promise.all([store.purchase(), store.purchase()]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('a second attempt reuses the restore code', async () => {
    const generateRestoreCode = jest.spyOn(purchaseStore, 'generateRestoreCode');

    await purchaseWith('cancelled');
    await purchaseWith('success');

    expect(generateRestoreCode).toHaveBeenCalledTimes(1);
  });

  test('if the restore code cannot be saved, no checkout opens', async () => {
    const purchase = jest.spyOn(purchaseStore, 'purchase');
    database.run(sql`PRAGMA query_only = ON`);

    const store = await purchaseWith('success');

    expect(store.state.result).toBe('save-failed');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('without a public key, no checkout opens', async () => {
    const purchase = jest.spyOn(purchaseStore, 'purchase');

    await launchStore(null).purchase();

    expect(purchase).not.toHaveBeenCalled();
  });

  test('an invalid token leaves the app locked', async () => {
    purchaseStore.purchase = (_code, onOutcome) => onOutcome({ type: 'success', token: 'a.b.c' });
    const store = launchStore();

    await store.purchase();

    expect(store.state).toMatchObject({ result: 'invalid-token', isUnlocked: false });
  });
});

describe('restore', () => {
  test('without a stored code, the result is not-found', async () => {
    const store = launchStore();

    await store.restore();

    expect(store.state.result).toBe('not-found');
  });

  test('a pending payment that has arrived completes the purchase', async () => {
    const store = await purchaseWith('pending');

    settings.outcome = 'success';
    await store.restore();

    expect(store.state).toMatchObject({ result: 'purchased', isUnlocked: true });
  });

  test('a typed code that is paid becomes the stored code', async () => {
    const store = await purchaseWith('cancelled');

    await store.restore(PAID_RESTORE_CODE);

    expect(launchStore().state.restoreCode).toBe('7K3M9QXA2HVD5TRW8NBE');
  });
});

describe('refresh', () => {
  test('an app that never started a purchase makes no request', async () => {
    const restore = jest.spyOn(purchaseStore, 'restore');

    await launchStore().refresh();

    expect(restore).not.toHaveBeenCalled();
  });

  test('a payment that finished after the app was killed unlocks at the next launch', async () => {
    const { purchase } = purchaseStore;
    await new Promise((resolve) => {
      purchaseStore.purchase = (restoreCode) => purchase(restoreCode, resolve);
      launchStore().purchase();
    });
    const store = launchStore();

    await store.refresh();

    expect(store.state.isUnlocked).toBe(true);
  });

  test('an unavailable store leaves a paid app unlocked', async () => {
    const store = launchUnlockedStore();
    settings.outcome = 'unavailable';

    await store.refresh();

    expect(store.state.isUnlocked).toBe(true);
  });

  test('a revocation locks, also at the next launch', async () => {
    settings.outcome = 'revoked';

    await launchUnlockedStore().refresh();

    expect(launchStore().state).toMatchObject({ isUnlocked: false, purchaseStatus: 'revoked' });
  });

  test('a revocation that arrives after a newer purchase is ignored', async () => {
    const store = await purchaseWith('cancelled');
    let resolveRestore;
    purchaseStore.restore = () => new Promise((resolve) => (resolveRestore = resolve));
    const refresh = store.refresh();
    settings.outcome = 'success';
    await store.purchase();

    resolveRestore({ status: 'revoked' });
    await refresh;

    expect(store.state.isUnlocked).toBe(true);
  });

  test('a settled payment clears the pending result', async () => {
    const store = await purchaseWith('pending');

    settings.outcome = 'success';
    await store.refresh();

    expect(store.state.result).toBeNull();
  });
});

describe('deferUpdates', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['a revocation', 'success', 'revoked', [true, false]],
    ['the verification of a new token', 'pending', 'success', [false, true]],
  ])('%s waits until updates resume', async (_name, firstOutcome, laterOutcome, expectedValues) => {
    const store = await purchaseWith(firstOutcome);
    settings.outcome = laterOutcome;
    jest.useFakeTimers();
    const refresh = store.refresh();

    const resumeUpdates = store.deferUpdates();
    await jest.runAllTimersAsync();
    const wasUnlockedWhileDeferred = store.state.isUnlocked;
    resumeUpdates();
    await refresh;

    expect([wasUnlockedWhileDeferred, store.state.isUnlocked]).toEqual(expectedValues);
  });
});
