import { integer, pgEnum, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core';

import { CHECKOUT_STATUSES } from '../payments/payment-gateway';

/** @public drizzle-kit finds the enum among this file's exports. */
export const checkoutStatus = pgEnum('checkout_status', CHECKOUT_STATUSES);

/**
 * One row for each checkout of a restore code. A code gets a new attempt only when its last one
 * has ended unpaid or revoked, so the highest `attemptNumber` holds the code's status.
 */
export const checkoutAttempts = pgTable(
  'checkout_attempts',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    restoreCodeHash: text('restore_code_hash').notNull(),
    attemptNumber: integer('attempt_number').notNull(),
    status: checkoutStatus('status').notNull().default('open'),
    /** Null until the gateway has created the checkout. */
    checkoutId: text('checkout_id').unique(),
    checkoutUrl: text('checkout_url'),
    /** Cached, since signing would add about half to the cost of each request. */
    token: text('token'),
    tokenPublicKey: text('token_public_key'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull(),
    checkedAt: timestamp('checked_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [unique().on(table.restoreCodeHash, table.attemptNumber)],
);

export type CheckoutAttempt = typeof checkoutAttempts.$inferSelect;
