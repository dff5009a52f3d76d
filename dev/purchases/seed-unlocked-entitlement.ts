import type { AppDatabase } from '../../src/storage/database';
import { saveEntitlement } from '../../src/storage/entitlement-queries';
import { DEV_CLAIMS, signDevToken } from './dev-token';
import { PAID_RESTORE_CODE } from './fake-purchase-store';

/** Stores a verified purchase in a migrated `database`. Call it before the state is created. */
export function seedUnlockedEntitlement(database: AppDatabase): void {
  saveEntitlement(database, {
    ...DEV_CLAIMS,
    unlocked: true,
    verifiedAt: new Date().toISOString(),
    token: signDevToken(),
    restoreCode: PAID_RESTORE_CODE,
    purchaseStatus: 'paid',
  });
}
