import { eq } from 'drizzle-orm';

import { type Entitlement, LOCKED_ENTITLEMENT } from '../domain/purchase/entitlement';
import { PRODUCT_ID } from '../domain/purchase/product';
import type { AppDatabase } from './database';
import { entitlements } from './schema/purchase-tables';

export function loadEntitlement(database: AppDatabase): Entitlement {
  const query = database.select().from(entitlements).where(eq(entitlements.productId, PRODUCT_ID));
  return query.get() ?? LOCKED_ENTITLEMENT;
}

export function saveEntitlement(database: AppDatabase, entitlement: Entitlement): void {
  database
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.productId, set: entitlement })
    .run();
}
