import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PURCHASE_STATUSES } from '../../domain/purchase/entitlement';

export const entitlements = sqliteTable('entitlements', {
  productId: text('product_id').primaryKey(),
  unlocked: integer('unlocked', { mode: 'boolean' }).notNull(),
  transactionId: text('transaction_id'),
  verifiedAt: text('verified_at'),
  token: text('token'),
  restoreCode: text('restore_code'),
  purchaseStatus: text('purchase_status', { enum: PURCHASE_STATUSES }).notNull(),
});
