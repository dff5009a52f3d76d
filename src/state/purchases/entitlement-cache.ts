import type { Entitlement } from '../../domain/purchase/entitlement';
import { computeNextEntitlement } from '../../purchases/entitlement-update';
import type { PurchaseRecord } from '../../purchases/purchase-store';
import type { AppDatabase } from '../../storage/database';
import { loadEntitlement, saveEntitlement } from '../../storage/entitlement-queries';

type CacheError = 'invalid-token' | 'save-failed';

/** The stored entitlement. A write returns null on success, and changes nothing on an error. */
interface EntitlementCache {
  getEntitlement(): Entitlement;
  saveRestoreCode(restoreCode: string): CacheError | null;
  /** Waits while updates are deferred. */
  applyRecord(restoreCode: string, record: PurchaseRecord): Promise<CacheError | null>;
  deferUpdates(): () => void;
}

export function createEntitlementCache(
  database: AppDatabase,
  publicKey: string | null,
  onChange: (entitlement: Entitlement) => void,
): EntitlementCache {
  let entitlement = loadEntitlement(database);
  const deferrals = new Set<Promise<void>>();

  function writeEntitlement(nextEntitlement: Entitlement): CacheError | null {
    try {
      saveEntitlement(database, nextEntitlement);
    } catch {
      return 'save-failed';
    }
    entitlement = nextEntitlement;
    onChange(entitlement);
    return null;
  }

  return {
    getEntitlement: () => entitlement,
    saveRestoreCode: (restoreCode) => writeEntitlement({ ...entitlement, restoreCode }),
    async applyRecord(restoreCode, record) {
      while (deferrals.size > 0) await Promise.all(deferrals);
      const nextEntitlement = computeNextEntitlement(entitlement, {
        restoreCode,
        record,
        publicKey,
      });
      if (!nextEntitlement) return 'invalid-token';
      return nextEntitlement === entitlement ? null : writeEntitlement(nextEntitlement);
    },
    deferUpdates() {
      let resolveDeferral: () => void;
      const deferral = new Promise<void>((resolve) => {
        resolveDeferral = resolve;
      });
      deferrals.add(deferral);
      return () => {
        deferrals.delete(deferral);
        resolveDeferral();
      };
    },
  };
}
